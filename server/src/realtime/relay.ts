import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {Pool} from 'pg';
import type {Server} from 'socket.io';
import type {Emission} from '../context';

const GATHER_MS = 20;
// About what fits in the 8,000 bytes of one NOTIFY. The adapter passes a larger message through a table.
const MAX_BATCH = 16;

export interface Relay {
  send(emission: Emission): void;
  flush(): void;
}

/** Exchanges events with the other servers on one PostgreSQL. Each message is a transaction, so events share one. */
export function relayBetweenServers(
  io: Server,
  pool: Pool,
  log: FastifyBaseLogger,
  deliver: (emission: Emission) => void,
): Relay {
  io.adapter(createAdapter(pool, {errorHandler: error => log.error(error, 'could not relay')}));
  io.on('emissions', (emissions: Emission[]) => emissions.forEach(deliver));

  const waiting: Emission[] = [];
  let timer: NodeJS.Timeout | undefined;
  function flush(): void {
    clearTimeout(timer);
    if (waiting.length > 0) io.serverSideEmit('emissions', waiting.splice(0));
  }
  return {
    send(emission) {
      waiting.push(emission);
      if (waiting.length === MAX_BATCH) flush();
      else if (waiting.length === 1) timer = setTimeout(flush, GATHER_MS);
    },
    flush,
  };
}
