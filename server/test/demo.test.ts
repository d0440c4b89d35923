import {ORDER_STATUSES, toGtin} from '@wdm/domain';
import {expect, onTestFinished, test} from 'vitest';
import {readHttpConfig} from '../src/config';
import {migrate} from '../src/db/migrate';
import {openStore} from '../src/db/store';
import {prepareDemo} from '../src/demo/prepareDemo';
import {startServer} from '../src/startServer';
import {auditBooks} from '../src/views/audit/auditBooks';
import {createApi} from './harness/client';
import {emptyLocation} from './harness/testStore';

// The demo always runs on SQLite.
test.skipIf(process.env.TEST_DATABASE === 'postgres')(
  'the demo has sound books, work waiting at every step, and new passwords at each start',
  {timeout: 180_000},
  async () => {
    const store = await openStore(await emptyLocation());
    await migrate(store.db);
    const {url, runtime, close} = await startServer(store, readHttpConfig({WDM_PORT: '0', WDM_LOG_LEVEL: 'error'}));
    onTestFinished(async () => {
      await close();
      await store.db.destroy();
    });
    const signIn = ({username, password}) => createApi(url, null).login({body: {identifier: username, password}});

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
