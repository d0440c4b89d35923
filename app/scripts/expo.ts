import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const APP_DIR = path.join(__dirname, '..');

// Babel makes much short-lived garbage, which is collected far less often with this much room.
const YOUNG_HEAP = '--max-semi-space-size=64';

/** Runs Expo's command line without its telemetry and online checks. */
export function runExpo(args: string[], env: Record<string, string> = {}) {
  execFileSync(process.execPath, [YOUNG_HEAP, require.resolve('expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
  });
}
