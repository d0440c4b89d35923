import type {Order} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting, isWithManager, needsAttention} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';

export const useEntriesOf = (orders: readonly Order[]) =>
  useMyEntries().filter(entry => orders.some(order => order.id === entry.orderId));

/** What of these orders is still on the phone. A waiting signature has a pill instead. */
export function SyncRemark({orders}: {orders: readonly Order[]}) {
  const t = useStrings('sync');
  const entries = useEntriesOf(orders);
  if (entries.some(isWithManager)) return <Remark icon="rule" tone="warning" text={t('withManagerHint')} />;
  if (entries.some(needsAttention)) return <Remark icon="error" tone="danger" text={t('seeSync')} />;
  const waiting = entries.filter(isWaiting);
  // Accepting a van without a signal would otherwise mark every stop.
  if (waiting.every(({kind}) => kind === 'accept') || waiting.some(({kind}) => kind === 'delivery')) return null;
  return <Remark icon="cloud-upload" tone="warning" text={t('pendingSync')} />;
}
