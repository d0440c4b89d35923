import {makeRoutineBackup} from '../backup/backupFolder';
import {nearlyFullDisks} from '../backup/diskSpace';
import type {StoreConfig} from '../config';
import {runRead, type Runtime} from '../context';
import type {Tables} from '../db';
import {packAnswers} from '../idempotency/packs';
import {checkStore} from './checkStore';
import {describeFault} from './LiveTroubles';
import {prune} from './prune';

type Result = Tables['upkeep_results'];

const PROBLEMS_KEPT = 5;

function summary(problems: string[]): string {
  const more = problems.length - PROBLEMS_KEPT;
  return [...problems.slice(0, PROBLEMS_KEPT), ...(more > 0 ? [`and ${more} more`] : [])].join('\n');
}

/** No job's failure stops the next. Each result is stored, and managers see those that are bad. */
export const maintainStore = (runtime: Runtime, config: StoreConfig) =>
  runRead(runtime, {user: null}, async ({db, now, today}) => {
    const earlier = new Map((await db.selectFrom('upkeep_results').selectAll().execute()).map(row => [row.job, row]));
    const results: Result[] = [];
    async function run(job: Result['job'], findProblems: () => Promise<string[]>): Promise<void> {
      const problem = summary(await findProblems().catch(error => [describeFault(error)])) || null;
      const failingSince = problem && (earlier.get(job)?.failingSince ?? now.toISOString());
      results.push({job, day: today, failingSince, problem});
    }

    let backup: string | null = null;
    await run('backup', async () => {
      if (config.location.kind === 'sqlite') backup = await makeRoutineBackup(config, today, now);
      return [];
    });
    await run('disk', async () => nearlyFullDisks(config));
    const isNewDay = earlier.get('check')?.day !== today;
    if (isNewDay || earlier.get('check')?.problem) await run('check', () => checkStore(config.location));

    for (const result of results) {
      await db
        .insertInto('upkeep_results')
        .values(result)
        .onConflict(conflict => conflict.column('job').doUpdateSet(result))
        .execute();
    }
    await packAnswers(runtime.store, {all: isNewDay});
    return {backup, pruned: await prune(db, now), problems: results.flatMap(result => result.problem ?? [])};
  });
