import type {Order} from '@wdm/domain';
import {toast} from '../../components/common';
import {showTab} from '../../navigation/routes';
import {useApiMutation} from '../../services/queries';
import {takeOutOfCart, type Cart} from '../../store/cart';
import {translate} from '../../i18n';
import type {PricedLine} from './usePricedCart';

function onSuccess(order: Order) {
  const {status, code} = order;
  takeOutOfCart(order);
  toast.success(translate('shop', status === 'draft' ? 'draftSaved' : 'placed', {code}));
  showTab('MyOrders');
}

/** Each line carries the price on screen, so the server refuses an order at any other. */
export function useCheckout({note, draft}: Cart, lines: PricedLine[]) {
  const create = useApiMutation('createOrder', {onSuccess});
  const edit = useApiMutation('editDraft', {onSuccess});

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
