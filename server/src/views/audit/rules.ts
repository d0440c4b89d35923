import type {Page} from '@wdm/domain';
import type {RawBuilder, SelectQueryBuilder} from 'kysely';
import {pageById, type Db} from '../../db';

/** Each problem with the query that names the records that have it. */
export type AuditRules = Record<string, RawBuilder<{name: string}>>;

export async function brokenRules(db: Db, rules: AuditRules): Promise<string[]> {
  const problems = [];
  for (const [problem, query] of Object.entries(rules)) {
    const {rows} = await query.execute(db);
    problems.push(rows.map(row => `${problem}: ${row.name}`));
  }
  return problems.flat();
}

const PAGE_ROWS = 200;

/** For rules that SQL cannot state. It holds one page in memory, and a row may hold an image. */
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
