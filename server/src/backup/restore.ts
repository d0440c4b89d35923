import {sql} from 'kysely';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {Db} from '../db';
import {appliedMigrations, migrate} from '../db/migrate';
import {Database} from '../db/sqliteLibrary';
import {withStore, type Store} from '../db/store';
import {Refusal} from '../refusal';
import {copyTables} from './copyTables';

async function assertEmpty(db: Db): Promise<void> {
  for (const table of ['users', 'products', 'parties'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Refusal('This store already holds data. Restore into a new data folder or an empty database.');
    }
  }
}

async function assertSound(backup: Db): Promise<void> {
  const {rows} = await sql<{integrity_check: string}>`pragma integrity_check(1)`.execute(backup);
  if (rows[0]?.integrity_check !== 'ok') throw new Refusal(`The backup is damaged: ${rows[0]?.integrity_check}`);
  if ((await appliedMigrations(backup)).length === 0) throw new Refusal('This file is not a backup of this program.');
}

async function copyPages(from: string, to: string): Promise<void> {
  const source = new Database(from, {readonly: true});
  await source.backup(to).finally(() => source.close());
}

/** All or nothing. An older backup is upgraded on a copy, so the file itself never changes. */
export async function restore({db, location}: Store, file: string): Promise<void> {
  if (!fs.existsSync(file)) throw new Refusal(`${file} does not exist.`);
  await assertEmpty(db);
  // Beside the store where there is one, since the system's temporary folder is often small.
  const folder = location.kind === 'sqlite' ? path.dirname(location.file) : os.tmpdir();
  const scratch = fs.mkdtempSync(path.join(folder, 'wdm-restore-'));
  try {
    const copy = path.join(scratch, 'backup.sqlite');
    await copyPages(file, copy);
    await withStore({kind: 'sqlite', file: copy}, {}, async ({db: backup}) => {
      await assertSound(backup);
      await migrate(backup);
      if (location.kind === 'sqlite') return copyPages(copy, location.file);
      await db.transaction().execute(target => copyTables(backup, target));
      await sql`analyze`.execute(db);
    });
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
}
