import {Migrator, sql} from 'kysely';
import {Refusal} from '../refusal';
import {isPostgres, type Db} from './dialect';
import {migrations} from './migrations';

/** The names of the migrations that a store has had, in order. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const findTable = isPostgres(db)
    ? sql`select 1 where to_regclass('kysely_migration') is not null`
    : sql`select 1 from sqlite_master where name = 'kysely_migration'`;
  if ((await findTable.execute(db)).rows.length === 0) return [];
  const {rows} = await sql<{name: string}>`select name from kysely_migration order by name`.execute(db);
  return rows.map(row => row.name);
}

export interface MigrateOptions {
  /** The last migration to run. Defaults to the latest. */
  to?: string;
  /** Runs before a store that is in use is changed. */
  beforeUpgrade?(firstPending: string): Promise<void>;
}

export async function migrate(db: Db, {to, beforeUpgrade}: MigrateOptions = {}): Promise<void> {
  const applied = await appliedMigrations(db);
  const unknown = applied.find(name => !(name in migrations));
  if (unknown)
    throw new Refusal(`This data was written by a newer version (${unknown}). Upgrade the program to open it.`);
  const firstPending = Object.keys(migrations).find(name => !applied.includes(name));
  if (firstPending === undefined) return;
  if (applied.length > 0) await beforeUpgrade?.(firstPending);

  const migrator = new Migrator({db, provider: {getMigrations: async () => migrations}});
  const {error} = await (to === undefined ? migrator.migrateToLatest() : migrator.migrateTo(to));
  if (error) throw error;
}
