import {onTestFinished} from 'vitest';
import type {StoreLocation} from '../../src/db/store';
import {createConsole} from './console';
import {serverProcess} from './serverProcess';

/** A console on a store that does not exist yet, removed after the test. */
export async function emptyDesk(location?: StoreLocation) {
  const desk = await createConsole(location);
  onTestFinished(desk.remove);
  return desk;
}

/** The built server, stopped after the test. */
export async function serve({env}: {env: NodeJS.ProcessEnv}) {
  const server = await serverProcess(env);
  onTestFinished(async () => void (await server.stop()));
  return server;
}
