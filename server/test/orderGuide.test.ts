import {expect} from 'vitest';
import {getOrderGuide} from '../src/views/orders/orderGuide';
import {onPostgres} from './harness';
import {tableReads} from './harness/queryPlans';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

test("the guide to a phone order holds the customer's usual products, remainder and credit", async ({server, shop}) => {
  const {manager, customer} = server;
  const params = {id: customer.user.partyId};
  const [limes, rice, gone, other] = [
    await shop.product('1'),
    await shop.product('10', '100'),
    await shop.product('1'),
    await shop.product(),
  ];
  expect(await manager.getOrderGuide({params})).toEqual({usual: [], remainders: [], credit: null});

  await manager.updateParty({params, body: {creditLimit: '500'}});
  await shop.deliver(
    await shop.order(customer, [
      [limes, '3'],
      [rice, '10'],
      [gone, '1'],
    ]),
    ['3', '8', '1'],
  );
  await shop.order(customer, [[rice, '6']]);
  await shop.order(customer, [[other, '9']], {draft: true});
  await manager.cancelOrder({...at(await shop.order(customer, [[rice, '70']])), body: {}});
  await shop.order(await server.addUser('customer'), [[other, '1']]);
  await manager.updateProduct({...at(gone), body: {archived: true}});

  expect(await manager.getOrderGuide({params})).toMatchObject({
    usual: [
      {id: rice.id, lastQty: '6', available: '84'},
      {id: limes.id, lastQty: '3', available: '-3'},
    ],
    remainders: [{productId: rice.id, qty: '2', dueDate: '2027-01-06'}],
    credit: {limit: '500.00', left: '336.00'},
  });

  await manager.updateProduct({...at(other), body: {sku: 'PRO'}});
  const suggested = async q => (await manager.suggestProducts({params, query: {q}})).products.map(({id}) => id);
  expect(await suggested('product')).toEqual([rice.id, limes.id, other.id]);
  expect(await suggested('pro')).toEqual([other.id, rice.id, limes.id]);
  await manager.updateProduct({...at(rice), body: {name: 'Chocolate'}});
  await manager.updateProduct({...at(other), body: {name: 'Diet cola'}});
  expect(await suggested('cola')).toEqual([other.id, rice.id]);
});

test.skipIf(onPostgres)("the guide passes over the rest of a customer's history", async ({server, shop}) => {
  await shop.deliver(await shop.order(server.customer, [[await shop.product(), '2']]), ['1']);
  const ctx = await server.run(async context => context);
  const reads = await tableReads(server.db, db => getOrderGuide({...ctx, db}, server.customer.user.partyId));
  const history = reads.map(read => read.how).filter(how => /^\w+ (orders|outstanding)\b/.test(how));
  expect(history.length).toBeGreaterThan(2);
  expect(history.filter(how => !/_open|status=/.test(how))).toEqual([]);
});
