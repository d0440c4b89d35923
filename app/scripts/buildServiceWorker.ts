import {buildSync} from 'esbuild';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {APP_DIR} from './expo';

// The barcode reader's WebAssembly is left out: it is large, and no driver scans.
const KEPT = /\.(html|js|css|ttf|png|ico|wav)$/;

export function buildServiceWorker(dist: string) {
  const names = fs.readdirSync(dist, {recursive: true, encoding: 'utf8'}).filter(name => KEPT.test(name));
  const hash = createHash('sha256');
  for (const name of names) hash.update(name).update(fs.readFileSync(path.join(dist, name)));
  buildSync({
    entryPoints: [path.join(APP_DIR, 'src/platform/serviceWorker.ts')],
    outfile: path.join(dist, 'service-worker.js'),
    format: 'iife',
    define: {
      APP_FILES: JSON.stringify(names.map(name => encodeURI(`/app/${name.replaceAll(path.sep, '/')}`))),
      BUILD_ID: JSON.stringify(hash.digest('hex').slice(0, 16)),
    },
  });
}
