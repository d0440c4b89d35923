import {sql, type RawBuilder} from 'kysely';
import {setTimeout as pause} from 'node:timers/promises';
import type {Db} from '../db';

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

/**
 * The first pack of the last so many days. Only days with work on them count, so a clock that jumps a year ahead adds
 * one day and not 365.
 */
const startOfLast = (db: Db, days: number) =>
  db
    .selectFrom('answer_packs')
    .select(({fn}) => ['day', fn.min('id').as('packId')])
    .groupBy('day')
    .orderBy('packId', 'desc')
    .limit(1)
    .offset(days)
    .executeTakeFirst();

async function pruneKeys(db: Db): Promise<number> {
  const packId = (await startOfLast(db, KEY_DAYS))?.packId ?? 0n;
  const keys = await deleteInSteps(
    db,
    sql`delete from packed_keys where digest in (
      select digest from packed_keys where "packId" < ${packId} limit ${BATCH_ROWS})`,
  );
  await db.deleteFrom('answer_packs').where('id', '<', packId).execute();
  return keys;
}

async function pruneNotifications(db: Db, now: Date): Promise<number> {
  const byWork = (await startOfLast(db, READ_NOTIFICATION_DAYS))?.day ?? '';
  const byClock = new Date(now.getTime() - READ_NOTIFICATION_DAYS * DAY_MS).toISOString();
  return deleteInSteps(
    db,
    sql`delete from notifications where id in (
      select id from notifications where "readAt" < ${byWork} and "readAt" < ${byClock} limit ${BATCH_ROWS})`,
  );
}

/** Removes what nobody needs any more. Nothing of the books is ever removed. */
export const prune = async (db: Db, now: Date) => ({
  idempotencyKeys: await pruneKeys(db),
  notifications: await pruneNotifications(db, now),
});
