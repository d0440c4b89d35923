import {installAndBuild} from './project.mjs';

await installAndBuild({testTools: false});
process.argv.splice(2, 0, 'serve', '--first-manager');
await import('../server/bin/wdm.js');
