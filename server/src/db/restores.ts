import {sql} from 'kysely';
import {randomInt, randomUUID} from 'node:crypto';
import type {Db} from './dialect';
import type {Tables} from './tables';

// No vowels, so that a mark spells no word, and no digits, so that it is never read as part of the counter.
const MARK_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
const MARK_LENGTH = 4;

/** What stands between the prefix and the counter of a new number: nothing, or after a restore such as `KQXB-`. */
export const currentMark = sql<string>`coalesce((select mark from restores order by position desc limit 1), '')`;

/** Every mark that a number in this store can have, the empty one included. */
export async function numberMarks(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('restores').select('mark').execute();
  return [...new Set(['', ...rows.map(row => row.mark)])];
}

export const latestRestore = (db: Db): Promise<Tables['restores'] | undefined> =>
  db.selectFrom('restores').selectAll().orderBy('position', 'desc').limit(1).executeTakeFirst();

/** Drawn by chance: a count of restores would come out the same when one backup is restored twice. */
async function unusedMark(db: Db): Promise<string> {
  const used = await numberMarks(db);
  for (;;) {
    const mark = `${Array.from({length: MARK_LENGTH}, () => MARK_LETTERS[randomInt(MARK_LETTERS.length)]).join('')}-`;
    if (!used.includes(mark)) return mark;
  }
}

export async function recordRestore(db: Db, facts: {now: Date; backupAt: Date; continueNumbers: boolean}) {
  const previous = await latestRestore(db);
  const restore = {
    position: (previous?.position ?? 0n) + 1n,
    id: randomUUID(),
    mark: facts.continueNumbers ? (previous?.mark ?? '') : await unusedMark(db),
    backupAt: facts.backupAt.toISOString(),
    at: facts.now.toISOString(),
  };
  await db.insertInto('restores').values(restore).execute();
  return restore;
}
