import {installedBrowser} from './browser.mjs';
import {build, install, run} from './project.mjs';

install();
build();
if (!installedBrowser) run('npx playwright install chromium');

for (const command of [
  'npm run lint',
  'npm run typecheck',
  'npx vitest run',
  'npm test --workspace app',
  'npm run check:manifests --workspace app',
  'npm run export:native --workspace app',
  'npx playwright test',
  'npm run check:package',
]) {
  const started = Date.now();
  run(command);
  console.log(`${command}: ${Math.round((Date.now() - started) / 1000)} s`);
}
