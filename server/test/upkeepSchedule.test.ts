import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {keepMaintaining} from '../src/cli/upkeepSchedule';
import {onPostgres, startTestServer} from './harness';
import {WDM} from './harness/console';
import {emptyDesk} from './harness/desk';

const MINUTE_MS = 60_000;

test.skipIf(onPostgres)('a server backs up within every hour, through a failed run and a restart', async () => {
  const {dir, location} = await emptyDesk();
  const server = await startTestServer({location});
  onTestFinished(server.close);
  onTestFinished(() => void vi.unstubAllEnvs());
  const folder = path.join(dir, 'backups');
  const backups = () => (fs.existsSync(folder) ? fs.readdirSync(folder) : []);
  const runs = [];

  /** Lets the timer ring so many times, and gives the minutes for which it was set. */
  async function serveFor(rings, afterRun = () => {}) {
    const minutes = [];
    const wait = async ms => minutes.push(ms / MINUTE_MS) <= rings;
    const note = () => {
      runs.push({backups: backups().length, troubles: server.runtime.troubles.list().map(trouble => trouble.kind)});
      afterRun();
    };
    const running = {runtime: server.runtime, log: {info: note, error: note}};
    await keepMaintaining(running, new AbortController().signal, {program: WDM, wait});
    return minutes;
  }

  vi.stubEnv('WDM_DATA_DIR', path.join(dir, 'unmounted'));
  expect(await serveFor(2, () => vi.stubEnv('WDM_DATA_DIR', dir))).toEqual([1, 50, 50]);
  expect(runs).toEqual([
    {backups: 0, troubles: ['upkeep']},
    {backups: 1, troubles: []},
  ]);

  const madeAt = new Date(Date.now() - 20 * MINUTE_MS);
  fs.utimesSync(path.join(folder, backups()[0]), madeAt, madeAt);
  const [firstWait] = await serveFor(0);
  expect(firstWait).toBeLessThanOrEqual(30.001);
  expect(firstWait).toBeGreaterThanOrEqual(49.999 - (Date.now() - madeAt.getTime()) / MINUTE_MS);
});
