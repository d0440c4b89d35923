import {workerData} from 'node:worker_threads';
import {openStore} from '../../db/store';
import {answerJobs} from '../../threads/answerJobs';
import {runReport, type ReportJob} from './reports';

const {db} = await openStore(workerData, {readOnly: true});

answerJobs((job: ReportJob) => runReport(db, job));
