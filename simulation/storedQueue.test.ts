import fs from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {createQueue} from '../app/src/services/queue/createQueue';
import {addProduct, checkAndAssign, placeOrder} from '../e2e/support/seed';
import {auditBooks} from '../server/src/views/audit/auditBooks';
import {startTestServer} from '../server/test/harness';
import {memoryStorage, sendRequest} from './wire';

// Phones hold entries in these forms while the app is updated. Never edit a file: add one for each new form.
const readStored = name => fs.readFileSync(new URL(name, import.meta.url), 'utf8');

/** One customer's orders for these quantities of rice, on the driver's van. */
async function loadVan(quantities) {
  const server = await startTestServer({now: '2027-01-04T12:00:00Z'});
  onTestFinished(server.close);
  const rice = await addProduct(server, {name: 'Jasmine rice 5 kg', stock: '50'});
  const orders = [];
  for (const qty of quantities)
    orders.push(await checkAndAssign(server, await placeOrder(server, [{productId: rice.id, qty}])));
  return {server, rice, orders};
}

const queueOn = (server, disk, options = {}) =>
  createQueue({
    storage: memoryStorage(new Map(disk)),
    transport: request => sendRequest(server.url, server.driver.token, request),
    signedInUserId: () => server.driver.user.id,
    newId: crypto.randomUUID,
    ...options,
  });

test('a queue stored by the first release is still sent, with its original times', async () => {
  const {server, orders} = await loadVan(['10']);
  const [order] = orders;
  const stored = readStored('storedQueue.v1.json')
    .replaceAll('DRIVER_ID', server.driver.user.id)
    .replaceAll('ORDER_ID', order.id)
    .replaceAll('LINE_ID', order.lines[0].id)
    .replace('"REVISION"', String(order.revision));
  const disk = Object.entries(JSON.parse(stored)).map(([key, entry]) => [key, JSON.stringify(entry)]);
  const queue = queueOn(server, disk);

  server.setClock('2027-01-08T07:00:00Z');
  await queue.load();
  await queue.send();

  expect(queue.entries()).toEqual([]);
  const delivered = await server.manager.getOrder({params: {id: order.id}});
  expect(delivered).toMatchObject({
    acceptedAt: '2027-01-05T08:00:00.000Z',
    deliveredAt: '2027-01-05T10:05:00.000Z',
    signature: {signerName: 'Lan Trần'},
    lines: [{qtyDelivered: '8', qtyReturnable: '7', remainder: {qty: '2', dueDate: '2027-01-08'}}],
  });
  expect(delivered.events.map(event => event.kind)).toContain('attempt_failed');
});

test('a stop and its payment stored by 0.2.0 are still sent, and so is a kept copy after a restore', async () => {
  const {server, rice, orders} = await loadVan(['1', '2', '10']);
  const {manager, driver, customer} = server;
  const stored = readStored('storedQueue.v2.json')
    .replaceAll('DRIVER_ID', driver.user.id)
    .replaceAll('PARTY_ID', customer.user.partyId)
    .replaceAll('PRODUCT_ID', rice.id)
    .replaceAll('REVISION', String(orders[0].revision))
    .replace(/ORDER_(\d)/g, (_, index) => orders[index].id)
    .replace(/LINE_(\d)/g, (_, index) => orders[index].lines[0].id);
  const restore = {id: undefined};
  const queue = queueOn(server, Object.entries(JSON.parse(stored)), {restoreId: () => restore.id});
  const read = ({id}) => manager.getOrder({params: {id}});

  server.setClock('2027-01-05T15:00:00Z');
  await queue.load();
  await queue.send();

  expect(queue.entries()).toEqual([]);
  const stop = {
    dueDate: '2027-01-05',
    deliveredAt: '2027-01-05T10:05:00.000Z',
    signature: {signerName: 'Lan Trần'},
    events: expect.arrayContaining([expect.objectContaining({kind: 'attempt_failed'})]),
  };
  expect(await Promise.all(orders.map(read))).toMatchObject([
    {status: 'assigned'},
    {...stop, lines: [{qtyDelivered: '2'}]},
    {...stop, lines: [{qtyDelivered: '8', remainder: {qty: '2', state: 'closed'}}]},
  ]);
  expect(await manager.getVanClosing({params: {driverId: driver.user.id}})).toMatchObject({cash: '120.00'});
  expect(await customer.getDebt()).toMatchObject({total: '5.00'});

  restore.id = 'a restore';
  await queue.send();
  expect(await read(orders[0])).toMatchObject({deliveredAt: '2027-01-05T07:00:00.000Z'});
  expect(await auditBooks(server.db)).toEqual([]);
});
