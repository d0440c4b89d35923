import {sql} from 'kysely';
import {isPostgres, type Db} from './dialect';

/** The tables that are really there, without those of the migrator and the socket adapter. */
export async function tableNames(db: Db): Promise<string[]> {
  const listing = isPostgres(db)
    ? sql<{name: string}>`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql<{name: string}>`select name from sqlite_master where type = 'table'`;
  const {rows} = await listing.execute(db);
  return rows.map(row => row.name).filter(name => !/^(kysely|sqlite|socket_io)_/.test(name));
}
