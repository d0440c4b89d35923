import type {StoreLocation} from '../../db/store';
import {JobThread} from '../../threads/JobThread';
import type {StocktakeJob} from '../stocktakes/wholeReads';
import type {ReportJob, ReportName, ReportResult} from './reports';

export type ReportThreadJob = ReportJob | StocktakeJob;

/** SQLite calls block their thread, and so does building a workbook, so reports get a thread and a connection. */
export class ReportThread extends JobThread<ReportThreadJob> {
  constructor(script: URL, location: StoreLocation) {
    super(script, {workerData: location});
  }

  run<Name extends ReportName>(job: ReportJob<Name>): Promise<ReportResult<Name>> {
    return this.ask(job) as Promise<ReportResult<Name>>;
  }
}
