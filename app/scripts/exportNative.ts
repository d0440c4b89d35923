import {runExpo} from './expo';

// Hermes's compiler has no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

// Catches imports that only the web accepts, and syntax or patterns that Hermes cannot compile.
runExpo([
  'export',
  '--platform=ios',
  '--platform=android',
  '--output-dir=.expo/native',
  '--no-minify',
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);
