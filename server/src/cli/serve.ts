import {readHttpConfig} from '../config';
import {ReportThread} from '../modules/reports/thread';
import {startServer} from '../startServer';
import {withData} from './openData';

const stopSignal = () => new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));

export async function serve(): Promise<void> {
  const config = readHttpConfig();
  await withData(async ({store}) => {
    const server = await startServer(store, config);
    const reportThread = new ReportThread(new URL('./reportWorker.js', import.meta.url), store.location);
    server.runtime.reportThread = reportThread;
    console.log(`Open ${server.url}/app/`);
    await stopSignal();
    await server.close();
    await reportThread.close();
  });
}
