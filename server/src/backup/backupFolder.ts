import type {Day} from '@wdm/domain';
import fs from 'node:fs';
import path from 'node:path';
import type {StoreConfig} from '../config';
import {Refusal} from '../refusal';
import {backUp} from './backUp';
import {freeBytes, inMegabytes, MEGABYTE} from './diskSpace';

const KEPT = {hourly: 6, daily: 14, before: 3};
type Series = keyof typeof KEPT;

/** A backup must not take the last room from the store beside it. */
const SPARE_BYTES = 64 * MEGABYTE;
const ABANDONED_MS = 3_600_000;

const modified = (file: string) => fs.statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** A file from a time that has not come was made by a wrong clock, and would otherwise stay the newest for good. */
function filesByAge(folder: string, pattern: RegExp): string[] {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  const files = names.filter(name => pattern.test(name)).map(name => path.join(folder, name));
  const soon = Date.now() + 60_000;
  const madeAt = (file: string) => (modified(file) > soon ? 0 : modified(file));
  return files.sort().sort((a, b) => madeAt(a) - madeAt(b));
}

export const newestBackup = ({backupDir}: StoreConfig): string | undefined => filesByAge(backupDir, /\.sqlite$/).at(-1);

/** A folder that cannot be read counts as empty, so that a backup is tried and its failure shown. */
export function timeSinceBackup(config: StoreConfig): number {
  try {
    const file = newestBackup(config);
    return file ? Math.abs(Date.now() - modified(file)) : Infinity;
  } catch {
    return Infinity;
  }
}

async function addToSeries({backupDir, location}: StoreConfig, series: Series, label: string): Promise<string> {
  for (const partial of filesByAge(backupDir, /\.sqlite\.partial-/)) {
    if (Math.abs(Date.now() - modified(partial)) > ABANDONED_MS) fs.rmSync(partial, {recursive: true, force: true});
  }
  fs.mkdirSync(backupDir, {recursive: true});
  const needed = location.kind === 'sqlite' ? fs.statSync(location.file).size + SPARE_BYTES : 0;
  if (freeBytes(backupDir) < needed) {
    throw new Refusal(`A backup needs ${inMegabytes(needed)} free in ${backupDir}. Make room, or set WDM_BACKUP_DIR.`);
  }

  const file = path.join(backupDir, `${series}-${label}.sqlite`);
  await backUp(location, file);
  const older = filesByAge(backupDir, new RegExp(`^${series}-\\d{4}[-_][\\w-]+\\.sqlite$`)).filter(
    each => each !== file,
  );
  for (const spare of older.slice(0, 1 - KEPT[series])) fs.rmSync(spare, {force: true});
  return file;
}

export async function backUpBeforeUpgrade(config: StoreConfig, migration: string): Promise<void> {
  await addToSeries(config, 'before', `${migration}-${Date.now()}`);
}

/** The first backup of a day is kept for weeks, and the others for hours. Gives the new file. */
export function makeRoutineBackup(config: StoreConfig, today: Day, now: Date): Promise<string> {
  return fs.existsSync(path.join(config.backupDir, `daily-${today}.sqlite`))
    ? addToSeries(config, 'hourly', now.toISOString().replace(/[:.]/g, '-'))
    : addToSeries(config, 'daily', today);
}
