import {del, get, keys, set} from 'idb-keyval';
import type {QueueStorage} from '../services/queue/entryStore';

/** IndexedDB: a week's signatures would not fit in the 5 MB of local storage, which unsent work needs. */
export const copyStorage: QueueStorage = {
  getAllKeys: async () => keys<string>(),
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: async (key, value) => set(key, value),
  removeItem: async key => del(key),
};
