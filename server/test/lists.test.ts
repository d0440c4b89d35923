import {DOCUMENT_KINDS, ORDER_STATUSES, ORDER_TYPES, OUTSTANDING_KINDS} from '@wdm/domain';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {startTestServer} from './harness';
import {at, shopOf} from './harness/shop';
import {MORNING} from './harness/shopTest';

let server;
let tea;

beforeAll(async () => {
  server = await startTestServer({now: MORNING});
  const {manager, customer, supplier, driver} = server;
  const shop = await shopOf(server);
  const rice = await shop.product();
  tea = await manager.updateProduct({...at(await shop.product()), body: {name: 'Lotus tea'}});
  await manager.updateParty({params: {id: customer.user.partyId}, body: {name: 'Lotus Café'}});
  const customers = [customer, await server.addUser('customer'), await server.addUser('customer')];
  for (const [index, buyer] of [...customers, ...customers, customer, customer].entries()) {
    const product = index % 2 ? tea : rice;
    const lines = [[product, '10', '2']];
    const short = await shop.deliver(await shop.order(buyer, lines), ['8']);
    if (index % 4) await shop.deliver(await shop.followUp(short));
    await driver.createReturn({...at(short), body: {lines: [{lineId: short.lines[0].id, qty: '1', reason: 'Torn'}]}});
    await shop.check(await shop.order(supplier, lines), ['9']);
    await shop.order(buyer, lines, {draft: true});
    await buyer.createOrder({body: {draft: true, lines: [{productId: product.id, qty: '1'}]}});
  }
});

afterAll(() => server.close());

const combinations = choices =>
  Object.entries(choices).reduce(
    (queries, [key, values]) => queries.flatMap(query => [query, ...values.map(value => ({...query, [key]: value}))]),
    [{}],
  );

/** Pages are smaller than the number of companies, kinds and statuses that they are merged from. */
async function idsInSmallPages(list, query) {
  const ids = [];
  let cursor;
  do {
    const page = await list({query: {...query, limit: 2, cursor}});
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

const hasFields = (record, fields) => Object.entries(fields).every(([key, value]) => String(record[key]) === value);
const idsWhere = (records, passes) => records.filter(passes).map(record => record.id);
const stored = table => server.db.selectFrom(table).selectAll().orderBy('id', 'desc').execute();

test.for(['manager', 'customer', 'driver'])("each filter of a %s's orders pages through its matches", async role => {
  const {user, listOrders} = server[role];
  const lotus = server.customer.user.partyId;
  const own = (await stored('orders')).filter(
    {
      manager: order => order.draftSide !== 'customer',
      customer: order => order.partyId === lotus && order.draftSide !== 'manager',
      driver: order => order.driverId === user.id,
    }[role],
  );
  const teaLines = (await stored('order_lines')).filter(line => role === 'manager' && line.productId === tea.id);
  const isFound = order => order.partyId === lotus || teaLines.some(line => line.orderId === order.id);
  for (const {q, ...fields} of combinations({type: ORDER_TYPES, status: ORDER_STATUSES, q: ['lotus']})) {
    const expected = idsWhere(own, order => hasFields(order, fields) && (!q || isFound(order)));
    expect(await idsInSmallPages(listOrders, {q, ...fields}), JSON.stringify({q, fields})).toEqual(expected);
  }
});

test('each filter of Outstanding pages through its matches', async () => {
  const {listOutstanding} = server.manager;
  const {items} = await listOutstanding();
  expect(items).toHaveLength((await stored('outstanding')).length);
  const choices = {resolved: ['true', 'false'], kind: OUTSTANDING_KINDS, partyKind: ['supplier'], q: ['lotus']};
  for (const {q, ...fields} of combinations(choices)) {
    const isFound = item => !q || item.partyName === 'Lotus Café' || item.productId === tea.id;
    const expected = idsWhere(items, item => hasFields(item, fields) && isFound(item));
    const listed = await idsInSmallPages(listOutstanding, {q, ...fields});
    expect(listed.sort(), JSON.stringify({q, fields})).toEqual(expected.sort());
  }
});

test.for(['manager', 'customer', 'driver'])("each kind of a %s's documents pages through its matches", async role => {
  const {user, listDocuments} = server[role];
  const owner = {manager: {}, customer: {partyId: user.partyId}, driver: {driverId: user.id}}[role];
  const documents = await stored('documents');
  for (const query of combinations({kind: DOCUMENT_KINDS})) {
    const expected = idsWhere(documents, document => hasFields(document, {...owner, ...query}));
    expect(await idsInSmallPages(listDocuments, query)).toEqual(expected);
  }
});
