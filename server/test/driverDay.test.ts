import {expect} from 'vitest';
import {recordRestore} from '../src/db/restores';
import {at, signaturePng} from './harness/shop';
import {MORNING, shopTest as test} from './harness/shopTest';
import {TODAY, townOf} from './harness/vans';

async function loadedVan(server, shop, names) {
  const town = await townOf(server, shop);
  const orders = [];
  for (const order of await town.order(names)) orders.push(await shop.check(order));
  return {...town, orders};
}

const changesSince = ({driver}, {items}) =>
  driver.listDeliveryChanges({query: {known: items.map(order => order.version).join()}});

test('"later today" makes a stop the last, tells its customer, and sends the phone that order alone', async ({
  server,
  shop,
}) => {
  const {orders, customers, stops} = await loadedVan(server, shop, 'ABC');
  const before = await server.driver.listDeliveryChanges();
  expect(await changesSince(server, before)).toMatchObject({items: [], knownStops: [1, 2, 3]});

  await server.driver.recordAttempt({...at(orders[0]), body: {reason: 'closed', laterToday: true}});
  expect(await stops(server.driver)).toBe('BCA');
  expect(await changesSince(server, before)).toMatchObject({
    items: [{id: orders[0].id, stop: 3, dueDate: TODAY, lastAttemptAt: MORNING}],
    knownStops: [null, 1, 2],
  });
  expect((await shop.notices(customers.A, orders[0]))[0].body).toBe('The driver will try again later today.');
});

test('a phone learns who signed before, and what to bring back until it is handed in', async ({server, shop}) => {
  const {manager, driver} = server;
  const {orders, ids} = await loadedVan(server, shop, 'AAB');
  await manager.updateParty({params: {id: ids('A')[0]}, body: {deliveryInstructions: 'Blue gate'}});
  const lineId = orders[0].lines[0].id;
  await shop.sign(orders[0], [], {signerName: 'Lan', lines: [{lineId, qtyDelivered: '7', reason: 'damaged'}]});
  await driver.createReturn({...at(orders[0]), body: {lines: [{lineId, qty: '1', reason: 'expired'}]}});
  await manager.stopOrder({...at(orders[2]), body: {reason: 'Called off'}});
  expect((await driver.listDeliveryChanges()).items).toMatchObject([
    {
      bringBack: [
        {qty: '3', cause: 'damaged'},
        {qty: '1', cause: 'returned'},
      ],
    },
    {bringBack: [], lastSigners: ['Lan'], deliveryInstructions: 'Blue gate'},
    {bringBack: [{qty: '10', cause: 'not_delivered'}], stoppedAt: MORNING},
  ]);

  for (const item of (await manager.listVanItems()).items)
    await manager.settleVanItem({...at(item), body: {outcome: 'shelved'}});
  expect((await driver.listDeliveryChanges()).items.map(order => order.bringBack.length)).toEqual([1, 0]);
});

test('long orders come a few to a page, each of them once', async ({server, shop}) => {
  const product = await shop.product();
  const lines = Array.from({length: 1000}, (_, index) => [product, '1', String(index + 1)]);
  const ids = [];
  while (ids.length < 3) ids.push((await shop.dispatch(await shop.order(server.customer, lines))).id);
  for (const list of [server.driver.listDeliveries, server.driver.listDeliveryChanges]) {
    const first = await list();
    const second = await list({query: {cursor: first.nextCursor}});
    expect([first, second].map(page => page.items.map(order => order.id))).toEqual([ids.slice(0, 2), ids.slice(2)]);
    expect(second.nextCursor).toBeNull();
  }
});

const image = signaturePng().toString('base64');
const restore = ({db}) =>
  recordRestore(db, {now: new Date(MORNING), backupAt: new Date(MORNING), continueNumbers: false});
const lostWork = ({customer}, {id, name, unit}, fields, count) => ({
  body: {
    ...{kind: 'delivery', entryId: 'entry', orderId: 'lost', orderCode: 'SO-9', at: MORNING, ...fields},
    partyId: customer.user.partyId,
    partyName: 'Café',
    goods: [{productId: id, name, unit, unitPrice: '4', qtyOrdered: '10', ...count}],
    signature: {signerName: 'Lan', image},
  },
});

test('a delivery, its remainder and a return whose orders a restore lost are each booked once', async ({
  server,
  shop,
}) => {
  const {manager, driver, customer} = server;
  const rice = await shop.product('5', '50');
  const first = lostWork(server, rice, {}, {qty: '8'});
  await expect(driver.keepUnbookedWork(first)).rejects.toMatchObject({code: 'never_restored'});
  await restore(server);
  const rest = lostWork(
    server,
    rice,
    {entryId: 'rest', orderId: 'next', parentOrderId: 'lost'},
    {qty: '2', qtyOrdered: '2'},
  );
  const back = lostWork(server, rice, {entryId: 'back', kind: 'return'}, {qty: '1', reason: 'expired'});
  for (const work of [first, first, rest, back]) await driver.keepUnbookedWork(work);
  expect((await manager.countOutstanding()).submissions).toBe(3);

  for (let left = 3; left > 0; left--) {
    const [work] = (await manager.listUnbookedWork()).items;
    expect((await manager.getSignatureImage({params: {id: work.signature.imageKey}})).uri).toContain(image);
    await expect(driver.getSignatureImage(at(work))).rejects.toMatchObject({status: 404});
    const book = () =>
      manager.reviewUnbookedWork({...at(work), body: {outcome: 'booked', orderId: work.likelyOrder?.id}});
    expect((await shop.read((await book()).bookedOrder)).signature).toMatchObject({signerName: 'Lan'});
    await expect(book()).rejects.toMatchObject({code: 'already_resolved'});
  }
  expect([await shop.debt(customer), await shop.stock(rice)]).toEqual(['40.00', '40']);
  expect(await shop.open(customer)).toMatchObject([{kind: 'returned', qty: '1'}]);
});

test('lost work does not go on an order that lacks its goods, and keeps waiting', async ({server, shop}) => {
  const {manager} = server;
  await restore(server);
  await server.driver.keepUnbookedWork(lostWork(server, await shop.product(), {}, {qty: '8'}));
  const other = await shop.order(server.customer, [[await shop.product(), '10']]);
  const [work] = (await manager.listUnbookedWork()).items;
  const review = body => manager.reviewUnbookedWork({...at(work), body});
  await expect(review({outcome: 'booked', orderId: other.id})).rejects.toMatchObject({code: 'not_on_order'});
  expect(await review({outcome: 'dismissed'})).toMatchObject({outcome: 'dismissed', goods: [{qty: '8'}]});
});
