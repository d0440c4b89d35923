import {execFile} from 'node:child_process';
import {setTimeout as pause} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {timeSinceBackup} from '../backup/backupFolder';
import {readStoreConfig} from '../config';
import {packAnswers} from '../idempotency/packs';
import type {RunningServer} from '../startServer';
import {finishIdleImports} from '../workflows/batches';

const FIRST_MS = 60_000;
// Short of an hour, so that the next backup is whole before the last one is an hour old.
const EVERY_MS = 50 * 60_000;
const PACK_EVERY_MS = 5000;
const IMPORTS_EVERY_MS = 5000;

const waited = (ms: number, signal: AbortSignal): Promise<boolean> => pause(ms, true, {signal}).catch(() => false);

/** A process of its own, so that a backup never holds up a request. Whenever it got to the end, it prints a report. */
const runMaintain = (program: string, signal: AbortSignal) =>
  new Promise<string>((resolve, reject) => {
    execFile(process.execPath, [program, 'maintain'], {signal, timeout: EVERY_MS}, (error, report, complaint) =>
      report ? resolve(report) : reject(complaint ? new Error(complaint.trim()) : error),
    );
  });

/** Runs `wdm maintain` until `signal` aborts. */
export async function keepMaintaining(
  {log, runtime}: RunningServer,
  signal: AbortSignal,
  {program = fileURLToPath(new URL('./wdm.js', import.meta.url)), wait = waited} = {},
): Promise<void> {
  const firstWait = Math.max(FIRST_MS, EVERY_MS - timeSinceBackup(readStoreConfig()));
  for (let due = wait(firstWait, signal); await due;) {
    due = wait(EVERY_MS, signal);
    try {
      const report: {problems: string[]} = JSON.parse(await runMaintain(program, signal));
      runtime.troubles.clear('upkeep');
      log[report.problems.length > 0 ? 'error' : 'info'](report, 'maintenance done');
    } catch (error) {
      if (signal.aborted) return;
      runtime.troubles.raise('upkeep', error, runtime.clock());
      log.error(error, 'maintenance failed');
    }
  }
}

/** A busy hour would leave the file large for good, so answers are packed as soon as they fill a pack. */
export async function keepPacking({log, runtime}: RunningServer, signal: AbortSignal): Promise<void> {
  while (await waited(PACK_EVERY_MS, signal)) {
    await packAnswers(runtime.store, {signal}).catch(error => log.error(error, 'could not pack answers'));
  }
}

/** An import or stocktake that was accepted is saved whole, also if the command or the server that began it has ended. */
export async function keepFinishingImports({log, runtime}: RunningServer, signal: AbortSignal): Promise<void> {
  while (await waited(IMPORTS_EVERY_MS, signal)) {
    await finishIdleImports(runtime).catch(error => log.error(error, 'could not finish an import'));
  }
}
