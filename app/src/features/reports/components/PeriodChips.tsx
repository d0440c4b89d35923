import {dayField, presetRange, REPORT_PRESETS, type DayRange, type ReportPreset} from '@wdm/domain';
import {useState} from 'react';
import {z} from 'zod';
import {Sheet} from '../../../components/common';
import {DateField, useForm} from '../../../components/form';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useToday} from '../../../utils/useToday';
import {strings} from '../strings';

/** A preset is kept by name, so that it moves on at midnight. */
export type Period = ReportPreset | DayRange;

export const useRange = (period: Period): DayRange => {
  const today = useToday();
  return typeof period === 'string' ? presetRange(period, today) : period;
};

const rangeSchema = z.object({from: dayField, to: dayField});

function RangeSheet({
  range,
  onChange,
  onClose,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}) {
  const t = useStrings(strings);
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

export function PeriodChips({period, onChange}: {period: Period; onChange: (period: Period) => void}) {
  const t = useStrings(strings);
  const range = useRange(period);
  const [choosing, setChoosing] = useState(false);
  const [first, second, third, ...others] = REPORT_PRESETS;
  // "Custom" stands where a phone shows it without scrolling.
  const choices = [first, second, third, 'custom', ...others] as const;
  return (
    <>
      <Chips<ReportPreset | 'custom'>
        label={t('period')}
        options={choices.map(value => ({value, label: t(`preset.${value}`)}))}
        value={typeof period === 'string' ? period : 'custom'}
        onChange={value => (value === 'custom' ? setChoosing(true) : onChange(value))}
      />
      {choosing && <RangeSheet range={range} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
