import {useEffect} from 'react';
import {useApiQuery} from '../../services/queries';
import {changeCart, EMPTY_CART, hasEditsOf, type Cart} from '../../store/cart';

/** The draft that the cart edits, once it has been placed, cancelled or changed somewhere else. */
export function useOvertakenDraft(cart: Cart) {
  const {draft} = cart;
  const {data: order} = useApiQuery('getOrder', {params: {id: draft?.id ?? ''}}, {enabled: draft !== null});
  const overtaken = draft && order && (order.status !== 'draft' || order.revision > draft.revision) ? order : null;
  const isSpent = overtaken !== null && overtaken.status !== 'draft' && !hasEditsOf(overtaken, cart);
  useEffect(() => {
    if (isSpent) changeCart(EMPTY_CART);
  }, [isSpent]);
  return overtaken;
}
