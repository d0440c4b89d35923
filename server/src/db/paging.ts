import type {Page} from '@wdm/domain';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';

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

/**
 * One page in the order of `columns`, which together are unique and are all selected under their own names.
 * The cursor holds their values, so a row renamed between two pages does not move the place.
 */
export async function pageInOrder<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {limit, cursor}: PageRequest,
  columns: readonly (`${string}.${keyof Row & string}` | (keyof Row & string))[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const refs = columns.map(column => sql.ref(column));
  let page = refs.reduce((ordered, ref) => ordered.orderBy(ref, direction), query);
  if (cursor) {
    const parts = Buffer.from(cursor, 'base64url').toString().replaceAll('\0', '').split('\n');
    const values = columns.map((_, index) => parts[index] ?? '');
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${sql.join(refs)}) ${beyond} (${sql.join(values)})`);
  }
  const keys = columns.map(column => column.slice(column.indexOf('.') + 1) as keyof Row);
  const cursorOf = (row: Row) => Buffer.from(keys.map(key => row[key]).join('\n')).toString('base64url');
  return toPage(await page.limit(oneMoreThan(limit)).execute(), limit, cursorOf);
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});
