import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key that starts with this goes at sign-out. Only the query cache's own are ever dropped for room. */
export const CACHE_PREFIX = 'cache';
const QUERY_PREFIX = `${CACHE_PREFIX}-`;

// A browser gives an app 5 MB of this storage, and a driver's unsent signatures need their share.
const MAX_TOTAL_CHARS = 1_500_000;
// Android cannot read back a value above about 2 MB.
const MAX_ENTRY_CHARS = 600_000;

const storedKeys = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

async function entries(): Promise<[string, string][]> {
  return (await AsyncStorage.multiGet(await storedKeys(QUERY_PREFIX))).map(([key, value]) => [key, value ?? '']);
}

let known: Promise<Map<string, number>> | undefined;

/** The size of each entry, with the most recently written last. */
const sizes = () => (known ??= entries().then(stored => new Map(stored.map(([key, value]) => [key, value.length]))));

async function removeItem(key: string) {
  (await sizes()).delete(key);
  await AsyncStorage.removeItem(key);
}

async function setItem(key: string, value: string) {
  if (value.length > MAX_ENTRY_CHARS) return removeItem(key);
  const stored = await sizes();
  stored.delete(key);
  stored.set(key, value.length);
  let excess = [...stored.values()].reduce((total, size) => total + size, -MAX_TOTAL_CHARS);
  const evicted: string[] = [];
  for (const [oldest, size] of stored) {
    if (excess <= 0) break;
    excess -= size;
    stored.delete(oldest);
    evicted.push(oldest);
  }
  if (evicted.length > 0) await AsyncStorage.multiRemove(evicted);
  await AsyncStorage.setItem(key, value);
}

async function clear() {
  (await sizes()).clear();
  await AsyncStorage.multiRemove(await storedKeys(CACHE_PREFIX));
}

/** One key for each cached answer, within a fixed budget. */
export const cacheStorage = {getItem: (key: string) => AsyncStorage.getItem(key), setItem, removeItem, entries, clear};
