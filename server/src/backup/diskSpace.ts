import fs from 'node:fs';
import type {StoreConfig} from '../config';

export const MEGABYTE = 1_000_000;
const LOW_BYTES = 1000 * MEGABYTE;

export const inMegabytes = (bytes: number): string => `${Math.round(bytes / MEGABYTE).toLocaleString('en')} MB`;

export function freeBytes(folder: string): number {
  const {bavail, bsize} = fs.statfsSync(folder);
  return bavail * bsize;
}

/** Nearly full means under a gigabyte, or no room for two more backups. PostgreSQL's disk cannot be seen from here. */
export function nearlyFullDisks({dataDir, backupDir, location}: StoreConfig): string[] {
  if (location.kind !== 'sqlite') return [];
  const enough = Math.max(LOW_BYTES, 2 * fs.statSync(location.file).size);
  return [dataDir, backupDir]
    .filter(folder => fs.existsSync(folder) && freeBytes(folder) < enough)
    .map(folder => `${inMegabytes(freeBytes(folder))} free in ${folder}`);
}
