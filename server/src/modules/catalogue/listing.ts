import {searchText, type Page} from '@wdm/domain';
import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {oneMoreThan, toPage, type PageRequest, type Slots} from '../../db';

// Unfolding can make text many times longer, and both an index entry and a cursor have a limit.
const MAX_SEARCH_LENGTH = 400;

export const searchColumn = (...parts: string[]): string => searchText(parts.join(' ')).slice(0, MAX_SEARCH_LENGTH);

export {codeKey} from '@wdm/domain';

export const wordPatterns = (q = ''): string[] =>
  searchText(q)
    .split(' ')
    .map(word => `%${word.replace(/[!%_]/g, '!$&')}%`);

export function matchesPatterns(column: string, patterns: string[] | Slots<string[]>) {
  const tests = patterns.map(pattern => sql`${sql.ref(column)} like ${pattern} escape '!'`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** True where a search column holds every word of `q`, in any order. */
export const matchesWords = (column: string, q?: string) => matchesPatterns(column, wordPatterns(q));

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
