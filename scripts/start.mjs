import {build, install} from './project.mjs';

install();
build();
process.argv.splice(2, 0, 'serve', '--first-manager');
await import('../server/bin/wdm.js');
