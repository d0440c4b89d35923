import {workerData} from 'node:worker_threads';
import {quietRuntime, runRead} from '../../context';
import {withStore} from '../../db/store';
import {answerJobs} from '../../threads/answerJobs';
import {runJob, type ListJob} from './jobs';

// One at a time, so that several large files take no more memory than one.
let last: Promise<unknown> = Promise.resolve();

answerJobs(({now, ...job}: ListJob & {now: Date}) => {
  const run = () =>
    withStore(workerData, {readOnly: true}, store =>
      runRead(quietRuntime(store), {user: null, now}, ctx => runJob(ctx, job)),
    );
  last = last.then(run, run);
  return last;
});
