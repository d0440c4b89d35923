import {addDays, routes, weekdayOf, type Day} from '@wdm/domain';
import {useState} from 'react';
import {Sheet, toast} from '../../../components/common';
import {DateField, useForm} from '../../../components/form';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {closeOnConflict} from './closeOnConflict';

const DAYS_OFFERED = 5;

export function DueDateSheet({order, onClose}: {order: {id: string; dueDate: Day}; onClose: () => void}) {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const format = useFormat();
  const {deliveryDays} = useSettings();
  const [fromDate] = useState(order.dueDate);
  const reschedule = useApiMutation('rescheduleOrder', {
    onSuccess: ({dueDate}) => {
      onClose();
      toast.success(t('date.moved', {day: format.day(dueDate)}));
    },
    onError: closeOnConflict(onClose),
  });
  const form = useForm({
    schema: routes.rescheduleOrder.body,
    initialValues: {dueDate: fromDate},
    onSubmit: ({dueDate}) => reschedule.mutateAsync({params: {id: order.id}, body: {dueDate, fromDate}}),
  });
  const nextDays = Array.from({length: 7 * DAYS_OFFERED}, (_, days) => addDays(format.today(), days))
    .filter(day => deliveryDays.includes(weekdayOf(day)))
    .slice(0, DAYS_OFFERED);

  return (
    <Sheet
      title={t('date.title')}
      onClose={onClose}
      footer={
        <Button large label={tc('save')} disabled={!form.dirty} busy={form.isSubmitting} onPress={form.submit} />
      }>
      <Chips
        wrap
        label={t('date.soon')}
        options={nextDays.map(day => ({value: day, label: format.relativeDay(day)}))}
        {...form.field('dueDate')}
      />
      <DateField label={t('date.field')} min={format.today()} {...form.field('dueDate')} />
    </Sheet>
  );
}
