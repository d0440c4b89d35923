import {exec} from 'node:child_process';
import {installedBrowser} from './browser.mjs';
import {build, install, ROOT, run} from './project.mjs';

/** Prints each command's output when it ends, so that two of these can run side by side. */
async function check(...commands) {
  for (const command of commands) {
    if (process.exitCode) return;
    console.log(`Running ${command}`);
    const started = Date.now();
    const [failure, ...output] = await new Promise(resolve =>
      exec(command, {cwd: ROOT, maxBuffer: Infinity}, (...result) => resolve(result)),
    );
    console.log(
      `${output.join('')}${failure ? 'FAILED' : 'Passed'} in ${Math.round((Date.now() - started) / 1000)} s: ${command}`,
    );
    if (failure) process.exitCode = 1;
  }
}

install();
build();
if (!installedBrowser) run('npx playwright install chromium');

// Each of these keeps only one core busy.
await Promise.all([
  check('npm run lint', 'npm run typecheck', 'npm test -w app'),
  check('npm run check:manifests -w app', 'npm run export:native -w app', 'npm run check:package'),
]);
await check('npx vitest run', 'npx playwright test');
