import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {PoolClient} from 'pg';
import type {Server} from 'socket.io';
import type {Emission} from '../context';
import {createPlainPool} from '../db/postgres';

const GATHER_MS = 20;
// About what fits in the 8,000 bytes of one NOTIFY. The adapter passes a larger message through a table.
const MAX_BATCH = 16;

export interface Relay {
  send(emission: Emission): void;
  close(): Promise<void>;
}

/** The adapter has a pool of its own, because it cannot write the store's `bigint` ids as JSON. */
function adapterPool(url: string) {
  const pool = createPlainPool(url, {max: 4});
  // It also never gives back a listening connection that was lost.
  const lent = new Set<PoolClient>();
  pool.on('acquire', client => lent.add(client));
  pool.on('release', (_, client) => lent.delete(client));
  pool.on('connect', client => client.on('error', () => setImmediate(() => lent.has(client) && client.release(true))));
  return pool;
}

/** Exchanges events with the other servers on one PostgreSQL. Each message is a transaction, so events share one. */
export function relayBetweenServers(
  io: Server,
  url: string,
  log: FastifyBaseLogger,
  deliver: (emission: Emission) => void,
): Relay {
  const pool = adapterPool(url);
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
    async close() {
      flush();
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
