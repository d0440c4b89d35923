import {DomainError} from '@wdm/domain';
import {parentPort, workerData} from 'node:worker_threads';
import {openStore} from '../../db/store';
import {runReport} from './reports';
import type {ThreadAnswer, ThreadRequest} from './thread';

const {db} = await openStore(workerData, {readOnly: true});

async function answer({id, job}: ThreadRequest): Promise<ThreadAnswer> {
  try {
    return {id, result: await runReport(db, job)};
  } catch (error) {
    // An error loses its class on the way to another thread.
    if (error instanceof DomainError) return {id, refusal: {code: error.code, params: error.params}};
    return {id, failure: String((error as Error).stack)};
  }
}

parentPort?.on('message', async request => parentPort?.postMessage(await answer(request)));
