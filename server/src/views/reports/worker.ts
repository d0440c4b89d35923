import {workerData} from 'node:worker_threads';
import {openStore} from '../../db/store';
import {answerJobs} from '../../threads/answerJobs';
import {runReport} from './reports';
import type {ReportThreadJob} from './thread';

const {db} = await openStore(workerData, {readOnly: true});

answerJobs(async (job: ReportThreadJob) =>
  'spreadsheet' in job ? (await import('./export/files')).spreadsheetFile(...job.spreadsheet) : runReport(db, job),
);
