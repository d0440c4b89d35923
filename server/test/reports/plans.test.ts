import {RECORD_LISTS} from '@wdm/domain';
import type {CompiledQuery} from 'kysely';
import {expect, test} from 'vitest';
import {runReport} from '../../src/modules/reports/reports';
import {onPostgres, startTestServer} from '../harness';
import {catalogueOf} from '../harness/catalogue';

const SMALL_TABLE = /^SCAN (products|categories|facts|record)\b/;
const BOUNDED_BY_DAY_OR_KEY = /\(.*((day|date)>|\b(id|orderId|rootLineId)=)/i;
const OPEN_WORK = /order_lines_pending|van_items_open|stock_levels|barcodes_by_product/;

// SQLite plans without statistics, so its plans are the same for any amount of data. PostgreSQL's are not.
test.skipIf(onPostgres)('no report reads history outside its own days', async ({onTestFinished}) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await (await catalogueOf(server)).addProduct();
  const queries: CompiledQuery[] = [];
  const db = server.db.withPlugin({
    transformQuery({node, queryId}) {
      queries.push(server.db.getExecutor().compileQuery(node, queryId));
      return node;
    },
    transformResult: async ({result}) => result,
  });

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

  const reads: string[] = [];
  for (const query of queries) {
    const {rows} = await server.db.executeQuery<{detail: string}>({...query, sql: `explain query plan ${query.sql}`});
    reads.push(...rows.map(row => row.detail).filter(step => /^(SCAN|SEARCH)/.test(step)));
  }
  expect(reads).toContainEqual(expect.stringContaining('orders_by_promise'));
  expect(reads.filter(step => ![SMALL_TABLE, BOUNDED_BY_DAY_OR_KEY, OPEN_WORK].some(kind => kind.test(step)))).toEqual(
    [],
  );
});
