import {workerData} from 'node:worker_threads';
import {openStore} from '../../db/store';
import {answerJobs} from '../../threads/answerJobs';
import {runReport} from './reports';
import type {ReportThreadJob} from './thread';

const {db} = await openStore(workerData, {readOnly: true});

answerJobs(async (job: ReportThreadJob) =>
  'stocktakeId' in job ? (await import('../stocktakes/wholeReads')).runStocktakeJob(db, job) : runReport(db, job),
);
