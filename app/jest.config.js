const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@dr.pogodin',
  'lottie',
  'gifted-charts',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['src', 'test'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {presets: ['babel-preset-expo'], caller: {name: 'metro', bundler: 'metro', platform}},
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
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
  testTimeout: 120_000,
};
