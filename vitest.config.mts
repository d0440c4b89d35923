import {defineConfig} from 'vitest/config';
import {findPostgres} from './server/test/harness/postgresCluster.ts';

// Each test has a server of its own, and loading the server's code anew for each file would take a quarter of the run.
const server = {include: ['server/test/**/*.test.ts'], isolate: false, testTimeout: 60_000, hookTimeout: 60_000};

const postgres = {
  ...server,
  name: 'postgres',
  include: [...server.include, 'simulation/storedQueue.test.ts'],
  env: {TEST_DATABASE: 'postgres'},
  globalSetup: 'server/test/harness/postgresSetup.ts',
};

// CI always tests both databases. Elsewhere PostgreSQL is tested where it is installed.
const testsPostgres = Boolean(process.env.CI ?? findPostgres());
if (!testsPostgres) console.warn('PostgreSQL is not installed, so the server is tested on SQLite only.');

export default defineConfig({
  test: {
    globalSetup: 'server/test/harness/buildSetup.ts',
    maxWorkers: '100%',
    projects: [
      {test: {name: 'domain', isolate: false, include: ['domain/**/*.test.ts']}},
      {test: {...server, name: 'sqlite'}},
      {test: {...server, name: 'simulation', include: ['simulation/*.test.ts']}},
      ...(testsPostgres ? [{test: postgres}] : []),
    ],
  },
});
