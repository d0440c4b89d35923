import fs from 'node:fs';
import {backUp} from '../backup/backUp';
import {backupFile} from '../backup/dailyBackup';
import {readStoreConfig, type StoreConfig} from '../config';
import {quietRuntime, runRead, runWrite, type Context, type Runtime} from '../context';
import {migrate} from '../db/migrate';
import {openStore, type Store} from '../db/store';
import {Refusal} from '../refusal';

const OWNER_ONLY = 0o700;

/** Opens and migrates the configured store, creating it on first use. */
export async function openData(config: StoreConfig = readStoreConfig()): Promise<Store> {
  const {dataDir, location} = config;
  if (location.kind === 'sqlite') {
    fs.mkdirSync(dataDir, {recursive: true, mode: OWNER_ONLY});
    fs.chmodSync(dataDir, OWNER_ONLY);
  }
  const store = await openStore(location);
  try {
    await migrate(store.db, {
      beforeUpgrade: migration => backUp(location, backupFile(config, `before-${migration}-${Date.now()}`)),
    });
    return store;
  } catch (error) {
    await store.db.destroy();
    throw error;
  }
}

/** Keeps the store open for the length of one command. */
export async function withData<Result>(
  command: (runtime: Runtime) => Promise<Result>,
  config?: StoreConfig,
): Promise<Result> {
  const store = await openData(config);
  try {
    return await command(quietRuntime(store));
  } finally {
    await store.db.destroy();
  }
}

/** For commands whose success on a new, empty store would mislead: a backup of the wrong folder must fail. */
export function withExistingData<Result>(command: (runtime: Runtime) => Promise<Result>): Promise<Result> {
  const {dataDir, location} = readStoreConfig();
  if (location.kind === 'sqlite' && !fs.existsSync(location.file)) {
    throw new Refusal(`There is no data in ${dataDir}. Set WDM_DATA_DIR to the server's data folder.`);
  }
  return withData(command);
}

/** Runs one use case as the administrator, in one transaction. */
export const administer = <Result>(useCase: (ctx: Context<null>) => Promise<Result>): Promise<Result> =>
  withData(runtime => runWrite(runtime, {user: null}, useCase));

/** Runs one use case that only reads. */
export const inspect = <Result>(useCase: (ctx: Context<null>) => Promise<Result>): Promise<Result> =>
  withData(runtime => runRead(runtime, {user: null}, useCase));
