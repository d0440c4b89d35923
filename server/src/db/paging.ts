import type {Page} from '@wdm/domain';
import {sql, type SelectQueryBuilder} from 'kysely';

export interface PageRequest {
  limit: number;
  cursor?: string;
}

/** Written into the statement: with a parameter for its limit, both databases plan it anew on every run. */
export const oneMoreThan = (limit: number) => sql.lit(limit + 1);

/** Makes a page of rows fetched with `oneMoreThan(limit)`: the extra row only shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return {items, nextCursor: rows.length > limit && last !== undefined ? cursorOf(last) : null};
}

/** One page of a query, newest first. With a join, name the id column with its table. */
export async function pageById<Schema, Table extends keyof Schema, Row extends {id: string}>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {limit, cursor}: PageRequest,
  idColumn = 'id',
): Promise<Page<Row>> {
  const id = sql.ref<string>(idColumn);
  const rest = cursor ? query.where(id, '<', cursor) : query;
  const rows = await rest.orderBy(id, 'desc').limit(oneMoreThan(limit)).execute();
  return toPage(rows, limit, row => row.id);
}
