import {sql} from 'kysely';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {Db} from '../db';
import {findDamage} from '../db/integrity';
import {appliedMigrations, migrate} from '../db/migrate';
import {Database} from '../db/sqliteLibrary';
import {recordRestore} from '../db/restores';
import {withStore, type StoreLocation} from '../db/store';
import {endAllSessions} from '../modules/accounts';
import {Refusal} from '../refusal';
import {backupTime, clearBackupTime} from './backupTime';
import {copyTables} from './copyTables';

async function assertEmpty(db: Db): Promise<void> {
  if ((await appliedMigrations(db)).length === 0) return;
  for (const table of ['users', 'products', 'parties'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Refusal(
        'This store already holds data. Move wdm.sqlite* out of its folder first, or use an empty database.',
      );
    }
  }
}

async function assertSound(backup: Db): Promise<void> {
  const [damage] = await findDamage(backup);
  if (damage) throw new Refusal(`The backup is damaged: ${damage}`);
  if ((await appliedMigrations(backup)).length === 0) throw new Refusal('This file is not a backup of this program.');
}

async function copyPages(from: string, to: string): Promise<void> {
  const source = new Database(from, {readonly: true});
  await source.backup(to).finally(() => source.close());
}

const fillPostgres = (location: StoreLocation, backup: Db) =>
  withStore(location, {}, async ({db}) => {
    await migrate(db);
    await db.transaction().execute(target => copyTables(backup, target));
    await sql`analyze`.execute(db);
  });

export interface RestoreOptions {
  /** Only where nothing was done after the backup. */
  continueNumbers?: boolean;
  now?: Date;
}

/** All or nothing. The backup is upgraded, signed out and marked on a copy, so the file itself never changes. */
export async function restore(location: StoreLocation, file: string, options: RestoreOptions = {}) {
  const {continueNumbers = false, now = new Date()} = options;
  if (!fs.existsSync(file)) throw new Refusal(`${file} does not exist.`);
  if (location.kind === 'postgres' || fs.existsSync(location.file)) {
    await withStore(location, {readOnly: true}, ({db}) => assertEmpty(db));
  }
  // Beside the store where there is one, since the system's temporary folder is often small.
  const folder = location.kind === 'sqlite' ? path.dirname(location.file) : os.tmpdir();
  const scratch = fs.mkdtempSync(path.join(folder, 'wdm-restore-'));
  try {
    const copy = path.join(scratch, 'backup.sqlite');
    await copyPages(file, copy);
    return await withStore({kind: 'sqlite', file: copy}, {}, async ({db: backup}) => {
      await assertSound(backup);
      const backupAt = (await backupTime(backup)) ?? fs.statSync(file).mtime;
      await clearBackupTime(backup);
      await migrate(backup);
      await endAllSessions(backup);
      const restored = await recordRestore(backup, {now, backupAt, continueNumbers});
      await (location.kind === 'sqlite' ? copyPages(copy, location.file) : fillPostgres(location, backup));
      return restored;
    });
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
}
