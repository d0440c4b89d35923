import {CompiledQuery} from 'kysely';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {isDeadlock, type Db} from './dialect';
import {inPipeline} from './pipeline';
import type {Store} from './store';

type Work<Result> = (transaction: Db) => Promise<Result>;

interface Job {
  /** Gives the function that reports the result, to be called once that is on disk. */
  run: Work<() => void>;
  reject(error: unknown): void;
}

const MAX_ATTEMPTS = 5;
const MAX_GROUP = 32;

const SAVE = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release job');
const UNDO = CompiledQuery.raw('rollback to job');

const queues = new WeakMap<Db, Job[]>();

async function runInSavepoint(transaction: Db, job: Job): Promise<() => void> {
  await transaction.executeQuery(SAVE);
  const report = await job.run(transaction).catch(async (error: unknown) => {
    // Where SQLite has dropped the whole transaction, as on a full disk, the whole group fails for that cause.
    await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
    return () => job.reject(error);
  });
  await transaction.executeQuery(RELEASE);
  return report;
}

async function commitGroup(db: Db, group: Job[]): Promise<void> {
  const reports: (() => void)[] = [];
  try {
    await db.transaction().execute(async transaction => {
      for (const job of group) reports.push(await runInSavepoint(transaction, job));
    });
    for (const report of reports) report();
  } catch (error) {
    for (const job of group) job.reject(error);
  }
}

/** Waits only for requests that have already arrived: it ends with the first turn that brings no write. */
async function gathered(group: Job[]): Promise<void> {
  for (let before = 0; before < group.length; await nextTurn()) before = group.length;
}

/** SQLite has one writer, so writes that arrive together share one flush. None is answered before that flush. */
function enqueue(db: Db, job: Job): void {
  const waiting = queues.get(db);
  if (waiting && waiting.length < MAX_GROUP) return void waiting.push(job);
  const group = [job];
  queues.set(db, group);
  void gathered(group).then(() => {
    if (queues.get(db) === group) queues.delete(db);
    return commitGroup(db, group);
  });
}

/** Runs `work` all or nothing, and again after a deadlock. */
export async function transact<Result>({db, pool}: Store, work: Work<Result>): Promise<Result> {
  if (!pool) {
    return new Promise((resolve, reject) => {
      enqueue(db, {run: transaction => work(transaction).then(result => () => resolve(result)), reject});
    });
  }
  for (let attempt = 1; ; attempt++) {
    try {
      return await inPipeline(pool, work);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
