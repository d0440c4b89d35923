import {expect} from 'vitest';
import {withPendingWork} from '../../app/src/services/queue/withPendingWork';
import {insertRows} from '../src/db';
import {at, signedBody} from './harness/shop';
import {MORNING, shopTest as test} from './harness/shopTest';

async function figures(server, product) {
  const {stockOnHand, onShelf, loaded, available} = await server.manager.getProduct(at(product));
  return `${stockOnHand} on hand, ${onShelf} on the shelf, ${loaded} off it, ${available} available`;
}
const count = (server, product, qtyCounted) => server.manager.countShelf({body: {productId: product.id, qtyCounted}});

test('goods that ride along a chain of follow-ups are counted once', async ({server, shop}) => {
  const product = await shop.product('1', '20');
  const first = await shop.deliver(await shop.order(server.customer, [[product, '10']]), ['6']);
  const second = await shop.sign(await shop.check(await shop.followUp(first), ['1']), ['1']);
  expect(await figures(server, product)).toBe('13 on hand, 10 on the shelf, 3 off it, 10 available');
  await shop.deliver(await shop.followUp(second));
  expect((await server.manager.listVanItems()).items).toEqual([]);
  expect(await count(server, product, '10')).toMatchObject({qty: '0', stockOnHand: '10'});
});

test('damaged goods are not available, are replaced from the shelf, and are written off as damaged', async ({
  server,
  shop,
}) => {
  const product = await shop.product('1', '20');
  const order = await shop.dispatch(await shop.order(server.customer, [[product, '10']]));
  await shop.sign(order, [], {lines: [{lineId: order.lines[0].id, qtyDelivered: '8', reason: 'damaged'}]});
  expect(await figures(server, product)).toBe('12 on hand, 10 on the shelf, 2 off it, 8 available');
  await shop.deliver(await shop.followUp(order));
  const [item] = (await server.manager.listVanItems()).items;
  await server.manager.settleVanItem({...at(item), body: {outcome: 'written_off'}});
  expect(await figures(server, product)).toBe('8 on hand, 8 on the shelf, 0 off it, 8 available');
  const [loss] = (await server.manager.listStockMovements({query: {productId: product.id}})).items;
  expect(loss).toMatchObject({qty: '-2', cause: 'damaged', reason: null, orderCode: order.code});
});

test('a count stands when a signature from before it arrives later', async ({server, shop}) => {
  const product = await shop.product('1', '20');
  const order = await shop.dispatch(await shop.order(server.customer, [[product, '10']]), ['8']);
  server.setClock('2027-01-05T11:00:00Z');
  await count(server, product, '10');
  await shop.sign(order, ['10'], {signedAt: '2027-01-05T10:00:00Z'});
  expect(await figures(server, product)).toBe('10 on hand, 10 on the shelf, 0 off it, 10 available');
});

test('a phone with a signature waiting allows the same return as the server will', async ({server, shop}) => {
  const first = await shop.deliver(await shop.order(server.customer, [[await shop.product('1', '20'), '10']]), ['8']);
  const followUp = await shop.check(await shop.followUp(first));
  const read = () => Promise.all([first, followUp].map(order => server.driver.getOrder(at(order))));
  const entry = {kind: 'delivery', orderId: followUp.id, body: {...signedBody(followUp), signedAt: MORNING}};
  const predicted = withPendingWork(await read(), [entry], await server.driver.getSettings());
  await shop.sign(followUp);

  const gist = orders =>
    orders.map(({status, revision, deliveredTotal, lines}) => [
      status,
      revision,
      deliveredTotal,
      lines[0].qtyReturnable,
    ]);
  expect(gist(predicted)).toEqual(gist(await read()));
  expect(predicted.map(order => order.lines[0].qtyReturnable)).toEqual(['10', '10']);
});

test('a field that only a later row has is stored', async ({server}) => {
  const rows = [{id: 'first'}, {id: 'second', qtyCounted: 5n}].map(row => ({...row, productId: 'any', at: MORNING}));
  await insertRows(server.db, 'stock_counts', rows);
  expect(await server.db.selectFrom('stock_counts').select('qtyCounted').orderBy('id').execute()).toEqual([
    {qtyCounted: null},
    {qtyCounted: 5n},
  ]);
});
