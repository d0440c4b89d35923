import {build, markInstalled} from './project.mjs';

if (['ci', 'install'].includes(process.env.npm_command)) markInstalled();
await build();
