import {fixupConfigRules} from '@eslint/compat';
import javascript from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import {noCircleRule} from './scripts/noCircleRule.mjs';

const forbid = (message, ...group) => ({group, message});
const imports = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const noServer = forbid('Only the server imports the server.', '@wdm/server', '**/server/src/**');
const noApp = forbid('Only the app imports the app.', '@wdm/app', '**/app/src/**');
const domainByName = forbid('Import @wdm/domain.', '**/domain/src/**');
const noServerWords = forbid('It would put every language into the bundle.', '@wdm/domain/serverWords');
const throughIndex = regex => ({regex, message: 'Import a module through its index.'});
const moduleByIndex = throughIndex('/modules/[^/]+/');
const noneAbove = (...layers) =>
  forbid('Imports point down: doors, workflows, views, modules.', ...layers.map(layer => `../**/${layer}/**`));
const noCircle = root => ({
  files: [`${root}/**/*.{ts,tsx}`],
  plugins: {wdm: {rules: {'no-circle': noCircleRule}}},
  rules: {'wdm/no-circle': ['error', `${import.meta.dirname}/${root}`]},
});
const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'app/android',
    'app/ios',
    'data',
    'data-demo',
    'test-results',
    'playwright-report',
  ]),
  {files: ['**/*.{js,mjs}'], extends: [javascript.configs.recommended], languageOptions: {globals: globals.node}},
  {files: ['app/test/*.js'], languageOptions: {globals: globals.jest}},
  {files: ['**/*.{ts,mts}'], ignores: ['app/**'], extends: [typescript.configs.recommended]},
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [fixupConfigRules(reactNative)],
    rules: {
      curly: 'off',
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: ['app/**/*.mts'],
    rules: {'@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}]},
  },
  // The stand-ins for a phone run React Native's own network classes, which it does not export.
  {files: ['app/test/phone/**'], rules: {'@react-native/no-deep-imports': 'off'}},

  // Imports point one way: app → domain ← server.
  {
    files: ['domain/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...imports(noServer, noApp, forbid('The domain does no I/O.', 'node:*', 'react', 'react-native')),
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
        ].map(selector => ({selector, message: 'The domain has no clock: take the time as an argument.'})),
      ],
    },
  },
  {files: ['server/src/**/*.ts'], rules: imports(noApp, domainByName, moduleByIndex)},
  {
    files: ['server/src/workflows/**/*.ts'],
    rules: imports(noApp, domainByName, moduleByIndex, noneAbove('http', 'cli')),
  },
  {
    files: ['server/src/views/**/*.ts'],
    rules: imports(noApp, domainByName, moduleByIndex, noneAbove('http', 'cli', 'workflows')),
  },
  ...[1, 2].map(depth => ({
    files: [`server/src/modules/${'*/'.repeat(depth)}*.ts`],
    rules: imports(
      noApp,
      domainByName,
      throughIndex(`^(\\.\\./){${depth}}\\w+/`),
      noneAbove('http', 'cli', 'workflows', 'views'),
    ),
  })),
  noCircle('server/src/modules'),
  noCircle('app/src/features'),
  {files: ['app/src/**/*.{ts,tsx}'], rules: imports(noServer, noServerWords, domainByName)},
  {
    files: ['app/src/{components,i18n,platform,services,store,theme,utils}/**/*.{ts,tsx}'],
    rules: imports(noServer, noServerWords, domainByName, forbid('Shared parts know no feature.', '**/features/**')),
  },
  {
    files: ['app/src/{components,features,navigation}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\(.*)$/i]', message: 'Colours come from the theme.'},
      ],
    },
  },
);
