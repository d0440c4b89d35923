import {sql, type SelectQueryBuilder} from 'kysely';
import {isPostgres, type Db} from './dialect';
import {preparedCommand, type Slots} from './prepared';

// A SQLite write transaction already excludes every other writer, so these only act on PostgreSQL.

/** Holds the selected rows until the transaction ends: `query.$call(lockRows(db))`. */
export const lockRows =
  (db: Db) =>
  <Schema, Table extends keyof Schema, Row>(query: SelectQueryBuilder<Schema, Table, Row>) =>
    isPostgres(db) ? query.forNoKeyUpdate() : query;

const advisoryLock = preparedCommand((db, name: Slots<string>) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('locked')),
);

/** Holds a name until the transaction ends, for what has no row to lock yet. */
export async function lockName(db: Db, name: string): Promise<void> {
  if (isPostgres(db)) await advisoryLock(db, name);
}
