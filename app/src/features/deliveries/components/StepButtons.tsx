import {canDo, type Order} from '@wdm/domain';
import {Button, type ButtonProps} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useRecordWork} from '../../sync/useRecordWork';

type StepProps = {order: Order} & Pick<ButtonProps, 'grow' | 'large'>;

const stepOf = (order: Order) => (['accept', 'start'] as const).find(step => canDo(step, order, 'driver'));

/** Accept, then Start, then nothing. */
export function NextStepButton({order, ...look}: StepProps) {
  const t = useStrings('deliveries');
  const record = useRecordWork();
  const kind = stepOf(order);
  if (!kind) return null;
  return (
    <Button {...look} label={t(kind)} onPress={() => record(order, {kind, body: {at: new Date().toISOString()}})} />
  );
}

/** On every order. It is the filled button once no earlier step is left. */
export function ReconcileButton({order, ...look}: StepProps) {
  const t = useStrings('deliveries');
  const navigation = useAppNavigation();
  return (
    <Button
      {...look}
      variant={stepOf(order) ? 'outline' : 'primary'}
      icon={look.large ? 'fact-check' : undefined}
      label={t('reconcile')}
      disabled={!canDo('deliver', order, 'driver')}
      onPress={() => navigation.navigate('Reconcile', {orderId: order.id})}
    />
  );
}

/** The key of the words that say why an order cannot be delivered. */
export function finishedReason(order: Order) {
  if (canDo('deliver', order, 'driver')) return null;
  if (order.stoppedAt) return 'finished.stopped';
  return order.status === 'delivered' ? 'finished.delivered' : 'finished.other';
}
