import {PostgresAdapter, type Kysely} from 'kysely';
import type {Tables} from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const isPostgres = <Schema>(db: Kysely<Schema>): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

const hasCode = (error: unknown, codes: string[]): boolean =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));

export const isUniqueViolation = (error: unknown): boolean =>
  hasCode(error, ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY']);

export const isDeadlock = (error: unknown): boolean => hasCode(error, ['40P01', '40001']);
