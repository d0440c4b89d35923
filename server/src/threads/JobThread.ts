import {DomainError, type ErrorCode, type ErrorParams} from '@wdm/domain';
import {Worker} from 'node:worker_threads';

export type ThreadRequest<Job> = {id: number; job: Job};
export type ThreadAnswer = {id: number} & (
  {result: unknown} | {refusal: {code: ErrorCode; params: ErrorParams}} | {failure: string}
);

interface Running {
  worker: Worker;
  waiting: Map<number, (answer: ThreadAnswer) => void>;
}

interface ThreadOptions {
  workerData?: unknown;
  /** After this long without a job the thread ends, and gives back its memory. */
  idleMs?: number;
}

// Thrice what the largest import needs. Under its default limit, V8 lets three times as much garbage pile up.
const HEAP = {maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12};

/** Runs jobs on a thread whose script calls `answerJobs`. It starts with the first job, and again after it has ended. */
export class JobThread<Job> {
  #running: Running | undefined;
  #idleTimer: NodeJS.Timeout | undefined;
  #lastId = 0;

  constructor(
    private readonly script: URL,
    private readonly options: ThreadOptions,
  ) {}

  async ask(job: Job): Promise<unknown> {
    clearTimeout(this.#idleTimer);
    const id = ++this.#lastId;
    const {worker, waiting} = (this.#running ??= this.#start());
    worker.postMessage({id, job});
    const answer = await new Promise<ThreadAnswer>(resolve => waiting.set(id, resolve));
    waiting.delete(id);
    if (waiting.size === 0 && this.options.idleMs) {
      this.#idleTimer = setTimeout(() => this.close(), this.options.idleMs).unref();
    }
    if ('refusal' in answer) throw new DomainError(answer.refusal.code, answer.refusal.params);
    if ('failure' in answer) throw new Error(`A job's thread failed: ${answer.failure}`);
    return answer.result;
  }

  async close(): Promise<void> {
    const worker = this.#running?.worker;
    this.#running = undefined;
    await worker?.terminate();
  }

  #start(): Running {
    let failure = 'it was stopped';
    const waiting: Running['waiting'] = new Map();
    const worker = new Worker(this.script, {workerData: this.options.workerData, resourceLimits: HEAP})
      .on('message', (answer: ThreadAnswer) => waiting.get(answer.id)?.(answer))
      .on('error', error => (failure = String(error.stack)))
      .on('exit', () => {
        if (this.#running?.waiting === waiting) this.#running = undefined;
        for (const [id, answer] of waiting) answer({id, failure});
      });
    return {worker, waiting};
  }
}
