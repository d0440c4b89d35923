import {buildSync} from 'esbuild';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {APP_DIR} from './expo';

// The barcode reader's WebAssembly is left out: it is large, and no driver scans.
const KEPT = /\.(html|js|css|ttf|png|ico|wav|webmanifest)$/;

const sha256 = (content: string | Buffer) => createHash('sha256').update(content);

function digestsByAddress(dist: string): string {
  const names = fs.readdirSync(dist, {recursive: true, encoding: 'utf8'}).filter(name => KEPT.test(name));
  const entryOf = (name: string) => [
    encodeURI(`/app/${name.replaceAll(path.sep, '/')}`),
    `sha256-${sha256(fs.readFileSync(path.join(dist, name))).digest('base64')}`,
  ];
  return JSON.stringify(Object.fromEntries(names.sort().map(entryOf)));
}

/** Also writes the build's id into the page, by which an open app notices a newer one. */
export function buildServiceWorker(dist: string) {
  const buildId = sha256(digestsByAddress(dist)).digest('hex').slice(0, 16);
  const page = path.join(dist, 'index.html');
  fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace('%BUILD_ID%', buildId));
  buildSync({
    entryPoints: [path.join(APP_DIR, 'src/platform/serviceWorker.ts')],
    outfile: path.join(dist, 'service-worker.js'),
    bundle: true,
    format: 'iife',
    define: {APP_FILES: digestsByAddress(dist), BUILD_ID: JSON.stringify(buildId)},
  });
}
