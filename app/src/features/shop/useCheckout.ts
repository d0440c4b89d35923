import type {Order} from '@wdm/domain';
import {toast} from '../../components/common';
import {errorText} from '../../i18n/errorText';
import {showTab} from '../../navigation/routes';
import type {ApiError} from '../../services/ApiError';
import {useApiMutation} from '../../services/queries';
import {changeCart, currentCart, EMPTY_CART, type Cart} from '../../store/cart';
import {translate} from '../../i18n';
import type {PricedLine} from './usePricedCart';

const attempt = {
  get current() {
    return currentCart().attempt;
  },
  set current(value) {
    changeCart({attempt: value});
  },
};

function onSuccess({status, code}: Order) {
  changeCart(EMPTY_CART);
  toast.success(translate('shop', status === 'draft' ? 'draftSaved' : 'placed', {code}));
  showTab('MyOrders');
}

function onError(error: ApiError) {
  // A colleague has placed, changed or cancelled the draft. What is in the cart stays, as a new order.
  if (error.code === 'order_changed' || error.code === 'order_not_found') changeCart({draft: null});
  toast.error(errorText(error));
}

/** Each line carries the price on screen, so the server refuses an order at any other. */
export function useCheckout({note, draft}: Cart, lines: PricedLine[]) {
  const create = useApiMutation('createOrder', {attempt, onSuccess, onError});
  const edit = useApiMutation('editDraft', {attempt, onSuccess, onError});

  function send(asDraft: boolean) {
    const body = {
      lines: lines.map(({id, qty, priceNow}) => ({productId: id, qty, expectedPrice: priceNow})),
      note,
      draft: asDraft,
    };
    if (draft) edit.mutate({params: {id: draft.id}, body: {...body, revision: draft.revision}});
    else create.mutate({body});
  }

  return {send, busy: create.isPending || edit.isPending};
}
