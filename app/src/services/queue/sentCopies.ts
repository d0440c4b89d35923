import {entryFormat, type Entry} from './entries';
import type {QueueStorage} from './entryStore';

const PREFIX = 'sent';
const KEPT_MS = 7 * 24 * 3600_000;

/** A key says all that is needed to sort and drop copies, so their signatures are read only after a restore. */
function parseKey(key: string) {
  const [, serial, receivedMs, userId, restoreId] = key.split('|');
  return {key, serial: Number(serial), receivedMs: Number(receivedMs), userId, restoreId: restoreId || undefined};
}

/** Copies of the work that the server has, in case it is restored from a backup that lacks them. */
export function createSentCopies(storage: QueueStorage) {
  const newestFirst = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(`${PREFIX}|`))
      .map(parseKey)
      .sort((a, b) => b.serial - a.serial);

  return {
    /** `receivedAt` is the server's time, since a phone's clock can be days out. */
    async keep(entry: Entry, receivedAt: string) {
      const serial = ((await newestFirst())[0]?.serial ?? 0) + 1;
      const key = [PREFIX, serial, Date.parse(receivedAt), entry.userId, entry.restoreId].join('|');
      await storage.setItem(key, entryFormat.write(entry));
    },

    /** False if there was none. */
    async dropOldest(): Promise<boolean> {
      const oldest = (await newestFirst()).pop();
      if (oldest) await storage.removeItem(oldest.key);
      return oldest !== undefined;
    },

    async dropExpired(nowMs: number) {
      for (const {key, receivedMs} of await newestFirst())
        if (receivedMs < nowMs - KEPT_MS) await storage.removeItem(key);
    },

    /** Hands over, newest first, what this user sent before the server's present restore. */
    async takeBack(userId: string, restoreId: string, requeue: (entry: Entry) => Promise<void>) {
      for (const copy of await newestFirst()) {
        if (copy.userId !== userId || copy.restoreId === restoreId) continue;
        const entry = entryFormat.read(await storage.getItem(copy.key));
        if (!entry) continue;
        await requeue(entry);
        await storage.removeItem(copy.key);
      }
    },
  };
}
