import type {Insertable} from 'kysely';
import {insertRows, type Db, type Tables} from '../../db';

/** Adds or overwrites whole rows. */
export function upsertById<Table extends 'products' | 'parties'>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter(column => column !== 'id');
  return insertRows(db, table, rows, columns as (keyof Tables[Table] & string)[]);
}
