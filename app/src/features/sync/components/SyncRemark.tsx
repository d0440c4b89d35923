import type {Order} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting, isWithManager, needsAttention} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';

export const useEntriesOf = (orderId: string) => useMyEntries().filter(entry => entry.orderId === orderId);

/** A signed delivery that the server has not got yet. Its pill stands in for the status. */
export const usePendingDelivery = (orderId: string) =>
  useEntriesOf(orderId).find(entry => entry.kind === 'delivery' && isWaiting(entry));

/** What else of an order is still on the phone. */
export function SyncRemark({order}: {order: Order}) {
  const t = useStrings('sync');
  // Once the order is delivered, the review is over.
  const entries = useEntriesOf(order.id).filter(entry => !(order.deliveredAt && isWithManager(entry)));
  const hasPill = Boolean(usePendingDelivery(order.id));
  if (entries.some(isWithManager)) return <Remark icon="rule" tone="warning" text={t('withManagerHint')} />;
  if (entries.some(needsAttention)) return <Remark icon="error" tone="danger" text={t('seeSync')} />;
  if (hasPill || !entries.some(isWaiting)) return null;
  return <Remark icon="cloud-upload" tone="warning" text={t('pendingSync')} />;
}
