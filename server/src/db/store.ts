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

export async function withStore<Result>(
  location: StoreLocation,
  options: {readOnly?: boolean},
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(location, options);
  try {
    return await work(store);
  } finally {
    await store.db.destroy();
  }
}

/** Reads one moment of a store, so that a running server is neither held up nor caught halfway through an order. */
export const readSnapshot = <Result>(location: StoreLocation, read: (db: Db) => Promise<Result>): Promise<Result> =>
  withStore(location, {readOnly: true}, ({db}) =>
    (location.kind === 'postgres' ? db.transaction().setIsolationLevel('repeatable read') : db.transaction()).execute(
      read,
    ),
  );
