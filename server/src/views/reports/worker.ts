import {workerData} from 'node:worker_threads';
import {quietRuntime, runRead} from '../../context';
import {openStore} from '../../db/store';
import {answerJobs} from '../../threads/answerJobs';
import {runReport} from './reports';
import type {ReportThreadJob} from './thread';

// A report keeps its connection to the end, so other reads have their own.
const [forReports, forReads] = [
  await openStore(workerData, {readOnly: true}),
  await openStore(workerData, {readOnly: true}),
];

answerJobs(async (job: ReportThreadJob) => {
  if (!('read' in job)) return runReport(forReports.db, job);
  const {runLongRead} = await import('../longReads');
  return runRead(quietRuntime(forReads), job.caller, ctx => runLongRead(ctx, job));
});
