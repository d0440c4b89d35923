import {sql} from 'kysely';
import fs from 'node:fs';
import path from 'node:path';
import {appliedMigrations, migrate} from '../db/migrate';
import {readSnapshot, withStore, type StoreLocation} from '../db/store';
import {Refusal} from '../refusal';
import {sealBackup} from './backupTime';
import {copyTables} from './copyTables';

const copyEmbedded = (location: StoreLocation, file: string) =>
  withStore(location, {readOnly: true}, ({db}) => sql`vacuum into ${file}`.execute(db));

const copyPostgres = (location: StoreLocation, file: string) =>
  withStore({kind: 'sqlite', file}, {}, ({db: copy}) =>
    readSnapshot(location, async source => {
      await migrate(copy, {to: (await appliedMigrations(source)).at(-1)});
      await copy.transaction().execute(target => copyTables(source, target));
    }),
  );

function flush(file: string): void {
  const descriptor = fs.openSync(file, 'r+');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

/** Writes one moment of a store, from either database, as a SQLite file. The file appears only once it is whole. */
export async function backUp(location: StoreLocation, file: string, now = new Date()): Promise<void> {
  if (fs.existsSync(file)) throw new Refusal(`${file} already exists. Choose another name.`);
  fs.mkdirSync(path.dirname(file), {recursive: true});
  const scratch = fs.mkdtempSync(`${file}.partial-`);
  try {
    const partial = path.join(scratch, 'backup.sqlite');
    await (location.kind === 'sqlite' ? copyEmbedded : copyPostgres)(location, partial);
    await withStore({kind: 'sqlite', file: partial}, {}, ({db}) => sealBackup(db, now));
    flush(partial);
    fs.renameSync(partial, file);
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
}
