import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import type {PersistOptions} from 'zustand/middleware';
import {storedFormat, type StoredFormat} from './storedFormat';

/** One value under one key. */
export const storedValue = <Value>(key: string, format: StoredFormat<Value>) => ({
  read: async () => format.read(await AsyncStorage.getItem(key)),
  write: (value: Value) => AsyncStorage.setItem(key, format.write(value)),
  remove: () => AsyncStorage.removeItem(key),
});

export const storedText = (key: string) => storedValue(key, storedFormat(z.string(), {unmarked: text => text}));

/** The options of zustand's `persist`, for a store listed in `atStart.ts`. A state that cannot be read starts afresh. */
export function storedState<State>(
  name: string,
  schema: z.ZodType<State>,
  upgrades?: ((older: never) => unknown)[],
): PersistOptions<State> {
  const stored = storedValue(name, storedFormat(schema, {upgrades, unmarked: text => JSON.parse(text).state}));
  return {
    name,
    storage: {
      getItem: () => stored.read().then(state => (state === undefined ? null : {state})),
      setItem: (_, {state}) => stored.write(state),
      removeItem: stored.remove,
    },
  };
}
