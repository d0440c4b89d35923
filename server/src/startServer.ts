import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {HttpConfig} from './config';
import {quietRuntime, type Runtime} from './context';
import type {Store} from './db/store';
import {createApp} from './http/createApp';
import {attachRealtime} from './realtime/realtime';

export interface RunningServer {
  url: string;
  runtime: Runtime;
  log: FastifyBaseLogger;
  /** Gives the requests under way a few seconds to finish. The store stays open. */
  close(): Promise<void>;
}

const GRACE_MS = 5000;

/** A phone that loses its signal halfway through an upload would keep the server waiting for minutes. */
async function closeSoon(app: FastifyInstance): Promise<void> {
  const timer = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close().finally(() => clearTimeout(timer));
}

export async function startServer(store: Store, config: HttpConfig, clock?: () => Date): Promise<RunningServer> {
  const runtime = quietRuntime(store, clock);
  const app = await createApp(runtime, config);
  runtime.publish = await attachRealtime(app, runtime);
  try {
    const url = await app.listen({host: config.host, port: config.port});
    return {url, runtime, log: app.log, close: () => closeSoon(app)};
  } catch (error) {
    await app.close();
    throw error;
  }
}
