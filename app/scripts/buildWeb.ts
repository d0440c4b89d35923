import fs from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {buildServiceWorker} from './buildServiceWorker';
import {APP_DIR, runExpo} from './expo';

const DIST = path.join(APP_DIR, 'dist');
const COMPRESSIBLE = /\.(js|css|ttf|wasm)$/;

runExpo(['export', '--platform', 'web', '--output-dir', DIST], {WDM_WEB_BASE: '/app'});
buildServiceWorker(DIST);

// The server sends these in place of the originals, so it never compresses at run time.
for (const name of fs.readdirSync(DIST, {recursive: true, encoding: 'utf8'})) {
  const file = path.join(DIST, name);
  if (COMPRESSIBLE.test(name)) fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), {level: 9}));
}
