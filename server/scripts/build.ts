import {build} from 'esbuild';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

fs.rmSync(`${root}dist`, {recursive: true, force: true});
await build({
  absWorkingDir: root,
  entryPoints: {wdm: 'src/cli/wdm.ts', reportWorker: 'src/modules/reports/worker.ts'},
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Native code, and libraries that read their own files or are seldom loaded. Bundling the rest speeds up the start.
  external: [
    'better-sqlite3',
    '@node-rs/argon2',
    'pg-native',
    'pdfkit',
    'bwip-js',
    'read-excel-file',
    'write-excel-file',
  ],
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: "import {createRequire as bundleRequire} from 'node:module'; const require = bundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
