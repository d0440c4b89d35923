import {parseQty, priceField, qtyField} from '@wdm/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {storedState} from '../services/storedValues';
import {useSession, useUser} from './session';

const lineSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.string(),
  /** As the customer saw it when choosing the product. */
  price: priceField,
  qty: qtyField,
});
export type CartLine = z.infer<typeof lineSchema>;
export type CartProduct = Omit<CartLine, 'qty'>;

const cartSchema = z.object({
  lines: z.array(lineSchema),
  note: z.string(),
  /** The saved draft that this cart edits. */
  draft: z.object({id: z.string(), code: z.string(), revision: z.number()}).nullable(),
  /** Kept with the cart, so that an order whose answer was lost is not placed twice after a restart. */
  attempt: z.object({content: z.string(), idempotencyKey: z.string()}).nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = {lines: [], note: '', draft: null, attempt: null};

/** By user id, since a shop's phone may be shared. */
const useCarts = create(
  persist<Record<string, Cart>>(() => ({}), storedState('carts', z.record(z.string(), cartSchema))),
);

const ownerId = () => useSession.getState().user?.id ?? '';

export function useCart(): Cart {
  const {id} = useUser();
  return useCarts(carts => carts[id] ?? EMPTY_CART);
}

export const useCartSize = () => useCart().lines.length;

export const currentCart = () => useCarts.getState()[ownerId()] ?? EMPTY_CART;

export function changeCart(changes: Partial<Cart>) {
  useCarts.setState({[ownerId()]: {...currentCart(), ...changes}});
}

/** A quantity of 0 takes the product out. Taking out the last one also ends the editing of a draft. */
export function setCartQty({id, name, unit, price}: CartProduct, qty: string) {
  const {lines, draft} = currentCart();
  const line = {id, name, unit, price, qty};
  const all = lines.some(other => other.id === id)
    ? lines.map(other => (other.id === id ? line : other))
    : [...lines, line];
  const kept = all.filter(other => parseQty(other.qty) > 0n);
  changeCart({lines: kept, draft: kept.length > 0 ? draft : null});
}
