const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@dr.pogodin',
  'lottie',
];

// No worklet runs in these tests, and they are slow to compile.
const BABEL_PRESET = ['babel-preset-expo', {worklets: false, reanimated: false}];
// Metro handles `import()` in the app.
const BABEL_PLUGIN = '@babel/plugin-transform-dynamic-import';

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['src', 'test'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {presets: [BABEL_PRESET], plugins: [BABEL_PLUGIN], caller: {name: 'metro', bundler: 'metro', platform}},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`, '/node_modules/@react-native/babel-preset/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/phone/setUp.ts', './test/eachTest.ts'],
  // Like Metro, leaves out socket.io's transports for Node.
  moduleNameMapper: {'^(\\..+)\\.node\\.js$': '$1.js'},
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './test/startServer.js',
  // On two cores Jest would otherwise use one.
  maxWorkers: 2,
  testTimeout: 240_000,
};
