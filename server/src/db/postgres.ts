import pg from 'pg';
import {statementName} from './statementNames';

const {INT2, INT4, INT8, NUMERIC} = pg.types.builtins;

// The defaults suit spinning disks and long analyses: they read a whole table for five of its rows.
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off; set max_parallel_workers_per_gather = 0';

/** Kysely sends only text and values, so the name is added here. */
function runNamedStatements(client: pg.PoolClient): void {
  const query: (...args: unknown[]) => unknown = client.query.bind(client);
  const named = (text: unknown, ...rest: unknown[]) =>
    query(typeof text === 'string' ? {text, name: statementName(text)} : text, ...rest);
  Object.assign(client, {query: named});
}

export function createPlainPool(url: string, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({connectionString: url, connectionTimeoutMillis: 10_000, ...options});
  // A lost connection fails its query, and the pool replaces it. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

export function createPool(url: string): pg.Pool {
  // Whole numbers are read as SQLite gives them. The sum of a bigint column is a NUMERIC.
  const types = new pg.TypeOverrides();
  for (const type of [INT2, INT4, INT8, NUMERIC]) types.setTypeParser(type, BigInt);
  const pool = createPlainPool(url, {types, max: 16, pipeline: true});
  pool.on('connect', runNamedStatements);
  pool.on('connect', client => client.query(PLANNER_SETTINGS).catch(() => undefined));
  return pool;
}
