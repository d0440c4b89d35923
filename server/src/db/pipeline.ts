import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import type {Pool, PoolClient, QueryResult} from 'pg';
import type {Db} from './dialect';

/** One PostgreSQL transaction. Its statements run in the order sent, and those started together travel together. */
class Pipeline {
  readonly #client: PoolClient;
  #failure: unknown;
  #ended = false;

  constructor(client: PoolClient) {
    this.#client = client;
  }

  /** After one statement has failed, every later one fails with that first error. */
  query(text: string, values: readonly unknown[]): Promise<QueryResult> {
    if (this.#failure) throw this.#failure;
    if (this.#ended) throw new Error('The transaction has ended');
    return this.#client.query(text, values as unknown[]).catch(error => Promise.reject((this.#failure ??= error)));
  }

  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    let broken = false;
    try {
      // It travels with the first statement, which reports its failure.
      this.query('begin', []).catch(() => undefined);
      const result = await work().finally(() => (this.#ended = true));
      await this.#client.query('commit');
      // PostgreSQL answers the commit of a failed transaction with a rollback, and not with an error.
      if (this.#failure) throw this.#failure;
      return result;
    } catch (error) {
      await this.#client.query('rollback').catch(() => (broken = true));
      throw this.#failure ?? error;
    } finally {
      this.#client.release(broken);
    }
  }
}

/** Kysely's own transaction waits for each answer before it sends more, and a round trip costs more than a statement. */
export async function inPipeline<Result>(pool: Pool, work: (transaction: Db) => Promise<Result>): Promise<Result> {
  const pipeline = new Pipeline(await pool.connect());
  const connection = {query: pipeline.query.bind(pipeline), release() {}} as unknown as PostgresPoolClient;
  const db: Db = new Kysely({dialect: new PostgresDialect({pool: {connect: async () => connection, async end() {}}})});
  return pipeline.run(() => work(db));
}
