import {readHttpConfig} from '../config';
import {ReportThread} from '../modules/reports/thread';
import {startServer} from '../startServer';
import {withData} from './openData';

const stopSignal = () => new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));

export async function serve({demo}: {demo?: boolean} = {}): Promise<void> {
  const config = readHttpConfig();
  const storeConfig = demo ? await (await import('./demo')).openDemo() : undefined;
  await withData(async ({store}) => {
    const server = await startServer(store, config);
    const reportThread = new ReportThread(new URL('./reportWorker.js', import.meta.url), store.location);
    server.runtime.reportThread = reportThread;
    console.log(`Open ${server.url}/app/`);
    await stopSignal();
    await server.close();
    await reportThread.close();
  }, storeConfig);
}
