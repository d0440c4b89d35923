import AsyncStorage from '@react-native-async-storage/async-storage';
import {formatQty, parseQty, qtyField} from '@wdm/domain';
import {toast} from '../../../components/common/toast';
import {translate} from '../../../i18n';
import {storedFormat} from '../../../services/storedFormat';
import type {CountChanges} from './Tally';

const countFormat = storedFormat(qtyField.nullable(), {unmarked: text => text || null});
const readCount = (text: string | null) => {
  const qty = countFormat.read(text);
  return qty ? parseQty(qty) : null;
};

const prefixOf = (userId: string, orderId: string) => `count:${userId}:${orderId}:`;
export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

export const warnNotKept = () => toast.error(translate('scanning', 'check.notKept'));

/** A count in progress, kept on the device. Each line has its own key, so a scan writes one small value. */
export async function openSavedCounts(userId: string, orderId: string) {
  const prefix = prefixOf(userId, orderId);
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  const counts = new Map(stored.map(([key, text]) => [key.slice(prefix.length), readCount(text)]));
  return {
    all: (): CountChanges => [...counts],
    save(changes: CountChanges): Promise<void> {
      for (const [lineId, qty] of changes) counts.set(lineId, qty);
      return AsyncStorage.multiSet(
        changes.map(([lineId, qty]) => [prefix + lineId, countFormat.write(qty === null ? null : formatQty(qty))]),
      );
    },
  };
}

export type SavedCounts = Awaited<ReturnType<typeof openSavedCounts>>;

export async function forgetSavedCounts(userId: string, orderId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixOf(userId, orderId)));
}
