import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {onPostgres, startTestServer} from '../harness';
import {at, shopOf} from '../harness/shop';

const STORIES = Number(process.env.STORIES ?? (onPostgres ? 8 : 36));
const START = Date.parse('2027-01-05T06:00:00Z');
const HOUR = 3_600_000;
const reason = 'mistyped';
const text = eighths => String(eighths / 8);
const price = fc.constantFrom('28.05', '0.3333', '12', '7.995');

/** All that the manager or the driver confirms in one story. Quantities are in eighths, of 80 ordered. */
const entries = fc.record({
  received: fc.oneof(fc.constant(80), fc.nat(120)),
  cost: price,
  made: fc.nat(40),
  used: fc.nat(40),
  price,
  loaded: fc.oneof(fc.constant(80), fc.nat(120)),
  delivered: fc.oneof(fc.constantFrom(0, 80), fc.nat(80), fc.nat(80)),
  cameBack: fc.constantFrom('shelved', 'lost', 'written_off'),
  returned: fc.constantFrom('restock', 'write_off'),
});

const trade = fc.record({
  notWanted: fc.boolean(),
  counted: fc.boolean(),
  followedUp: fc.nat(2),
  handedBack: fc.nat(2),
  openingCost: fc.option(price),
});

async function openBusiness() {
  const server = await startTestServer({now: new Date(START)});
  onTestFinished(server.close);
  await server.manager.updateSettings({body: {taxRate: '8.875'}});
  return {server, shop: await shopOf(server)};
}

const cents = amount => Math.round(Number(amount) * 100);

const withoutIds = ({items}) =>
  items.map(row => JSON.stringify(row, (key, value) => (/^(id|code)$|Id$/.test(key) ? undefined : value))).sort();

/** What a story added to the debt before tax, its tax, and in how many documents. */
async function billedOn({manager, customer}, days) {
  const query = {from: days[0], to: days.at(-1)};
  const {opening, closing, entries} = await customer.getStatement({query});
  const rates = parse(await manager.exportAccounts({query: {...query, format: 'csv', table: 'taxes'}}), {
    bom: true,
    columns: true,
  });
  const tax = cents(rates[0]?.Tax ?? 0);
  return {debt: cents(closing) - cents(opening) - tax, tax, documents: entries.length};
}

/** Trades on `typed`, and afterwards corrects it to `truth`. Trade in between stays within what `other` allows too. */
async function play(
  {server, shop},
  start,
  mistake,
  typed,
  other,
  truth,
  {notWanted, counted, followedUp, handedBack, openingCost},
) {
  const {manager, customer, supplier} = server;
  const atHour = hour => server.setClock(new Date(start + hour * HOUR));
  const correct = (order, line) =>
    manager.correctOrder({...at(order), body: {reason, lines: [{lineId: order.lines[0].id, ...line}]}});
  atHour(0);
  const [product, jam] = [await shop.product('1', '100'), await shop.product()];
  await manager.updateProduct({...at(product), body: {openingCost}});
  const materials = used => [{productId: product.id, qty: text(used)}];
  const receipt = await shop.order(supplier, [[product, '10', '2']]);
  await shop.check(receipt, [], {
    lines: [{lineId: receipt.lines[0].id, qtyCounted: text(typed.received), unitPrice: typed.cost}],
  });
  const run = await manager.createProductionOrder({
    body: {productId: jam.id, plannedQty: '4', dueDate: receipt.dueDate, managerName: 'Night shift'},
  });
  await manager.startProductionOrder(at(run));
  atHour(1);
  await manager.completeProductionOrder({
    ...at(run),
    body: {producedQty: text(typed.made), materials: materials(typed.used)},
  });
  atHour(2);
  const sale = await shop.dispatch(await shop.order(customer, [[product, '10', typed.price]]), [text(typed.loaded)]);
  atHour(3);
  await shop.sign(sale, [], {lines: [{lineId: sale.lines[0].id, qtyDelivered: text(typed.delivered), notWanted}]});

  atHour(4);
  const cameBack = (await manager.listVanItems()).items.find(
    item => mistake === 'cameBack' && item.orderId === sale.id,
  );
  if (cameBack) await manager.settleVanItem({...at(cameBack), body: {outcome: typed.cameBack}});
  await shop.deliver(
    await shop.order(customer, [
      [product, '1.5'],
      [jam, '0.75'],
    ]),
  );
  atHour(5);
  if (counted) await manager.countShelf({body: {productId: product.id, qtyCounted: '77'}});
  atHour(26);
  const rest = Math.floor(((80 - Math.max(typed.delivered, other.delivered)) * followedUp) / 2);
  if (rest > 0 && !notWanted) await shop.sign(await shop.check(await shop.followUp(sale), [text(rest)]), [text(rest)]);
  const back = Math.floor((Math.min(typed.delivered, other.delivered) * handedBack) / 2);
  if (back > 0)
    await manager.createReturn({
      ...at(sale),
      body: {lines: [{lineId: sale.lines[0].id, qty: text(back), reason: 'expired'}]},
    });
  const returned = (await shop.open(customer)).find(item => item.kind === 'returned');
  if (returned) await manager.resolveOutstanding({...at(returned), body: {outcome: typed.returned}});

  atHour(50);
  await correct(receipt, {qtyCounted: text(truth.received), unitPrice: truth.cost});
  await manager.correctRun({
    ...at(run),
    body: {reason, producedQty: text(truth.made), materials: materials(truth.used)},
  });
  await correct(sale, {
    qtyCounted: text(truth.loaded),
    qtyDelivered: text(truth.delivered),
    unitPrice: truth.price,
    notWanted,
  });
  if (cameBack) await manager.correctVanItem({...at(cameBack), body: {reason, outcome: truth.cameBack}});
  if (returned) await manager.correctReturned({...at(returned), body: {reason, outcome: truth.returned}});

  const days = [0, 24, 48].map(hour => new Date(start + hour * HOUR).toISOString().slice(0, 10));
  const open = (await manager.listOutstanding({query: {resolved: 'false', limit: 200}})).items;
  const figuresOf = async day => {
    const query = {from: day, to: day};
    const {items} = await manager.reportStock({query: {...query, limit: 200}});
    return {
      summary: await manager.reportSummary({query}),
      shortfalls: await manager.reportCauses({query: {...query, of: 'shortfalls'}}),
      stock: items.map(({productId: _, ...row}) => row),
      margins: withoutIds(await manager.reportMargins({query: {...query, by: 'product'}})),
      sold: withoutIds(await manager.reportMarginLines({query})),
      losses: withoutIds(await manager.reportLosses({query})),
      stockValue: withoutIds(await manager.reportStockValue({query: {day, limit: 200}})),
    };
  };
  return {
    ...(await billedOn(server, days)),
    remainders: open.map(item => `${item.partyKind} ${item.name} ${item.qty} ${item.amount}`).sort(),
    runCost: (await manager.getProductionOrder(at(run))).cost?.unit,
    reports: await Promise.all(days.map(figuresOf)),
  };
}

test('a mistake and its correction leave the same stock, costs, debt, remainders and reports as the right entry', async () => {
  const [careful, careless] = [await openBusiness(), await openBusiness()];
  const mistakes = [
    'received',
    'cost',
    'made',
    'used',
    'price',
    'loaded',
    'cameBack',
    'returned',
    ...Array(4).fill('delivered'),
  ];
  let played = 0;
  const property = fc.asyncProperty(entries, entries, trade, async (truth, slips, between) => {
    const mistake = mistakes[played % mistakes.length];
    const start = START + played++ * 96 * HOUR;
    const typed = {...truth, [mistake]: slips[mistake]};
    const {tax, documents, ...expected} = await play(careful, start, mistake, truth, typed, truth, between);
    const {
      tax: taxed,
      documents: issued,
      ...corrected
    } = await play(careless, start, mistake, typed, truth, truth, between);
    expect(corrected, mistake).toEqual(expected);
    // Each document rounds its own tax.
    expect(Math.abs(taxed - tax), mistake).toBeLessThanOrEqual(Math.max(documents, issued));
  });
  await fc.assert(property, {seed: 2027, numRuns: STORIES, endOnFailure: true});
  expect(await careless.shop.audit()).toEqual([]);
}, 600_000);
