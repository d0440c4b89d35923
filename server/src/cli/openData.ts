import fs from 'node:fs';
import {backUpBeforeUpgrade} from '../backup/backupFolder';
import {readStoreConfig, type StoreConfig} from '../config';
import {quietRuntime, runRead, runWrite, type Context, type Runtime} from '../context';
import {migrate} from '../db/migrate';
import {withStore} from '../db/store';
import {guardContent, guardFile, leavesEmbeddedBehind, retireEmbedded} from './storeGuards';

const OWNER_ONLY = 0o700;

type Command<Result> = (runtime: Runtime) => Promise<Result>;

function withMigrated<Result>(config: StoreConfig, mayCreate: boolean, command: Command<Result>): Promise<Result> {
  guardFile(config, mayCreate);
  return withStore(config.location, {}, async store => {
    await guardContent(config, store, mayCreate);
    await migrate(store.db, {beforeUpgrade: migration => backUpBeforeUpgrade(config, migration)});
    return command(quietRuntime(store));
  });
}

/** Keeps the store open for the length of one command. Success on a new store would mislead, so it must exist. */
export const withData = async <Result>(command: Command<Result>, config = readStoreConfig()): Promise<Result> =>
  withMigrated(config, false, command);

/** Keeps other servers off the folder's embedded database, for as long as `work` uses it or moves away from it. */
export async function holdingFolder<Result>(config: StoreConfig, work: () => Promise<Result>): Promise<Result> {
  if (config.location.kind !== 'sqlite' && !leavesEmbeddedBehind(config)) return work();
  fs.mkdirSync(config.dataDir, {recursive: true, mode: OWNER_ONLY});
  fs.chmodSync(config.dataDir, OWNER_ONLY);
  const release = (await import('./folderLock')).lockFolder(config.dataDir);
  return work().finally(release);
}

/** For a server, which creates the store where there is no sign of an earlier one. */
export const withServedData = <Result>(command: Command<Result>, config: StoreConfig): Promise<Result> =>
  holdingFolder(config, async () =>
    withMigrated(config, true, runtime => {
      if (leavesEmbeddedBehind(config)) retireEmbedded(config);
      return command(runtime);
    }),
  );

/** Runs one use case as the administrator, in one transaction. */
export const administer = <Result>(useCase: (ctx: Context<null>) => Promise<Result>): Promise<Result> =>
  withData(runtime => runWrite(runtime, {user: null}, useCase));

/** Runs one use case that only reads. */
export const inspect = <Result>(useCase: (ctx: Context<null>) => Promise<Result>): Promise<Result> =>
  withData(runtime => runRead(runtime, {user: null}, useCase));
