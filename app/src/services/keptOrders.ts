import AsyncStorage from '@react-native-async-storage/async-storage';
import {deliverySchema, type Delivery} from '@wdm/domain';
import {CACHE_PREFIX} from './cacheStorage';
import {storedFormat} from './storedFormat';

const orderFormat = storedFormat(deliverySchema);

// A driver's orders on disk, one to a key: Android cannot read a value above about 2 MB.
const prefixOf = (driverId: string) => `${CACHE_PREFIX}.deliveries.${driverId}.`;
const fetchedKeyOf = (driverId: string) => `${CACHE_PREFIX}.deliveriesFetched.${driverId}`;

const keysOf = async (driverId: string) =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefixOf(driverId)));

/** Undefined until the first fetch, which is not the same as a day without deliveries. */
export async function readKeptOrders(driverId: string): Promise<Delivery[] | undefined> {
  if (!(await AsyncStorage.getItem(fetchedKeyOf(driverId)))) return undefined;
  const stored = await AsyncStorage.multiGet(await keysOf(driverId));
  return stored.flatMap(([, text]) => orderFormat.read(text) ?? []);
}

export const keepOrder = (driverId: string, order: Delivery) =>
  AsyncStorage.setItem(prefixOf(driverId) + order.id, orderFormat.write(order));

export async function keepOnlyOrders(driverId: string, orders: Delivery[]) {
  const wanted = new Map(orders.map(order => [prefixOf(driverId) + order.id, orderFormat.write(order)]));
  const stored = new Map(await AsyncStorage.multiGet(await keysOf(driverId)));
  const changed = [...wanted].filter(([key, json]) => stored.get(key) !== json);
  const gone = [...stored.keys()].filter(key => !wanted.has(key));
  if (gone.length > 0) await AsyncStorage.multiRemove(gone);
  await AsyncStorage.multiSet([...changed, [fetchedKeyOf(driverId), 'yes']]);
}
