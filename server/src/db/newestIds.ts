import {isExpression, sql, type Expression, type SqlBool} from 'kysely';
import {isPostgres, type Db} from './dialect';
import {oneMoreThan} from './paging';
import type {Tables} from './tables';

/** Tests rows that were found by something else. SQLite has no statistics, and might start from this condition. */
export const unindexed = (condition: Expression<SqlBool>) => sql<SqlBool>`(${condition}) is true`;

type Value = string | Expression<string>;

/** For each column, a list of its values or a query that gives them as `value`. Each combination is a group. */
type Groups = Record<string, readonly Value[] | Expression<{value: string}>>;

interface Search {
  table: keyof Tables;
  /** The table needs an index on these columns, followed by its id. */
  groups: Groups;
  /** That index's own condition, if it is partial. */
  indexed?: Expression<SqlBool>;
  /** A condition that few rows of those groups fail. */
  where?: Expression<SqlBool>;
  limit: number;
  cursor?: Value;
}

/** Each value is behind a `select`: for one that it knows to be common, PostgreSQL would filter and not seek. */
function asTable([column, values]: [string, Groups[string]]) {
  const rows = isExpression(values)
    ? values
    : sql`(select column1 as value from (values ${sql.join(values.map(value => sql`((select ${value}))`))}) as listed)`;
  return sql`(select value as ${sql.id(column)} from ${rows} as given) as ${sql.id(column)}`;
}

/**
 * The ids of one page, newest first, for filters that no single range of an index covers. It picks the groups with the
 * newest rows and merges a page from each, so its cost follows the number of groups and not the length of the history.
 */
export function newestIds(db: Db, {table, groups, indexed, where = sql<SqlBool>`true`, limit, cursor}: Search) {
  const count = oneMoreThan(limit);
  const conditions = [
    ...Object.keys(groups).map(column => sql`${sql.id(table, column)} = ${sql.id('part', column)}`),
    ...(indexed ? [indexed] : []),
    ...(cursor ? [sql`id < ${cursor}`] : []),
    unindexed(where),
  ];
  const newest = sql`select id from ${sql.id(table)} where ${sql.join(conditions, sql` and `)} order by id desc`;
  const pageOfGroup = isPostgres(db)
    ? sql`lateral (${newest} limit ${count}) as found`
    : sql`${sql.id(table)} as found where found.id in (${newest} limit ${count})`;
  return sql<string>`(
    select found.id from (
      select * from (select * from ${sql.join(Object.entries(groups).map(asTable))}) as part
      order by coalesce((${newest} limit 1), '') desc limit ${count}
    ) as part cross join ${pageOfGroup}
    order by found.id desc limit ${count})`;
}
