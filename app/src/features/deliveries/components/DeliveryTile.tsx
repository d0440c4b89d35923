import {canDo, type Order} from '@wdm/domain';
import {OrderTile} from '../../../components/order';
import {Remark} from '../../../components/ui';
import {useAppNavigation} from '../../../navigation/routes';
import {SyncPill} from '../../sync/components/SyncPill';
import {SyncRemark, usePendingDelivery} from '../../sync/components/SyncRemark';
import {DeliveredOutcome} from './Outcome';
import {NextStepButton, ReconcileButton} from './StepButtons';

export function DeliveryTile({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const pending = usePendingDelivery(order.id);
  const open = canDo('deliver', order, 'driver');
  return (
    <OrderTile
      order={order}
      onPress={() => navigation.navigate('Delivery', {orderId: order.id})}
      pill={pending && <SyncPill entry={pending} />}
      actions={
        open && (
          <>
            <NextStepButton order={order} />
            <ReconcileButton grow order={order} />
          </>
        )
      }>
      {open && order.partyAddress ? <Remark icon="place" tone="muted" text={order.partyAddress} /> : null}
      {open && order.note ? <Remark icon="sticky-note-2" tone="text" text={order.note} numberOfLines={2} /> : null}
      {order.deliveredAt && order.hasShortfall && <DeliveredOutcome order={order} />}
      <SyncRemark order={order} />
    </OrderTile>
  );
}
