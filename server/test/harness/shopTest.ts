import {expect, test} from 'vitest';
import {shopOf, type Shop} from './shop';
import {startTestServer, type TestServer} from './testServer';

/** A Tuesday. */
export const MORNING = '2027-01-05T09:00:00.000Z';

/** Gives each test a business of its own, and audits its books afterwards. */
export const shopTest = test.extend<{server: TestServer; shop: Shop}>({
  async server({task: _}, provide) {
    const server = await startTestServer({now: MORNING});
    await provide(server);
    await server.close();
  },
  async shop({server}, provide) {
    const shop = await shopOf(server);
    await provide(shop);
    expect(await shop.audit()).toEqual([]);
  },
});
