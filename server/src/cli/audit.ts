import {isPostgres} from '../db';
import {openStore, type Store} from '../db/store';
import {auditBooks} from '../modules/audits';
import {withData} from './openData';

/** Reads one snapshot, so that a running server is neither held up nor caught halfway through an order. */
async function auditSnapshot({location}: Store): Promise<string[]> {
  const {db} = await openStore(location, {readOnly: true});
  try {
    const snapshot = isPostgres(db) ? db.transaction().setIsolationLevel('repeatable read') : db.transaction();
    return await snapshot.execute(auditBooks);
  } finally {
    await db.destroy();
  }
}

export async function audit(): Promise<void> {
  const problems = await withData(({store}) => auditSnapshot(store));
  for (const problem of problems) console.log(problem);
  console.log(problems.length === 0 ? 'The books are consistent.' : `Problems found: ${problems.length}`);
  if (problems.length > 0) process.exitCode = 1;
}
