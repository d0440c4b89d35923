import {sql} from 'kysely';
import type {MigrationDb} from './columns';
import {isPostgres, type Db} from './dialect';
import {preparedRow, type Slots} from './prepared';
import {currentMark} from './restores';
import type {Tables} from './tables';

const sequenceName = (name: string) => `serial_${name}`;

/** For a migration. `name` is in snake_case. */
export async function createSerial(db: MigrationDb, name: string): Promise<void> {
  await sql`insert into serials (name, value) values (${name}, 0)`.execute(db);
  if (isPostgres(db)) await sql`create sequence ${sql.id(sequenceName(name))}`.execute(db);
}

const advance = preparedRow((db, {name, sequence}: Slots<{name: string; sequence: string}>) =>
  isPostgres(db)
    ? db.selectNoFrom([sql<bigint>`nextval(${sequence})`.as('value'), currentMark.as('mark')])
    : db
        .updateTable('serials')
        .set({value: sql`value + 1`})
        .where('name', '=', name)
        .returning(['value', currentMark.as('mark')]),
);

/** A value is unique only together with its mark, which goes before it: a restore turns the values back. */
export interface Serial {
  value: bigint;
  mark: string;
}

/** 1, 2, 3… On PostgreSQL it takes no lock, and so a rollback leaves a gap. */
export const takeSerial = (db: Db, name: string): Promise<Serial> => advance(db, {name, sequence: sequenceName(name)});

/** Where each serial stands, on either database. */
export async function readSerials(db: Db): Promise<Tables['serials'][]> {
  const rows = await db.selectFrom('serials').selectAll().execute();
  if (!isPostgres(db)) return rows;
  for (const row of rows) {
    const last = sql<bigint>`coalesce(pg_sequence_last_value(${sequenceName(row.name)}), 0)`.as('value');
    row.value = (await db.selectNoFrom(last).executeTakeFirstOrThrow()).value;
  }
  return rows;
}

export async function writeSerials(db: Db, serials: readonly Tables['serials'][]): Promise<void> {
  for (const {name, value} of serials) {
    await db.updateTable('serials').set({value}).where('name', '=', name).execute();
    // A sequence that is not marked as used reads back as 0, wherever it stands.
    if (isPostgres(db)) await sql`select setval(${sequenceName(name)}, ${value || 1n}, ${value > 0n})`.execute(db);
  }
}
