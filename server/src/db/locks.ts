import {sql, type SelectQueryBuilder} from 'kysely';
import {isPostgres, type Db} from './dialect';

// A SQLite write transaction already excludes every other writer, so these only act on PostgreSQL.

/** Holds the selected rows until the transaction ends: `query.$call(lockRows(db))`. */
export const lockRows =
  (db: Db) =>
  <Schema, Table extends keyof Schema, Row>(query: SelectQueryBuilder<Schema, Table, Row>) =>
    isPostgres(db) ? query.forNoKeyUpdate() : query;

/** Holds a name until the transaction ends, for what has no row to lock yet. */
export async function lockName(db: Db, name: string): Promise<void> {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
