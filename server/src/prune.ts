import {sql, type RawBuilder} from 'kysely';
import {setTimeout as pause} from 'node:timers/promises';
import type {Db} from './db';

const DAY_MS = 86_400_000;
/** Far longer than a phone stays offline with a request whose answer it never got. */
export const KEY_DAYS = 180;
export const READ_NOTIFICATION_DAYS = 90;
const BATCH_ROWS = 1000;

/** Small steps with a pause between them leave the write lock free for drivers. */
async function deleteInSteps(db: Db, step: RawBuilder<unknown>): Promise<number> {
  for (let total = 0; ; await pause(50)) {
    const deleted = Number((await step.execute(db)).numAffectedRows);
    total += deleted;
    if (deleted < BATCH_ROWS) return total;
  }
}

/** Removes what nobody needs any more. Nothing of the books is ever removed. */
export async function prune(db: Db, now: Date) {
  const daysAgo = (days: number) => new Date(now.getTime() - days * DAY_MS).toISOString();
  return {
    idempotencyKeys: await deleteInSteps(
      db,
      sql`delete from idempotency_keys where ("userId", key) in (
        select "userId", key from idempotency_keys where "createdAt" < ${daysAgo(KEY_DAYS)} limit ${BATCH_ROWS})`,
    ),
    notifications: await deleteInSteps(
      db,
      sql`delete from notifications where id in (
        select id from notifications where "readAt" < ${daysAgo(READ_NOTIFICATION_DAYS)} limit ${BATCH_ROWS})`,
    ),
  };
}
