import type {RawBuilder} from 'kysely';
import type {Db} from '../../db';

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
