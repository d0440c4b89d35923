import path from 'node:path';
import {backUp} from '../backup/backUp';
import {dailyBackup} from '../backup/dailyBackup';
import {restore} from '../backup/restore';
import {readStoreConfig} from '../config';
import {runRead} from '../context';
import {prune} from '../prune';
import {withData, withExistingData} from './openData';

export async function backupTo(file: string): Promise<void> {
  await withExistingData(({store}) => backUp(store.location, path.resolve(file)));
  console.log(`Backed up to ${file}`);
}

export async function restoreFrom(file: string): Promise<void> {
  await withData(({store}) => restore(store, path.resolve(file)));
  console.log(`Restored from ${file}`);
}

export async function maintain(): Promise<void> {
  const done = await withExistingData(runtime =>
    runRead(runtime, {user: null}, async ({db, now, today}) => ({
      // Pruning comes first, so that it still frees space when the disk is too full for a backup.
      pruned: await prune(db, now),
      backup: await dailyBackup(readStoreConfig(), today),
    })),
  );
  console.log(JSON.stringify(done));
}
