import {entryFormat, type Draft, type Entry} from './entries';
import {oneAtATime} from './oneAtATime';

/** The part of AsyncStorage that the queue needs. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface QueueState {
  entries: readonly Entry[];
  /** Stored entries that could not be read. They are left as they are. */
  unreadable: number;
}

// One key for each entry: Android cannot read a value above about 2 MB, and one bad value must not cost the rest.
const PREFIX = 'queue.';

interface Hooks {
  onChange: (state: QueueState) => void;
  /** Frees some storage. False once there is nothing left to free. */
  makeRoom: () => Promise<boolean>;
}

type Unplaced = Draft & Omit<Entry, 'position'>;

/** The entries on disk, and a copy in memory that changes only after the disk has. */
export function createEntryStore(storage: QueueStorage, {onChange, makeRoom}: Hooks) {
  let state: QueueState = {entries: [], unreadable: 0};
  const inTurn = oneAtATime();

  function publish(entries: Entry[], unreadable = state.unreadable) {
    state = {entries: entries.sort((a, b) => a.position - b.position), unreadable};
    onChange(state);
  }

  const without = (id: string) => state.entries.filter(entry => entry.id !== id);

  async function read(key: string): Promise<Entry> {
    const entry = entryFormat.read(await storage.getItem(key));
    if (!entry || PREFIX + entry.id !== key) throw new Error(`${key} holds no entry`);
    return entry;
  }

  async function write(entry: Entry): Promise<void> {
    try {
      await storage.setItem(PREFIX + entry.id, entryFormat.write(entry));
    } catch (error) {
      if (await makeRoom()) return write(entry);
      throw error;
    }
    publish([...without(entry.id), entry]);
  }

  return {
    entries: () => state.entries,

    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
        const found = (await Promise.all(keys.map(key => read(key).catch(() => [])))).flat();
        publish(found, keys.length - found.length);
      }),

    append: (entry: Unplaced) =>
      inTurn(() => write({...entry, position: (state.entries[state.entries.length - 1]?.position ?? 0) + 1})),

    prepend: (entry: Unplaced) => inTurn(() => write({...entry, position: (state.entries[0]?.position ?? 0) - 1})),

    update: (id: string, change: (entry: Entry) => Entry) =>
      inTurn(async () => {
        const entry = state.entries.find(candidate => candidate.id === id);
        if (entry) await write(change(entry));
      }),

    remove: (id: string) =>
      inTurn(async () => {
        await storage.removeItem(PREFIX + id);
        publish(without(id));
      }),
  };
}
