import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {IN_MEMORY, type StoreLocation} from '../../src/db/store';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

/** An empty store of the kind that this run tests. */
export async function emptyLocation(sqliteFile = IN_MEMORY): Promise<StoreLocation> {
  if (!onPostgres) return {kind: 'sqlite', file: sqliteFile};
  const url = new URL(String(process.env.TEST_POSTGRES_URL));
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  url.pathname = name;
  return {kind: 'postgres', url: url.href};
}
