import {dayIn, ORDER_STATUSES, toGtin} from '@wdm/domain';
import {expect, onTestFinished, test} from 'vitest';
import {readHttpConfig} from '../src/config';
import {migrate} from '../src/db/migrate';
import {openStore} from '../src/db/store';
import {prepareDemo} from '../src/demo/prepareDemo';
import {startServer} from '../src/startServer';
import {auditBooks} from '../src/views/audit/auditBooks';
import {createApi} from './harness/client';
import {emptyLocation} from './harness/testStore';

async function startEmptyServer() {
  const store = await openStore(await emptyLocation());
  await migrate(store.db);
  const {url, runtime, close} = await startServer(store, readHttpConfig({WDM_PORT: '0', WDM_LOG_LEVEL: 'error'}));
  onTestFinished(async () => {
    await close();
    await store.db.destroy();
  });
  const signIn = ({username, password}) => createApi(url, null).login({body: {identifier: username, password}});
  return {store, url, runtime, signIn};
}

// The demo always runs on SQLite.
test.skipIf(process.env.TEST_DATABASE === 'postgres')(
  'the demo has sound books, work waiting at every step, and new passwords at each start',
  {timeout: 180_000},
  async () => {
    const {store, url, runtime, signIn} = await startEmptyServer();

    const [firstManager] = await prepareDemo(runtime);
    const sessions = await Promise.all((await prepareDemo(runtime)).map(signIn));
    await expect(signIn(firstManager)).rejects.toMatchObject({code: 'wrong_credentials'});
    expect(sessions.map(({user}) => user.role)).toEqual(['manager', 'driver', 'driver', 'customer', 'supplier']);
    expect(await auditBooks(store.db)).toEqual([]);

    const manager = createApi(url, sessions[0].accessToken);
    const {items: products} = await manager.listProducts({query: {limit: 200}});
    expect(products.filter(({barcode}) => toGtin(barcode))).toHaveLength(60);
    for (const status of ORDER_STATUSES) {
      expect((await manager.listOrders({query: {type: 'sales', status}})).items, status).not.toEqual([]);
    }
    for (const [list, count] of Object.entries(await manager.countOutstanding()))
      expect(count, list).toBeGreaterThan(0);
  },
);

test.skipIf(process.env.TEST_DATABASE === 'postgres')(
  'the full day has 120 orders, and a van at each stage of a morning',
  {timeout: 180_000},
  async () => {
    const {store, url, runtime, signIn} = await startEmptyServer();
    const manager = createApi(url, (await signIn((await prepareDemo(runtime, true))[0])).accessToken);
    const day = dayIn(new Date(), (await manager.getSettings()).timeZone);
    const {vans} = await manager.getDaySummary({params: {day}});
    expect(vans.reduce((orders, van) => orders + van.orderCount + van.missed, 0)).toBe(120);
    expect(vans.filter(van => van.driverId).map(van => van.state)).toEqual([
      'on_the_road',
      'to_load',
      'loading',
      'to_close',
    ]);
    expect(await auditBooks(store.db)).toEqual([]);
  },
);
