import type {AnyContext} from '../../context';
import type {JobName, JobResult, ListJob} from './jobs';

/** Reading or writing a large sheet takes seconds, for which no request should wait. */
export const offThread = async <Name extends JobName>(ctx: AnyContext, job: ListJob<Name>) =>
  (ctx.sheetThread?.ask({...job, now: ctx.now}) ?? (await import('./jobs')).runJob(ctx, job)) as Promise<
    JobResult<Name>
  >;
