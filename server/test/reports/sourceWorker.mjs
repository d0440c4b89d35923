// A thread gets no TypeScript loader from the test runner.
import {tsImport} from 'tsx/esm/api';

await tsImport('../../src/modules/reports/worker.ts', import.meta.url);
