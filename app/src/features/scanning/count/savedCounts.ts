import AsyncStorage from '@react-native-async-storage/async-storage';
import {formatQty, parseQty} from '@wdm/domain';
import type {CountChanges} from './Tally';

const prefixOf = (userId: string, orderId: string) => `count:${userId}:${orderId}:`;
const keysUnder = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

/** A count in progress, kept on the device. Each line has its own key, so a scan writes one small value. */
export async function openSavedCounts(userId: string, orderId: string) {
  const prefix = prefixOf(userId, orderId);
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  const counts = new Map(stored.map(([key, qty]) => [key.slice(prefix.length), qty ? parseQty(qty) : null]));
  return {
    all: (): CountChanges => [...counts],
    save(changes: CountChanges): Promise<void> {
      for (const [lineId, qty] of changes) counts.set(lineId, qty);
      return AsyncStorage.multiSet(
        changes.map(([lineId, qty]) => [prefix + lineId, qty === null ? '' : formatQty(qty)]),
      );
    },
  };
}

export type SavedCounts = Awaited<ReturnType<typeof openSavedCounts>>;

export async function forgetSavedCounts(userId: string, orderId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixOf(userId, orderId)));
}
