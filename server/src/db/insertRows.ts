import {CompiledQuery, type Insertable} from 'kysely';
import {isPostgres, type Db} from './dialect';
import {inBatches} from './inBatches';
import {nameStatement} from './statementNames';
import type {Tables} from './tables';

/**
 * Inserts any number of rows that have the same keys. With `overwrite`, a row whose id exists updates those columns.
 * Every write comes through here, so the statement is put together directly.
 */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  overwrite: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const onPostgres = isPostgres(db);
  const updates = overwrite.map(column => `"${column}" = excluded."${column}"`).join();
  const ending = updates && ` on conflict (id) do update set ${updates}`;

  return inBatches(rows as readonly Record<string, unknown>[], batch => {
    const values: unknown[] = [];
    const mark = (value: unknown): string => {
      values.push(value ?? null);
      return onPostgres ? `$${values.length}` : '?';
    };
    const tuples = batch.map(row => `(${columns.map(column => mark(row[column])).join()})`);
    const text = `insert into ${table} ("${columns.join('","')}") values ${tuples.join()}${ending}`;
    if (onPostgres) nameStatement(text);
    return db.executeQuery(CompiledQuery.raw(text, values));
  });
}
