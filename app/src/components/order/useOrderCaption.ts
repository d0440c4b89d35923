import {isFollowUp, type OrderSummary} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useUser} from '../../store/session';

/** What kind of order it is. Sale and purchase are the warehouse's words: to a customer its sale is a purchase. */
export function useOrderCaption(order: OrderSummary): string {
  const t = useStrings('common');
  const isOwn = useUser().partyId === order.partyId;
  if (isFollowUp(order) && order.parentOrderCode) return t('remainderOf', {code: order.parentOrderCode});
  return t(`orderType.${isOwn && order.type !== 'return' ? 'own' : order.type}`);
}
