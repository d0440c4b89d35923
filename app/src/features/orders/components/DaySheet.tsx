import {addDays, dayField, weekdayOf, type Day} from '@wdm/domain';
import {z} from 'zod';
import {Sheet} from '../../../components/common';
import {DateField, useForm} from '../../../components/form';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';

const DAYS_OFFERED = 5;
const schema = z.object({day: dayField});

interface DaySheetProps {
  /** A due date cannot be in the past, and a day to look at can. */
  purpose: 'dueDate' | 'filter';
  initial?: Day;
  onSubmit: (day: Day) => unknown;
  onClose: () => void;
}

export function DaySheet({purpose, initial = '', onSubmit, onClose}: DaySheetProps) {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const format = useFormat();
  const {deliveryDays} = useSettings();
  const form = useForm({schema, initialValues: {day: initial}, onSubmit: ({day}) => onSubmit(day)});
  const isDueDate = purpose === 'dueDate';
  const nextDays = Array.from({length: 7 * DAYS_OFFERED}, (_, days) => addDays(format.today(), days))
    .filter(day => deliveryDays.includes(weekdayOf(day)))
    .slice(0, DAYS_OFFERED);

  return (
    <Sheet
      title={t(isDueDate ? 'date.title' : 'day.title')}
      onClose={onClose}
      footer={
        <Button
          large
          label={isDueDate ? tc('save') : t('day.show')}
          disabled={!form.dirty}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Chips
        wrap
        label={t('date.soon')}
        options={nextDays.map(day => ({value: day, label: format.relativeDay(day)}))}
        {...form.field('day')}
      />
      <DateField label={t('date.field')} min={isDueDate ? format.today() : undefined} {...form.field('day')} />
    </Sheet>
  );
}
