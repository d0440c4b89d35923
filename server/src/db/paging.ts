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

/** Text columns that are selected under their own names. The last is an id. */
type SortColumns<Row> = readonly (`${string}.${keyof Row & string}` | (keyof Row & string))[];
type Direction = 'asc' | 'desc';

const encode = (value: unknown): string => Buffer.from(String(value)).toString('base64url');
const decode = (part: string): string => Buffer.from(part, 'base64url').toString().replaceAll('\0', '');

/** The cursor holds the values of `columns`, so a row renamed between two pages does not move the place. */
export const cursorAt =
  <Row>(columns: SortColumns<Row>) =>
  (row: Row): string =>
    columns
      .map(column => row[column.slice(column.indexOf('.') + 1) as keyof Row])
      .map((value, index) => (index < columns.length - 1 ? encode(value) : value))
      .join('.');

export function placeOfCursor(cursor: string | undefined, columns: readonly string[]): string[] | undefined {
  if (!cursor) return undefined;
  const parts = cursor.split('.');
  if (parts.length < columns.length) throw new DomainError('invalid_input', {detail: 'cursor'});
  const last = columns.length - 1;
  return [...parts.slice(0, last).map(decode), parts.slice(last).join('.')];
}

export function inOrderAfter<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  place: readonly unknown[] | undefined,
  columns: SortColumns<Row>,
  direction: Direction = 'asc',
) {
  const refs = columns.map(column => sql.ref(column));
  const ordered = refs.reduce((sorted, ref) => sorted.orderBy(ref, direction), query);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return place ? ordered.where(sql<SqlBool>`(${sql.join(refs)}) ${beyond} (${sql.join(place)})`) : ordered;
}

export async function pageInOrder<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {limit, cursor}: PageRequest,
  columns: SortColumns<Row>,
  direction?: Direction,
): Promise<Page<Row>> {
  const page = inOrderAfter(query, placeOfCursor(cursor, columns), columns, direction);
  return toPage(await page.limit(oneMoreThan(limit)).execute(), limit, cursorAt(columns));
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
