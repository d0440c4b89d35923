import {installedBrowser} from './browser.mjs';
import {installAndBuild, run, step} from './project.mjs';

async function check(...commands) {
  for (const command of commands) {
    if (process.exitCode) return;
    console.log(`Running ${command}`);
    const {failed, output, seconds} = await run(command);
    console.log(`${output}${failed ? 'FAILED' : 'Passed'} in ${seconds} s: ${command}`);
    if (failed) process.exitCode = 1;
  }
}

await installAndBuild({testTools: true});
if (!installedBrowser) await step('Fetching Chromium', 'npx playwright install chromium');

// Each of these keeps only one core busy.
await Promise.all([
  check('npm run lint', 'npm run typecheck', 'npm test -w app'),
  check('npm run check:manifests -w app', 'npm run export:native -w app', 'npm run check:package'),
]);
await check('npx vitest run', 'npx playwright test');
