import type {Day} from '@wdm/domain';
import fs from 'node:fs';
import path from 'node:path';
import type {StoreConfig} from '../config';
import {backUp} from './backUp';

const KEPT = 14;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;

export const backupFile = ({dataDir}: StoreConfig, name: string): string =>
  path.join(dataDir, 'backups', `${name}.sqlite`);

/** Backs up the embedded database unless that was done today. Gives the new file, if any. */
export async function dailyBackup(config: StoreConfig, today: Day): Promise<string | null> {
  const file = backupFile(config, `daily-${today}`);
  if (config.location.kind !== 'sqlite' || fs.existsSync(file)) return null;
  await backUp(config.location, file);

  const folder = path.dirname(file);
  const names = fs.readdirSync(folder).sort();
  const interrupted = names.filter(name => /^daily-.*\.partial-/.test(name));
  for (const name of [...names.filter(each => DAILY.test(each)).slice(0, -KEPT), ...interrupted]) {
    fs.rmSync(path.join(folder, name), {recursive: true});
  }
  return file;
}
