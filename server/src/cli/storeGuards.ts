import fs from 'node:fs';
import path from 'node:path';
import {newestBackup} from '../backup/backupFolder';
import {backupTime} from '../backup/backupTime';
import {embeddedFile, type StoreConfig} from '../config';
import {appliedMigrations} from '../db/migrate';
import type {Store, StoreLocation} from '../db/store';
import {Refusal} from '../refusal';

/** Without the password that a URL may hold. */
export function nameOfStore(location: StoreLocation): string {
  if (location.kind === 'sqlite') return location.file;
  const {protocol, host, pathname} = new URL(location.url);
  return `${protocol}//${host}${pathname}`;
}

const moveNote = (dataDir: string) => path.join(dataDir, 'moved-to-postgres');

/** Whether an embedded database that could still be taken for the live one lies beside a PostgreSQL store. */
export const leavesEmbeddedBehind = ({dataDir, location}: StoreConfig): boolean =>
  location.kind === 'postgres' && fs.existsSync(embeddedFile(dataDir)) && !fs.existsSync(moveNote(dataDir));

export const retireEmbedded = ({dataDir, location}: StoreConfig): void =>
  fs.writeFileSync(moveNote(dataDir), `${nameOfStore(location)}\n`);

function refuseNewStore(config: StoreConfig, mayCreate: boolean): void {
  const missing = `There is no data in ${nameOfStore(config.location)}`;
  const backup = newestBackup(config);
  if (backup) {
    throw new Refusal(
      `${missing}, but there are backups. Restore the newest:\n  wdm restore ${backup}\n` +
        `To start a new business instead, move ${config.backupDir} away.`,
    );
  }
  if (leavesEmbeddedBehind(config)) {
    throw new Refusal(`${missing}, but there is in ${config.dataDir}. Move it with "wdm backup" and "wdm restore".`);
  }
  if (!mayCreate) {
    throw new Refusal(`${missing}. Use the server's WDM_DATA_DIR and WDM_DATABASE_URL, or start with "wdm serve".`);
  }
}

export function refuseMoved({dataDir, location}: StoreConfig): void {
  const note = moveNote(dataDir);
  if (location.kind !== 'sqlite' || !fs.existsSync(note)) return;
  throw new Refusal(
    `The data in ${location.file} has moved to ${fs.readFileSync(note, 'utf8').trim()}. Set WDM_DATABASE_URL.\n` +
      `To use the embedded database after all, delete ${note}.`,
  );
}

/** Opening a SQLite file creates it, and opening an empty one drops its journal, so this comes first. */
export function guardFile(config: StoreConfig, mayCreate: boolean): void {
  const {location} = config;
  if (location.kind !== 'sqlite') return;
  refuseMoved(config);
  const size = fs.statSync(location.file, {throwIfNoEntry: false})?.size;
  if (size === 0 && !newestBackup(config)) {
    throw new Refusal(
      `${location.file} is empty, and there is no backup in ${config.backupDir}. ` +
        'Restore one from elsewhere, or delete the file to start a new business.',
    );
  }
  if (!size) refuseNewStore(config, mayCreate);
}

export async function guardContent(config: StoreConfig, {db, location}: Store, mayCreate: boolean): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.length === 0) refuseNewStore(config, mayCreate);
  if (location.kind === 'sqlite' && applied.includes('0011_upkeep') && (await backupTime(db))) {
    throw new Refusal(
      `${location.file} is a copy of a backup, and would issue numbers twice. Move it away and give it to "wdm restore".`,
    );
  }
}
