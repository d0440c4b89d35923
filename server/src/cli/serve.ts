import {readHttpConfig, readStoreConfig} from '../config';
import {PdfThread} from '../modules/documents';
import {startServer} from '../startServer';
import {JobThread} from '../threads/JobThread';
import {ReportThread} from '../views/reports/thread';
import {addFirstManager} from './firstManager';
import {withServedData} from './openData';
import {keepFinishingImports, keepMaintaining, keepPacking} from './upkeepSchedule';

// Whatever still hangs by then is left behind. Nothing is answered before it is on disk, so that loses nothing.
const EXIT_MS = 8000;
// Short, so that the memory which checked a large file is free before its rows are saved.
const SHEET_IDLE_MS = 300;

// `on` and not `once`: npm passes on the Ctrl-C that the terminal has already sent.
const stopSignal = () => new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

type Options = Partial<Record<'demo' | 'fullDay' | 'firstManager' | 'phone', boolean>>;

export async function serve({demo, fullDay, firstManager, phone}: Options = {}): Promise<void> {
  const trial = phone ? await import('./phoneTrial') : undefined;
  const config = trial ? await trial.phoneTrialConfig() : readHttpConfig();
  const storeConfig = demo ? await (await import('./demo')).openDemo(fullDay) : readStoreConfig();
  await withServedData(async ({store}) => {
    const server = await startServer(store, config);
    const reportThread = new ReportThread(new URL('./reportWorker.js', import.meta.url), store.location);
    const pdfThread = new PdfThread(new URL('./pdfWorker.js', import.meta.url));
    const sheetThread = new JobThread(new URL('./sheetWorker.js', import.meta.url), {
      workerData: store.location,
      idleMs: SHEET_IDLE_MS,
    });
    Object.assign(server.runtime, {reportThread, pdfThread, sheetThread});
    const stopping = new AbortController();
    if (!demo) void keepMaintaining(server, stopping.signal);
    const packing = keepPacking(server, stopping.signal);
    const finishing = keepFinishingImports(server, stopping.signal);
    if (firstManager) await addFirstManager(server.runtime);
    if (trial) console.log(trial.phoneInstructions(server.url));
    console.log(`Open ${server.url}/app/`);

    await stopSignal();
    setTimeout(() => process.exit(), EXIT_MS).unref();
    stopping.abort();
    await server.close();
    await packing;
    await finishing;
    await reportThread.close();
    await pdfThread.close();
    await sheetThread.close();
  }, storeConfig);
}
