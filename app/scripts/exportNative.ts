import {runExpo} from './expo';

// Catches imports that only the web accepts. The bytecode compiler has no build for Linux on Arm.
runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  '.expo/native',
]);
