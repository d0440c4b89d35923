import type {Insertable, Kysely} from 'kysely';
import type {Db} from './dialect';
import {inBatches} from './inBatches';
import {compiledOnce, withParameters} from './prepared';
import type {Tables} from './tables';

type AnyRow = Record<string, unknown>;

function buildInsert(db: Db, table: string, columns: string[], count: number, overwrite: readonly string[]) {
  const blank = Object.fromEntries(columns.map(column => [column, null]));
  const insert = (db as unknown as Kysely<Record<string, AnyRow>>).insertInto(table).values(Array(count).fill(blank));
  if (overwrite.length === 0) return insert;
  return insert.onConflict(conflict =>
    conflict
      .column('id')
      .doUpdateSet(eb => Object.fromEntries(overwrite.map(column => [column, eb.ref(`excluded.${column}`)]))),
  );
}

const compileInsert = compiledOnce();

function columnsOf(rows: readonly object[]): string[] {
  const columns = new Set<string>();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
}

/**
 * Inserts any number of rows, with null for a field that only others have.
 * With `overwrite`, a row whose id exists updates those columns.
 */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  overwrite: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  const columns = columnsOf(rows);
  return inBatches(rows as readonly AnyRow[], batch => {
    const shape = `${table} ${batch.length} ${columns} ${overwrite}`;
    const query = compileInsert(db, shape, () => buildInsert(db, table, columns, batch.length, overwrite));
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column] ?? null);
    return db.executeQuery(withParameters(query, parameters));
  });
}
