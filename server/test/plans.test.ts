import {RECORD_LISTS} from '@wdm/domain';
import {expect} from 'vitest';
import {runRead} from '../src/context';
import {auditBooks} from '../src/views/audit/auditBooks';
import {listOrders} from '../src/views/orders/list';
import {runReport} from '../src/views/reports/reports';
import {listVanItems} from '../src/views/stock/vanItems';
import {onPostgres} from './harness';
import {tableReads} from './harness/queryPlans';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const SMALL_TABLE = /^SCAN (products|categories|facts|netted|record)\b/;
const BOUNDED_BY_DAY_OR_KEY = /\(.*((day|date)[>=]|\b(id|orderId|rootLineId)=)/i;
const OPEN_WORK = /order_lines_pending|van_items_open|stock_levels|barcodes_by_product/;

async function runEveryReport(db) {
  const range = {from: '2027-03-01', to: '2027-03-30'};
  const business = {today: range.to, currency: 'USD', locale: 'en'} as const;
  for (const table of ['operations', 'stock'] as const) {
    await runReport(db, {name: 'exportReport', query: {...range, table, format: 'xlsx'}, business});
  }
  for (const list of RECORD_LISTS) {
    for (const filter of [{}, {driverId: 'x'}, {partyId: 'x'}, list === 'delivered' ? {} : {productId: 'x'}]) {
      await runReport(db, {name: 'reportRecords', query: {...range, ...filter, list, limit: 50}, business});
    }
  }
}

test.skipIf(onPostgres)('no report reads history outside its own days', async ({server, shop}) => {
  await shop.product();
  const reads = (await tableReads(server.db, runEveryReport)).map(read => read.how);
  expect(reads).toContainEqual(expect.stringContaining('orders_by_promise'));
  const isBounded = how => [SMALL_TABLE, BOUNDED_BY_DAY_OR_KEY, OPEN_WORK].some(kind => kind.test(how));
  expect(reads.filter(how => !isBounded(how))).toEqual([]);
});

test.skipIf(onPostgres)('what the audit looks up for each record, it finds by a key', async ({server}) => {
  const lookUps = (await tableReads(server.db, auditBooks)).filter(read => read.forEachRow);
  expect(lookUps.length).toBeGreaterThan(10);
  expect(lookUps.filter(({how}) => !/\(\w*id=/i.test(how))).toEqual([]);
});

test('a search among cancelled or stopped orders finds them without reading the others', async ({server, shop}) => {
  const {manager, customer, runtime} = server;
  const product = await shop.product();
  const [cancelled, stopped, delivered] = await Promise.all(
    [1, 2, 3].map(() => shop.order(customer, [[product, '1']])),
  );
  await manager.cancelOrder({...at(cancelled), body: {}});
  await manager.stopOrder({...at(await shop.check(stopped)), body: {reason: 'Closed', cause: 'other'}});
  await shop.deliver(delivered);

  for (const [filter, {id}] of [
    [{status: 'cancelled'}, cancelled],
    [{stopped: 'true'}, stopped],
  ]) {
    for (const q of [undefined, product.name, delivered.partyName]) {
      expect((await manager.listOrders({query: {...filter, q}})).items).toMatchObject([{id}]);
    }
    if (onPostgres) continue;
    const reads = await runRead(runtime, manager, ctx =>
      tableReads(ctx.db, db => listOrders({...ctx, db}, {...filter, q: product.name, limit: 50})),
    );
    const plan = reads.map(read => read.how).join('\n');
    expect(plan).toContain('order_lines_called_off');
    expect(plan).not.toMatch(/SCAN order|orders_stopped |orders_by_status|newest_of_product/);
    expect(plan).toContain(filter.stopped ? 'orders_stopped_by_party' : 'orders_by_party');
  }
});

test.skipIf(onPostgres)(
  'the goods that came back are listed without reading those that were reloaded',
  async ({server}) => {
    const [first] = await tableReads(server.db, db => listVanItems({db}, {settled: 'true', limit: 50}));
    expect(first.how).toContain('van_items_settled');
  },
);
