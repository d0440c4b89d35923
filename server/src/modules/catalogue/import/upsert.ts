import {sql, type Kysely} from 'kysely';
import type {Db, Tables} from '../../../db';

type AnyRows = Kysely<Record<string, {id: string}>>;

/** Adds or overwrites whole rows in one statement. */
export async function upsertById<Table extends 'products' | 'parties'>(db: Db, table: Table, rows: Tables[Table][]) {
  const columns = Object.keys(rows[0] ?? {}).filter(column => column !== 'id');
  const fromNewRow = Object.fromEntries(columns.map(column => [column, sql.ref(`excluded.${column}`)]));
  await (db as unknown as AnyRows)
    .insertInto(table as string)
    .values(rows)
    .onConflict(conflict => conflict.column('id').doUpdateSet(fromNewRow))
    .execute();
}
