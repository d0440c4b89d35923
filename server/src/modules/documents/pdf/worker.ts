import {answerJobs} from '../../../threads/answerJobs';
import {runPdfJob} from './jobs';

answerJobs(runPdfJob);
