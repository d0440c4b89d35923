import {sql} from 'kysely';
import type {MigrationDb} from './columns';
import {isPostgres, type Db} from './dialect';

const sequenceName = (name: string) => `serial_${name}`;

/** For a migration. `name` is in snake_case. */
export async function createSerial(db: MigrationDb, name: string): Promise<void> {
  await sql`insert into serials (name, value) values (${name}, 0)`.execute(db);
  if (isPostgres(db)) await sql`create sequence ${sql.id(sequenceName(name))}`.execute(db);
}

/** 1, 2, 3… never repeated. On PostgreSQL it takes no lock, and so a rollback leaves a gap. */
export async function nextSerial(db: Db, name: string): Promise<bigint> {
  const query = isPostgres(db)
    ? db.selectNoFrom(sql<bigint>`nextval(${sequenceName(name)})`.as('value'))
    : db
        .updateTable('serials')
        .set({value: sql`value + 1`})
        .where('name', '=', name)
        .returning('value');
  return (await query.executeTakeFirstOrThrow()).value;
}
