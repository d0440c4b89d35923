import type {FastifyBaseLogger} from 'fastify';
import type {HttpConfig} from './config';
import {quietRuntime, type Runtime} from './context';
import type {Store} from './db/store';
import {createApp} from './http/createApp';
import {attachRealtime} from './realtime/realtime';

export interface RunningServer {
  url: string;
  runtime: Runtime;
  log: FastifyBaseLogger;
  /** Finishes the requests under way. The store stays open. */
  close(): Promise<void>;
}

export async function startServer(store: Store, config: HttpConfig, clock?: () => Date): Promise<RunningServer> {
  const runtime = quietRuntime(store, clock);
  const app = await createApp(runtime, config);
  runtime.publish = await attachRealtime(app, runtime);
  try {
    const url = await app.listen({host: config.host, port: config.port});
    return {url, runtime, log: app.log, close: () => app.close()};
  } catch (error) {
    await app.close();
    throw error;
  }
}
