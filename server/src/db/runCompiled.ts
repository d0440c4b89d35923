import type {CompiledQuery} from 'kysely';
import type {Db} from './dialect';

/** Runs a statement on one connection, and gives its rows. */
export type RunStatement = (text: string, parameters: unknown[]) => unknown[] | Promise<unknown[]>;

const connections = new WeakMap<Db, RunStatement>();

/** A transaction holds its connection already, so during `work` compiled queries need not ask Kysely for it. */
export function onItsConnection<Result>(transaction: Db, run: RunStatement, work: () => Promise<Result>) {
  connections.set(transaction, run);
  return work().finally(() => connections.delete(transaction));
}

export function runCompiled<Row>(db: Db, {sql, query, queryId}: CompiledQuery, parameters: unknown[]) {
  const rows = connections.get(db)?.(sql, parameters) as Row[] | Promise<Row[]> | undefined;
  return rows ?? db.executeQuery<Row>({sql, query, queryId, parameters}).then(result => result.rows);
}
