import path from 'node:path';
import {backUp} from '../backup/backUp';
import {readStoreConfig} from '../config';
import {maintainStore} from '../upkeep/maintain';
import {withData} from './openData';
import {nameOfStore} from './storeGuards';

export const backupTo = (file: string): Promise<void> =>
  withData(async ({store: {location}}) => {
    await backUp(location, path.resolve(file));
    console.log(`Backed up ${nameOfStore(location)} to ${file}`);
  });

export async function maintain(): Promise<void> {
  const config = readStoreConfig();
  const done = await withData(runtime => maintainStore(runtime, config), config);
  console.log(JSON.stringify(done));
  if (done.problems.length > 0) process.exitCode = 1;
}
