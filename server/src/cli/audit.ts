import {readSnapshot} from '../db/store';
import {auditBooks} from '../views/audit/auditBooks';
import {withExistingData} from './openData';

export async function audit(): Promise<void> {
  const problems = await withExistingData(({store}) => readSnapshot(store.location, auditBooks));
  for (const problem of problems) console.log(problem);
  console.log(problems.length === 0 ? 'The books are consistent.' : `Problems found: ${problems.length}`);
  if (problems.length > 0) process.exitCode = 1;
}
