import {dayField, presetRange, REPORT_PRESETS, type DayRange, type ReportPreset} from '@wdm/domain';
import {useState} from 'react';
import {z} from 'zod';
import {Sheet} from '../../../components/common';
import {DateField, useForm} from '../../../components/form';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams, useSetParams} from '../../../navigation/routes';
import {useToday} from '../../../utils/useToday';

const rangeSchema = z.object({from: dayField, to: dayField});

/** The address holds a preset by name, so that it moves on at midnight. */
export function usePeriod(): {choice: ReportPreset | 'custom'; range: DayRange} {
  const today = useToday();
  const params = useParams<'Reports'>();
  const custom = rangeSchema.safeParse(params).data;
  const preset = REPORT_PRESETS.find(name => name === params?.period) ?? 'week';
  return custom ? {choice: 'custom', range: custom} : {choice: preset, range: presetRange(preset, today)};
}

function RangeSheet({
  range,
  onChange,
  onClose,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}) {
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

export function PeriodChips() {
  const t = useStrings('reports');
  const {choice, range} = usePeriod();
  const setParams = useSetParams();
  const [choosing, setChoosing] = useState(false);
  const [first, second, third, ...others] = REPORT_PRESETS;
  // "Custom" stands where a phone shows it without scrolling.
  const choices = [first, second, third, 'custom', ...others] as const;
  return (
    <>
      <Chips<ReportPreset | 'custom'>
        label={t('period')}
        options={choices.map(value => ({value, label: t(`preset.${value}`)}))}
        value={choice}
        onChange={period =>
          period === 'custom' ? setChoosing(true) : setParams({period, from: undefined, to: undefined})
        }
      />
      {choosing && (
        <RangeSheet
          range={range}
          onChange={days => setParams({period: undefined, ...days})}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
