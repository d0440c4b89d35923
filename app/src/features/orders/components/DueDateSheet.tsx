import type {Day} from '@wdm/domain';
import {useState} from 'react';
import {toast} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {closeOnConflict} from './closeOnConflict';
import {DaySheet} from './DaySheet';

export function DueDateSheet({order, onClose}: {order: {id: string; dueDate: Day}; onClose: () => void}) {
  const t = useStrings('orders');
  const format = useFormat();
  const [fromDate] = useState(order.dueDate);
  const reschedule = useApiMutation('rescheduleOrder', {
    onSuccess: ({dueDate}) => {
      onClose();
      toast.success(t('date.moved', {day: format.day(dueDate)}));
    },
    onError: closeOnConflict(onClose),
  });
  const save = (dueDate: Day) => reschedule.mutateAsync({params: {id: order.id}, body: {dueDate, fromDate}});
  return <DaySheet purpose="dueDate" initial={fromDate} onSubmit={save} onClose={onClose} />;
}
