import {type Order, parseQty, priceField, qtyField, taxRateField, type User} from '@wdm/domain';
import {useEffect} from 'react';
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
  taxRate: taxRateField.optional(),
  qty: qtyField,
});
export type CartLine = z.infer<typeof lineSchema>;
export type CartProduct = Omit<CartLine, 'qty'>;

const cartSchema = z.object({
  lines: z.array(lineSchema),
  note: z.string(),
  /** The saved draft that this cart edits. */
  draft: z.object({id: z.string(), code: z.string(), revision: z.number()}).nullable(),
  /** The company whose prices these are. The first release did not store it. */
  partyId: z.string().nullish(),
  /** Where the first release kept an order whose answer was lost. */
  attempt: z.object({idempotencyKey: z.string()}).nullish(),
});
export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = {lines: [], note: '', draft: null, attempt: null};

/** By user id, since a shop's phone may be shared. */
const useCarts = create(
  persist<Record<string, Cart>>(() => ({}), storedState('carts', z.record(z.string(), cartSchema))),
);

/** An account that was linked to another company starts with an empty cart. */
function cartOf(carts: Record<string, Cart>, user: User | null): Cart {
  const cart = user && carts[user.id];
  return cart && (cart.partyId ?? user.partyId) === user.partyId ? cart : EMPTY_CART;
}

export function useCart(): Cart {
  const user = useUser();
  const cart = useCarts(carts => cartOf(carts, user));
  const lacksCompany = cart.lines.length > 0 && cart.partyId === undefined;
  useEffect(() => {
    if (lacksCompany) changeCart({});
  }, [lacksCompany]);
  return cart;
}

export const useCartSize = () => useCart().lines.length;

export const currentCart = () => cartOf(useCarts.getState(), useSession.getState().user);

export function changeCart(changes: Partial<Cart>) {
  const {user} = useSession.getState();
  if (user) useCarts.setState({[user.id]: {...currentCart(), ...changes, partyId: user.partyId}});
}

/** Only products that were added while the order was on its way stay. */
export function takeOutOfCart(saved: Order | null) {
  const ordered = new Set(saved?.lines.map(line => line.productId));
  changeCart({...EMPTY_CART, lines: saved ? currentCart().lines.filter(line => !ordered.has(line.id)) : []});
}

/** Whether the cart holds changes to this draft, which placing the draft as it was saved would lose. */
export function hasEditsOf(draft: Order, cart = currentCart()): boolean {
  if (cart.draft?.id !== draft.id) return false;
  const saved = new Map(draft.lines.map(line => [line.productId, parseQty(line.qtyOrdered)]));
  const hasSameLines =
    saved.size === cart.lines.length && cart.lines.every(line => saved.get(line.id) === parseQty(line.qty));
  return !hasSameLines || cart.note.trim() !== draft.note;
}

/** A quantity of 0 takes the product out. Taking out the last one also ends the editing of a draft. */
export function setCartQty({id, name, unit, price, taxRate}: CartProduct, qty: string) {
  const {lines, draft} = currentCart();
  const line = {id, name, unit, price, taxRate, qty};
  const all = lines.some(other => other.id === id)
    ? lines.map(other => (other.id === id ? line : other))
    : [...lines, line];
  const kept = all.filter(other => parseQty(other.qty) > 0n);
  changeCart({lines: kept, draft: kept.length > 0 ? draft : null});
}
