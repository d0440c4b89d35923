import {DomainError, type ErrorCode, type ErrorParams} from '@wdm/domain';
import {Worker} from 'node:worker_threads';
import type {StoreLocation} from '../../db/store';
import type {ReportJob, ReportName, ReportResult} from './reports';

export type ThreadRequest = {id: number; job: ReportJob};
export type ThreadAnswer = {id: number} & (
  {result: unknown} | {refusal: {code: ErrorCode; params: ErrorParams}} | {failure: string}
);

/**
 * SQLite calls block their thread, and so does building a workbook. Reports therefore get a thread and a connection
 * of their own. It starts with the first report, and again after a crash.
 */
export class ReportThread {
  readonly #script: URL;
  readonly #location: StoreLocation;
  readonly #waiting = new Map<number, (answer: ThreadAnswer) => void>();
  #worker: Worker | undefined;
  #lastId = 0;

  constructor(script: URL, location: StoreLocation) {
    this.#script = script;
    this.#location = location;
  }

  async run<Name extends ReportName>(job: ReportJob<Name>): Promise<ReportResult<Name>> {
    const id = ++this.#lastId;
    const answered = new Promise<ThreadAnswer>(resolve => this.#waiting.set(id, resolve));
    this.#worker ??= this.#start();
    this.#worker.postMessage({id, job});
    const answer = await answered;
    this.#waiting.delete(id);
    if ('refusal' in answer) throw new DomainError(answer.refusal.code, answer.refusal.params);
    if ('failure' in answer) throw new Error(`The report thread failed: ${answer.failure}`);
    return answer.result as ReportResult<Name>;
  }

  async close(): Promise<void> {
    await this.#worker?.terminate();
  }

  #start(): Worker {
    let failure = 'it was stopped';
    return new Worker(this.#script, {workerData: this.#location})
      .on('message', (answer: ThreadAnswer) => this.#waiting.get(answer.id)?.(answer))
      .on('error', error => (failure = String(error.stack)))
      .on('exit', () => {
        this.#worker = undefined;
        for (const [id, answer] of this.#waiting) answer({id, failure});
      });
  }
}
