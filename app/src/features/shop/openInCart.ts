import {formatQty, parseQty, type Order} from '@wdm/domain';
import {confirm, toast} from '../../components/common';
import {showTab} from '../../navigation/routes';
import {changeCart, currentCart, EMPTY_CART, hasEditsOf, type CartLine} from '../../store/cart';
import {translate} from '../../i18n';

/** True if the cart holds changes to this draft, and has been opened for placing it with them. */
export function placeFromCart(draft: Order): boolean {
  if (!hasEditsOf(draft)) return false;
  showTab('Cart');
  toast.info(translate('shop', 'placeFromCart'));
  return true;
}

/** A draft opens for editing. Any other order is copied, to be ordered again. */
export async function openInCart(order: Order) {
  const {id, code, revision, note} = order;
  const cart = currentCart();
  if (cart.draft?.id === id && order.status === 'draft' && cart.draft.revision === revision) return showTab('Cart');
  const question = {
    title: translate('shop', 'replaceQuestion'),
    message: translate('shop', 'replaceHint', {code}),
    confirmLabel: translate('shop', 'replace'),
  };
  if (cart.lines.length > 0 && !(await confirm(question))) return;

  // An order can hold one product twice, at two prices.
  const lines = new Map<string, CartLine>();
  for (const {productId, name, unit, unitPrice, taxRate, qtyOrdered, qtyRequested} of order.lines) {
    const qty = formatQty(parseQty(qtyRequested ?? qtyOrdered) + parseQty(lines.get(productId)?.qty ?? '0'));
    lines.set(productId, {id: productId, name, unit, price: unitPrice, taxRate, qty});
  }
  const editing = order.status === 'draft' && {note, draft: {id, code, revision}};
  changeCart({...EMPTY_CART, lines: [...lines.values()], ...editing});
  showTab('Cart');
}
