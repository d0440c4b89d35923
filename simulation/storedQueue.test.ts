import fs from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {createQueue} from '../app/src/services/queue/createQueue';
import {addProduct, checkAndAssign, placeOrder} from '../e2e/support/seed';
import {startTestServer} from '../server/test/harness';
import {memoryStorage, sendRequest} from './wire';

// Phones hold entries in this form while the app is updated. Never edit the file: add one for each new form.
const STORED = fs.readFileSync(new URL('storedQueue.v1.json', import.meta.url), 'utf8');

test('a queue stored by the first release is still sent, with its original times', async () => {
  const server = await startTestServer({now: '2027-01-04T12:00:00Z'});
  onTestFinished(server.close);
  const rice = await addProduct(server, {name: 'Jasmine rice 5 kg', stock: '50'});
  const order = await checkAndAssign(server, await placeOrder(server, [{productId: rice.id, qty: '10'}]));
  const stored = STORED.replaceAll('DRIVER_ID', server.driver.user.id)
    .replaceAll('ORDER_ID', order.id)
    .replaceAll('LINE_ID', order.lines[0].id)
    .replace('"REVISION"', String(order.revision));
  const disk = new Map(Object.entries(JSON.parse(stored)).map(([key, entry]) => [key, JSON.stringify(entry)]));
  const queue = createQueue({
    storage: memoryStorage(disk),
    transport: request => sendRequest(server.url, server.driver.token, request),
    signedInUserId: () => server.driver.user.id,
    newId: crypto.randomUUID,
  });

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
