import {sql} from 'kysely';
import type {Db} from '../db';

// The time is kept in the one number of a SQLite file's header that is the program's own. It has 32 bits, so it counts
// minutes. Unlike a table, it fits a backup at any migration.
const MINUTE_MS = 60_000;

/** Stamps the time, and leaves one file that opens without a journal beside it. */
export async function sealBackup(backup: Db, at: Date): Promise<void> {
  await sql`pragma user_version = ${sql.lit(Math.floor(at.getTime() / MINUTE_MS))}`.execute(backup);
  await sql`pragma journal_mode = delete`.execute(backup);
}

export async function clearBackupTime(backup: Db): Promise<void> {
  await sql`pragma user_version = 0`.execute(backup);
}

/** A store in use has none, nor has a backup made by the first release. */
export async function backupTime(sqlite: Db): Promise<Date | undefined> {
  const {rows} = await sql<{user_version: bigint}>`pragma user_version`.execute(sqlite);
  const minutes = Number(rows[0]?.user_version);
  return minutes > 0 ? new Date(minutes * MINUTE_MS) : undefined;
}
