import {DomainError, type Page} from '@wdm/domain';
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

const encode = (value: unknown): string => Buffer.from(String(value)).toString('base64url');
const decode = (part = ''): string => Buffer.from(part, 'base64url').toString().replaceAll('\0', '');

/**
 * One page in the order of text `columns`, which are selected under their own names. The last is an id.
 * The cursor holds their values, so a row renamed between two pages does not move the place.
 */
export async function pageInOrder<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {limit, cursor}: PageRequest,
  columns: readonly (`${string}.${keyof Row & string}` | (keyof Row & string))[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const last = columns.length - 1;
  const refs = columns.map(column => sql.ref(column));
  let page = refs.reduce((ordered, ref) => ordered.orderBy(ref, direction), query);
  if (cursor) {
    const parts = cursor.split('.');
    if (parts.length < columns.length) throw new DomainError('invalid_input', {detail: 'cursor'});
    const values = columns.map((_, index) => (index < last ? decode(parts[index]) : parts.slice(last).join('.')));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${sql.join(refs)}) ${beyond} (${sql.join(values)})`);
  }
  const keys = columns.map(column => column.slice(column.indexOf('.') + 1) as keyof Row);
  const cursorOf = (row: Row) => keys.map((key, index) => (index < last ? encode(row[key]) : row[key])).join('.');
  return toPage(await page.limit(oneMoreThan(limit)).execute(), limit, cursorOf);
}

/** Newest first. With a join, name the id column with its table. */
export const pageById = <Schema, Table extends keyof Schema, Row extends {id: string}>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  request: PageRequest,
  idColumn = 'id',
): Promise<Page<Row>> => pageInOrder(query, request, [idColumn as 'id'], 'desc');

/** For rows whose order is worked out in memory. */
export function pageOfRows<Row>(rows: Row[], {limit, cursor}: PageRequest): Page<Row> {
  const start = Math.max(0, Math.trunc(Number(cursor)) || 0);
  return toPage(rows.slice(start), limit, () => String(start + limit));
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});

const PAGE_ROWS = 200;

/** Newest first. It holds one page in memory, and a row may hold an image. */
export async function* everyRow<Schema, Table extends keyof Schema, Row extends {id: string}>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn?: string,
): AsyncGenerator<Row> {
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Row> = await pageById(query, {limit: PAGE_ROWS, cursor}, idColumn);
    yield* page.items;
    cursor = page.nextCursor;
  }
}
