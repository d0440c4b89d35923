import type {StoreLocation} from '../../db/store';
import {JobThread} from '../../threads/JobThread';
import type {ReadJob} from '../longReads';
import type {ReportJob, ReportName, ReportResult} from './reports';

export type ReportThreadJob = ReportJob | ReadJob;

/** SQLite calls block their thread, and so does building a workbook, so reports get a thread and a connection. */
export class ReportThread extends JobThread<ReportThreadJob> {
  constructor(script: URL, location: StoreLocation) {
    super(script, {workerData: location});
  }

  run<Name extends ReportName>(job: ReportJob<Name>): Promise<ReportResult<Name>> {
    return this.ask(job) as Promise<ReportResult<Name>>;
  }
}
