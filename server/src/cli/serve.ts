import {readHttpConfig} from '../config';
import {startServer} from '../startServer';
import {ReportThread} from '../views/reports/thread';
import {addFirstManager} from './firstManager';
import {withData} from './openData';
import {keepMaintaining} from './upkeepSchedule';

// `on` and not `once`: npm passes on the Ctrl-C that the terminal has already sent.
const stopSignal = () => new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

export async function serve({demo, firstManager}: {demo?: boolean; firstManager?: boolean} = {}): Promise<void> {
  const config = readHttpConfig();
  const storeConfig = demo ? await (await import('./demo')).openDemo() : undefined;
  await withData(async ({store}) => {
    const server = await startServer(store, config);
    const reportThread = new ReportThread(new URL('./reportWorker.js', import.meta.url), store.location);
    server.runtime.reportThread = reportThread;
    const stopping = new AbortController();
    if (!demo) void keepMaintaining(server.log, stopping.signal);
    if (firstManager) await addFirstManager(server.runtime);
    console.log(`Open ${server.url}/app/`);

    await stopSignal();
    stopping.abort();
    await server.close();
    await reportThread.close();
  }, storeConfig);
}
