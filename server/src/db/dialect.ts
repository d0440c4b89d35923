import {PostgresAdapter, type Kysely} from 'kysely';
import type {Tables} from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const isPostgres = <Schema>(db: Kysely<Schema>): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

export const isDeadlock = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && ['40P01', '40001'].includes(String(error.code));
