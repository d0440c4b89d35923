import {canDo, type Order} from '@wdm/domain';
import {Button, type ButtonProps} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useRecordWork} from '../useRecordWork';

type StepProps = {orders: readonly Order[]} & Partial<Omit<ButtonProps, 'onPress'>>;

export const isDeliverable = (order: Order) => canDo('deliver', order, 'driver');

/** Makes the step for all the orders that still need it, and is gone when none does. */
export function StepButton({kind, orders, ...look}: StepProps & {kind: 'accept' | 'start'}) {
  const t = useStrings('deliveries');
  const record = useRecordWork();
  const due = orders.filter(order => canDo(kind, order, 'driver'));
  if (due.length === 0) return null;
  function step() {
    const work = {kind, body: {at: new Date().toISOString()}};
    record(due.map(order => ({order, work})));
  }
  return (
    <Button
      label={kind === 'accept' && due.length > 1 ? t('acceptAll', {count: due.length}) : t(kind)}
      {...look}
      onPress={step}
    />
  );
}

export function ReconcileButton({orders, ...look}: StepProps) {
  const t = useStrings('deliveries');
  const navigation = useAppNavigation();
  const open = orders.find(isDeliverable);
  return (
    <Button
      {...look}
      label={t('reconcile')}
      disabled={!open}
      onPress={() => open && navigation.navigate('Reconcile', {orderId: open.id})}
    />
  );
}

/** The key of the words that say why an order cannot be delivered. */
export function finishedReason(order: Order) {
  if (isDeliverable(order)) return null;
  if (order.stoppedAt) return 'finished.stopped';
  return order.status === 'delivered' ? 'finished.delivered' : 'finished.other';
}
