import pg from 'pg';

const {INT2, INT4, INT8, NUMERIC} = pg.types.builtins;

export function createPool(url: string): pg.Pool {
  // Whole numbers are read as SQLite gives them. The sum of a bigint column is a NUMERIC.
  const types = new pg.TypeOverrides();
  for (const type of [INT2, INT4, INT8, NUMERIC]) types.setTypeParser(type, BigInt);
  const pool = new pg.Pool({connectionString: url, types, max: 16, connectionTimeoutMillis: 10_000});
  // A lost connection fails its query, and the pool replaces it. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}
