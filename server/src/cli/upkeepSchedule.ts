import type {FastifyBaseLogger} from 'fastify';
import {execFile} from 'node:child_process';
import {setTimeout as pause} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const FIRST_MS = 60_000;
const EVERY_MS = 3_600_000;

/** Runs `wdm maintain` until `signal` aborts. It is a process of its own, so that a backup never holds up a request. */
export async function keepMaintaining(log: FastifyBaseLogger, signal: AbortSignal): Promise<void> {
  const program = fileURLToPath(new URL('./wdm.js', import.meta.url));
  for (let wait = FIRST_MS; !signal.aborted; wait = EVERY_MS) {
    try {
      await pause(wait, undefined, {signal});
      const {stdout} = await promisify(execFile)(process.execPath, [program, 'maintain'], {signal});
      log.info(JSON.parse(stdout), 'maintenance done');
    } catch (error) {
      if (!signal.aborted) log.error(error, 'maintenance failed');
    }
  }
}
