import {expect} from 'vitest';
import {at, signaturePng} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const giveBack = (user, order, qty, fields = {}) =>
  user.createReturn({...at(order), body: {lines: [{lineId: order.lines[0].id, qty, reason: 'Wrong size'}], ...fields}});

async function resolveOpen(server, shop, outcome) {
  const item = (await shop.open(server.customer)).find(each => each.kind === 'returned');
  await server.manager.resolveOutstanding({...at(item), body: {outcome}});
}

test('a return is capped at delivered less returned, and a rejection frees the cap', async ({server, shop}) => {
  const rice = await shop.product('5', '20');
  const order = await shop.deliver(await shop.order(server.customer, [[rice, '8']]));
  const first = await giveBack(server.driver, order, '5');
  await expect(giveBack(server.driver, order, '4')).rejects.toThrow(`Only 3 of ${rice.name} can be returned`);
  await resolveOpen(server, shop, 'reject');
  expect((await shop.read(first)).status).toBe('cancelled');

  const second = await giveBack(server.manager, order, '8');
  await resolveOpen(server, shop, 'write_off');
  expect([(await shop.read(second)).status, await shop.debt(server.customer), await shop.stock(rice)]).toEqual([
    'checked',
    '0.00',
    '12',
  ]);
});

test('two halves are credited so that they add up to the whole, over the whole chain', async ({server, shop}) => {
  const beef = await shop.product('28.05');
  const order = await shop.deliver(await shop.order(server.customer, [[beef, '2.5']]), ['0.5']);
  await shop.deliver(await shop.followUp(order));
  const debts = [];
  for (let half = 0; half < 2; half++) {
    await giveBack(server.driver, order, '1.25');
    await resolveOpen(server, shop, 'restock');
    debts.push(await shop.debt(server.customer));
  }
  expect([...debts, await shop.stock(beef)]).toEqual(['35.07', '0.00', '0']);
});

test('one entry makes one return whoever sends it, and keeps its signature', async ({server, shop}) => {
  const order = await shop.deliver(await shop.order(server.customer, [[await shop.product(), '8']]));
  const image = signaturePng().toString('base64');
  const fields = {entryId: 'entry-1', signature: {signerName: 'Kitchen', image}};
  const first = await giveBack(server.driver, order, '2', fields);
  expect((await giveBack(server.manager, order, '2', fields)).id).toBe(first.id);
  expect((await server.customer.getSignatureImage(at(first.signature))).uri).toBe(`data:image/png;base64,${image}`);
  await expect((await server.addUser('customer')).getSignatureImage(at(first.signature))).rejects.toMatchObject({
    status: 404,
  });
});

test('a whole return is resolved at once, with one credit note', async ({server, shop}) => {
  const {manager, customer, driver} = server;
  const products = [await shop.product('5', '9'), await shop.product('7', '9'), await shop.product('11', '9')];
  const order = await shop.deliver(
    await shop.order(
      customer,
      products.map(product => [product, '2']),
    ),
  );
  const lines = order.lines.map(line => ({lineId: line.id, qty: '2', reason: 'damaged'}));
  const returned = await driver.createReturn({...at(order), body: {lines}});
  const outcomes = ['restock', 'write_off', 'reject'];
  const body = {lines: returned.lines.map((line, i) => ({lineId: line.id, outcome: outcomes[i]})), reason: 'Opened'};

  expect((await manager.resolveReturn({...at(returned), body})).status).toBe('checked');
  await expect(manager.resolveReturn({...at(returned), body})).rejects.toThrow('already resolved');
  const notes = (await customer.listDocuments({query: {kind: 'credit_note'}})).items;
  expect([notes.map(note => note.total), await shop.debt(customer)]).toEqual([['24.00'], '22.00']);
  expect(await Promise.all(products.map(shop.stock))).toEqual(['9', '7', '7']);
  const seen = await customer.getOrder(at(returned));
  expect(seen.lines.map(line => line.rejection?.reason)).toEqual([undefined, undefined, 'Opened']);

  await server.db.updateTable('outstanding').set({privateReason: 1n}).execute();
  const reasonFor = async reader => (await reader.getOrder(at(returned))).lines[2].rejection.reason;
  expect([await reasonFor(customer), await reasonFor(manager)]).toEqual([null, 'Opened']);
});

test('a preset reason and its words in any language are one cause', async ({server, shop}) => {
  const order = await shop.deliver(await shop.order(server.customer, [[await shop.product('5'), '8']]));
  for (const reason of ['damaged', 'Damaged', 'Hư hỏng', 'Too salty']) {
    await server.driver.createReturn({...at(order), body: {lines: [{lineId: order.lines[0].id, qty: '1', reason}]}});
  }
  const day = order.deliveredAt.slice(0, 10);
  const {items} = await server.manager.reportCauses({query: {from: day, to: day, of: 'returns'}});
  expect(items.map(({cause, lines}) => [cause, lines])).toEqual([
    ['damaged', 3],
    ['Too salty', 1],
  ]);
});
