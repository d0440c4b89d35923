import {statusName, type Order} from '@wdm/domain';
import {StatusPill} from '../../../components/order';
import {isWaiting, isWithManager} from '../../../services/queue/entries';
import {SyncPill} from '../../sync/components/SyncPill';
import {useEntriesOf} from '../../sync/components/SyncRemark';
import type {StopOrders} from '../stops';

export const signedForNothing = (order: Order) => statusName(order) === 'nothing_delivered';

/** A signature that the books do not have yet. */
export const useUnbookedSigning = (orders: readonly Order[]) =>
  useEntriesOf(orders).find(entry => entry.kind === 'delivery' && (isWaiting(entry) || isWithManager(entry)));

/** Where a stop stands, on this phone and in the books. */
export function DropPill({orders}: {orders: StopOrders}) {
  const unbooked = useUnbookedSigning(orders);
  if (unbooked) return <SyncPill entry={unbooked} />;
  return <StatusPill order={orders.find(order => !signedForNothing(order)) ?? orders[0]} />;
}
