import {checkStore} from '../upkeep/checkStore';
import {withData} from './openData';
import {printable} from './output';

export async function audit(): Promise<void> {
  const problems = await withData(({store}) => checkStore(store.location));
  for (const problem of problems) console.log(printable(problem));
  console.log(problems.length === 0 ? 'The books are consistent.' : `Problems found: ${problems.length}`);
  if (problems.length > 0) process.exitCode = 1;
}
