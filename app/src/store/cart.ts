import AsyncStorage from '@react-native-async-storage/async-storage';
import {parseQty} from '@wdm/domain';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Attempt} from '../services/queries';
import {useSession, useUser} from './session';

export interface CartProduct {
  id: string;
  name: string;
  unit: string;
  /** As the customer saw it when choosing the product. */
  price: string;
}

export interface CartLine extends CartProduct {
  qty: string;
}

export interface Cart {
  lines: CartLine[];
  note: string;
  /** The saved draft that this cart edits. */
  draft: {id: string; code: string; revision: number} | null;
  /** Kept with the cart, so that an order whose answer was lost is not placed twice after a restart. */
  attempt: Attempt | null;
}

export const EMPTY_CART: Cart = {lines: [], note: '', draft: null, attempt: null};

/** By user id, since a shop's phone may be shared. */
const useCarts = create(
  persist<Record<string, Cart>>(() => ({}), {name: 'carts', storage: createJSONStorage(() => AsyncStorage)}),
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
