import pg from 'pg';
import {statementName} from './statementNames';

const {INT2, INT4, INT8, NUMERIC} = pg.types.builtins;

/** Kysely sends only text and values, so the name is added here. */
function runNamedStatements(client: pg.PoolClient): void {
  const query: (...args: unknown[]) => unknown = client.query.bind(client);
  const named = (text: unknown, ...rest: unknown[]) =>
    query(typeof text === 'string' ? {text, name: statementName(text)} : text, ...rest);
  Object.assign(client, {query: named});
}

export function createPool(url: string): pg.Pool {
  // Whole numbers are read as SQLite gives them. The sum of a bigint column is a NUMERIC.
  const types = new pg.TypeOverrides();
  for (const type of [INT2, INT4, INT8, NUMERIC]) types.setTypeParser(type, BigInt);
  const pool = new pg.Pool({connectionString: url, types, max: 16, connectionTimeoutMillis: 10_000});
  // A lost connection fails its query, and the pool replaces it. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  pool.on('connect', runNamedStatements);
  return pool;
}
