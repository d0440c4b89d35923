import {DomainError} from '@wdm/domain';
import {parentPort} from 'node:worker_threads';
import type {ThreadAnswer, ThreadRequest} from './JobThread';

/** The other end of a `JobThread`. */
export function answerJobs<Job>(run: (job: Job) => Promise<unknown>): void {
  async function answer({id, job}: ThreadRequest<Job>): Promise<ThreadAnswer> {
    try {
      return {id, result: await run(job)};
    } catch (error) {
      // An error loses its class on the way to another thread.
      if (error instanceof DomainError) return {id, refusal: {code: error.code, params: error.params}};
      return {id, failure: String((error as Error).stack)};
    }
  }
  parentPort?.on('message', async request => parentPort?.postMessage(await answer(request)));
}
