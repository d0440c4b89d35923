import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type {StoreLocation} from '../../src/db/store';
import {emptyLocation} from './testStore';

export const WDM = fileURLToPath(new URL('../../bin/wdm.js', import.meta.url));

/** An empty store that several processes can open, and the built console pointed at it. */
export async function createConsole(store?: StoreLocation) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-test-'));
  const location = store ?? (await emptyLocation(path.join(dir, 'wdm.sqlite')));
  const env = {...process.env, WDM_DATA_DIR: dir, WDM_DATABASE_URL: location.kind === 'postgres' ? location.url : ''};

  const wdm = (args: string[], options: {input?: string; env?: Record<string, string>} = {}) =>
    new Promise<{status: number | null; stdout: string; stderr: string}>(resolve => {
      const settings = {env: {...env, ...options.env}, maxBuffer: Infinity};
      const child = execFile(process.execPath, [WDM, ...args], settings, (_, stdout, stderr) =>
        resolve({status: child.exitCode, stdout, stderr}),
      );
      child.stdin?.end(options.input);
    });

  return {dir, location, env, wdm, remove: () => fs.rmSync(dir, {recursive: true, force: true})};
}
