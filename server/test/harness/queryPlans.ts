import type {CompiledQuery} from 'kysely';
import type {Db} from '../../src/db';

type Step = {id: bigint; parent: bigint; detail: string};

/**
 * How SQLite reads each table for the queries of `work`. It plans without statistics, so its plans are the same for any
 * amount of data. PostgreSQL's are not.
 */
export async function tableReads(db: Db, work: (db: Db) => Promise<unknown>) {
  const queries: CompiledQuery[] = [];
  await work(
    db.withPlugin({
      transformQuery({node, queryId}) {
        queries.push(db.getExecutor().compileQuery(node, queryId));
        return node;
      },
      transformResult: async ({result}) => result,
    }),
  );
  const reads: {how: string; forEachRow: boolean}[] = [];
  for (const query of queries) {
    const {rows} = await db.executeQuery<Step>({...query, sql: `explain query plan ${query.sql}`});
    for (const {parent, detail} of rows.filter(step => /^(SCAN|SEARCH)/.test(step.detail))) {
      reads.push({how: detail, forEachRow: rows.some(step => step.id === parent && /^CORRELATED/.test(step.detail))});
    }
  }
  return reads;
}
