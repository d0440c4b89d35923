import type BetterSqlite from 'better-sqlite3';
import {createRequire} from 'node:module';

// Version 13 ships its binaries, so it needs no install script, which npm 12 would block. It needs Node-API 10, and
// crashes a Node without it, so version 12 is installed beside it. Both are optional: npm skips the one that cannot run.
const library = Number(process.versions.napi) >= 10 ? 'better-sqlite3' : 'better-sqlite3-node20';

export const Database: typeof BetterSqlite = createRequire(import.meta.url)(library);
