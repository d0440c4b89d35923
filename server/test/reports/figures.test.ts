import {rangeBefore, type DayRange, type Page} from '@wdm/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {startTestServer, type TestUser} from '../harness';
import {dayAfter, openHistory, orderScript, runScript, START, type History} from './history';
import {
  deliveredOf,
  dueOf,
  entriesOf,
  flowOf,
  isInFull,
  isOnTime,
  money,
  productionOf,
  stockOf,
  timesOf,
  total,
} from './recompute';

const DAY = 86_400_000;
// Both ends of the date line, a quarter-hour offset, and a change to summer time within the history.
const ZONES = ['Asia/Ho_Chi_Minh', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Europe/Berlin'];

const dayRange = fc.tuple(fc.nat(9), fc.nat(6)).map(([start, length]) => {
  const from = dayAfter('2026-03-24', start);
  return {from, to: dayAfter(from, length)};
});

async function allPages<Item>(read: (page: {limit: number; cursor?: string}) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({limit: 2, cursor});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

const idsOf = (items: {orderId?: string}[]) => items.map(item => item.orderId).sort();
const cents = (items: {value: string}[]) => total(items, item => Math.round(Number(item.value) * 100));

async function checkSummary(manager: TestUser, history: History, range: DayRange) {
  const summary = await manager.reportSummary({query: range});
  const figuresOf = (days: DayRange) => ({...days, ...flowOf(history, days), ...timesOf(history, days)});
  expect(summary).toMatchObject({...figuresOf(range), previous: figuresOf(rangeBefore(range))});
  for (const {from, to, ...values} of summary.volume) expect(flowOf(history, {from, to})).toMatchObject(values);

  const products = productionOf(history, range);
  const listed = await allPages(page => manager.reportProduction({query: {...range, ...page}}));
  expect(listed.sort((a, b) => (a.productId < b.productId ? -1 : 1))).toMatchObject(products);
  expect(summary.productionRuns).toBe(total(products, row => row.runs));
  expect(Number(summary.productionYield) * summary.productionRuns).toBeCloseTo(
    total(products, row => row.yield * row.runs),
  );

  const stock = history.productIds.map(productId => stockOf(history, range, productId));
  expect(await allPages(page => manager.reportStock({query: {...range, ...page}}))).toMatchObject(stock);
  expect(summary.lowStockCount).toBe(stock.filter(row => row.low).length);
  expect(summary.negativeStockCount).toBe(stock.filter(row => row.negative).length);
}

async function checkBreakdowns(manager: TestUser, history: History, range: DayRange) {
  const whole = flowOf(history, range);
  const columns = {driver: 'driverId', customer: 'partyId', supplier: 'partyId', product: 'productId'} as const;
  for (const by of ['driver', 'customer', 'supplier', 'product'] as const) {
    const rows = await allPages(page => manager.reportBreakdown({query: {...range, by, ...page}}));
    const [type, list] = by === 'supplier' ? (['purchase', 'purchasesDue'] as const) : (['sales', 'due'] as const);
    for (const row of rows) {
      const narrowing = {[columns[by]]: row.id};
      const noReceipts = by === 'driver' && {inboundQty: '0', inboundValue: '0.00'};
      expect(row).toMatchObject({...flowOf(history, range, narrowing, type), ...noReceipts});
      const {items} = await manager.reportRecords({query: {...range, ...narrowing, list}});
      expect([items.length, money(cents(items))]).toEqual([row.ordersDue, row.orderedValue]);
    }
    const field = by === 'supplier' ? 'inboundValue' : 'outboundValue';
    expect(money(cents(rows.map(row => ({value: row[field]}))))).toBe(whole[field]);
  }
}

async function checkRecords(manager: TestUser, history: History, range: DayRange) {
  const kinds = {inbound: 'receipt', outbound: 'delivery', shortfalls: 'shortfall', returns: 'return'} as const;
  for (const list of ['inbound', 'outbound', 'shortfalls', 'returns'] as const) {
    const entries = entriesOf(history, kinds[list], range);
    const records = await allPages(page => manager.reportRecords({query: {...range, list, ...page}}));
    expect(idsOf(records)).toEqual([...new Set(idsOf(entries))]);
    expect(cents(records)).toBe(total(entries, entry => entry.value));
    if (list === 'inbound' || list === 'outbound') continue;

    const causes = (await manager.reportCauses({query: {...range, of: list}})).items;
    expect(causes).toHaveLength(new Set(entries.map(entry => entry.cause)).size);
    for (const {cause, lines, value} of causes) {
      const own = entries.filter(entry => entry.cause === cause.toLowerCase());
      const behind = (await manager.reportRecords({query: {...range, list, cause}})).items;
      expect([lines, value]).toEqual([own.length, money(total(own, entry => entry.value))]);
      expect(money(cents(behind))).toBe(value);
    }
  }
  const due = dueOf(history, 'sales', range);
  const missed = async (how: 'late' | 'short' | 'either') =>
    idsOf((await manager.reportRecords({query: {...range, list: 'due', missed: how}})).items);
  expect(await missed('late')).toEqual(idsOf(due.filter(order => !isOnTime(order))));
  expect(await missed('short')).toEqual(idsOf(due.filter(order => !isInFull(order))));
  expect(await missed('either')).toEqual(idsOf(due.filter(order => !isOnTime(order) || !isInFull(order))));
  const delivered = await manager.reportRecords({query: {...range, list: 'delivered'}});
  expect(idsOf(delivered.items)).toEqual(idsOf(deliveredOf(history, range)));
}

test.each(ZONES)('every figure equals a plain recomputation of a random history in %s', async timeZone => {
  const property = fc.asyncProperty(
    fc.array(orderScript, {minLength: 20, maxLength: 24}),
    fc.array(runScript, {minLength: 2, maxLength: 4}),
    fc.array(fc.tuple(dayRange, fc.integer({min: 4, max: 14})), {minLength: 3, maxLength: 3}),
    async (orders, runs, readings) => {
      const server = await startTestServer({now: new Date(START)});
      try {
        const history = await openHistory(server, timeZone);
        for (const order of orders) await history.playOrder(order);
        for (const run of runs) await history.playRun(run);
        expect(history.entries.some(entry => entry.kind === 'delivery')).toBe(true);
        for (const [range, readAfterDays] of readings) {
          history.moveClock(START + readAfterDays * DAY);
          await checkSummary(server.manager, history, range);
          await checkBreakdowns(server.manager, history, range);
          await checkRecords(server.manager, history, range);
        }
      } finally {
        await server.close();
      }
    },
  );
  const numRuns = Number(process.env.REPORT_HISTORIES ?? 1);
  await fc.assert(property, {seed: ZONES.indexOf(timeZone) + 1, numRuns, endOnFailure: true, unbiased: true});
});
