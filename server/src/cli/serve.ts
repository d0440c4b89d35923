import {readHttpConfig} from '../config';
import {startServer} from '../startServer';
import {withData} from './openData';

const stopSignal = () => new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));

export async function serve(): Promise<void> {
  const config = readHttpConfig();
  await withData(async ({store}) => {
    const server = await startServer(store, config);
    console.log(`Open ${server.url}/app/`);
    await stopSignal();
    await server.close();
  });
}
