import {build} from 'esbuild';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import manifest from '../../package.json';

const root = fileURLToPath(new URL('..', import.meta.url));

fs.rmSync(`${root}dist`, {recursive: true, force: true});
await build({
  absWorkingDir: root,
  entryPoints: {
    wdm: 'src/cli/wdm.ts',
    reportWorker: 'src/views/reports/worker.ts',
    pdfWorker: 'src/modules/documents/pdf/worker.ts',
    sheetWorker: 'src/workflows/import/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  // The engine keeps the source in memory, at two bytes a character if one comment is not ASCII. Names stay readable.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies are native code, or read their own files. Bundling the rest speeds up the start.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: "import {createRequire as bundleRequire} from 'node:module'; const require = bundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
