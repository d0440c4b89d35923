import {Kysely, PostgresDialect} from 'kysely';
import type {Pool} from 'pg';
import type {Db} from './dialect';

export const IN_MEMORY = ':memory:';

export type StoreLocation = {kind: 'sqlite'; file: string} | {kind: 'postgres'; url: string};

export interface Store {
  db: Db;
  location: StoreLocation;
  /** Only on PostgreSQL. */
  pool?: Pool;
}

/** Opens without migrating; `store.db.destroy()` closes. `readOnly` is for a second connection to a SQLite file. */
export async function openStore(location: StoreLocation, {readOnly = false} = {}): Promise<Store> {
  if (location.kind === 'postgres') {
    const {createPool} = await import('./postgres');
    const pool = createPool(location.url);
    return {db: new Kysely({dialect: new PostgresDialect({pool})}), location, pool};
  }
  const {EmbeddedDialect} = await import('./sqlite');
  return {db: new Kysely({dialect: new EmbeddedDialect(location.file, readOnly)}), location};
}
