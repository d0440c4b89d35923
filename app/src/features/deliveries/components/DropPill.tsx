import {parseQty, type Order} from '@wdm/domain';
import {StatusPill} from '../../../components/order';
import {Pill} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting, isWithManager} from '../../../services/queue/entries';
import {useColors} from '../../../theme';
import {SyncPill} from '../../sync/components/SyncPill';
import {useEntriesOf} from '../../sync/components/SyncRemark';
import type {StopOrders} from '../stops';

export const signedForNothing = ({deliveredAt, lines}: Order) =>
  deliveredAt !== null && lines.every(line => parseQty(line.qtyDelivered ?? '0') === 0n);

/** A signature that the books do not have yet. */
export const useUnbookedSigning = (orders: readonly Order[]) =>
  useEntriesOf(orders).find(entry => entry.kind === 'delivery' && (isWaiting(entry) || isWithManager(entry)));

/** Where a stop stands, on this phone and in the books. */
export function DropPill({orders}: {orders: StopOrders}) {
  const t = useStrings('deliveries');
  const colors = useColors();
  const unbooked = useUnbookedSigning(orders);
  if (unbooked) return <SyncPill entry={unbooked} />;
  const order = orders.find(each => !signedForNothing(each));
  return order ? <StatusPill order={order} /> : <Pill icon="block" label={t('nothing')} color={colors.warningFill} />;
}
