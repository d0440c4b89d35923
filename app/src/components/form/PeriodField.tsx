import {dayField, presetRange, type DayRange, type ReportPreset} from '@wdm/domain';
import {useState} from 'react';
import {z} from 'zod';
import {useStrings} from '../../i18n';
import {useToday} from '../../utils/useToday';
import {Sheet} from '../common';
import {Button, Chips} from '../ui';
import {DateField} from './DateField';
import {useForm} from './useForm';

export const rangeSchema = z.object({from: dayField, to: dayField});

/** A preset is held by name, so that it moves on at midnight. */
export type Period = ReportPreset | DayRange;

export function useRangeOf(period: Period): DayRange {
  const today = useToday();
  return typeof period === 'string' ? presetRange(period, today) : period;
}

interface RangeSheetProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

function RangeSheet({range, onChange, onClose}: RangeSheetProps) {
  const t = useStrings('reports');
  const form = useForm({
    schema: rangeSchema,
    initialValues: range,
    onSubmit: ({from, to}) => {
      onChange(from <= to ? {from, to} : {from: to, to: from});
      onClose();
    },
  });
  return (
    <Sheet title={t('period')} onClose={onClose} footer={<Button large label={t('show')} onPress={form.submit} />}>
      <DateField {...form.field('from')} label={t('from')} />
      <DateField {...form.field('to')} label={t('to')} />
    </Sheet>
  );
}

interface PeriodFieldProps {
  choices: readonly (ReportPreset | 'custom')[];
  value: Period;
  onChange: (period: Period) => void;
  wrap?: boolean;
}

export function PeriodField({choices, value, onChange, wrap}: PeriodFieldProps) {
  const t = useStrings('reports');
  const range = useRangeOf(value);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chips<ReportPreset | 'custom'>
        wrap={wrap}
        label={t('period')}
        options={choices.map(choice => ({value: choice, label: t(`preset.${choice}`)}))}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={choice => (choice === 'custom' ? setChoosing(true) : onChange(choice))}
      />
      {choosing && <RangeSheet range={range} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
