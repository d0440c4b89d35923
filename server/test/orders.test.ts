import {expect} from 'vitest';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const refusal = code => ({code});

test('the same product twice at one price becomes one line, and the price is frozen', async ({server, shop}) => {
  const [rice, oil] = [await shop.product('12.5'), await shop.product('3')];
  const order = await shop.order(server.customer, [
    [rice, '2'],
    [oil, '1'],
    [rice, '3'],
    [rice, '1', '10'],
  ]);
  await server.manager.updateProduct({...at(rice), body: {salePrice: '99'}});
  const {lines, total} = await server.customer.getOrder(at(order));
  expect(lines.map(line => [line.qtyOrdered, line.unitPrice])).toEqual([
    ['5', '12.50'],
    ['1', '3.00'],
    ['1', '10.00'],
  ]);
  expect(total).toBe('75.50');
});

test('a customer may not set a price, order for another company or buy', async ({server, shop}) => {
  const line = {productId: (await shop.product()).id, qty: '1'};
  const other = await server.addUser('customer');
  for (const body of [
    {lines: [{...line, unitPrice: '1'}]},
    {lines: [line], partyId: other.user.partyId},
    {lines: [line], type: 'purchase'},
  ]) {
    await expect(server.customer.createOrder({body})).rejects.toMatchObject(refusal('forbidden'));
  }
  await expect(server.customer.createOrder({body: {lines: [{...line, expectedPrice: '9'}]}})).rejects.toMatchObject({
    code: 'price_changed',
    params: {price: '10.00'},
  });
});

test('the due date follows the delivery days and the cut-off', async ({server, shop}) => {
  const lines = [{productId: (await shop.product()).id, qty: '1'}];
  const place = dueDate => server.customer.createOrder({body: {lines, dueDate}});
  await server.manager.updateSettings({body: {deliveryDays: [1, 3, 5], cutOffTime: '15:00'}});
  expect((await place()).dueDate).toBe('2027-01-06');
  server.setClock('2027-01-05T15:00:00Z');
  expect((await place()).dueDate).toBe('2027-01-08');
  await expect(place('2027-01-06')).rejects.toMatchObject(refusal('date_too_soon'));
  await expect(place('2027-01-09')).rejects.toMatchObject(refusal('not_a_delivery_day'));
  await expect(place('2027-01-04')).rejects.toMatchObject(refusal('date_in_past'));
});

test('a draft is seen only by the side that wrote it, and takes the price of the day it is placed', async ({
  server,
  shop,
}) => {
  const {manager, customer} = server;
  const rice = await shop.product('10');
  const theirs = await customer.createOrder({body: {lines: [{productId: rice.id, qty: '1'}], draft: true}});
  const ours = await shop.order(customer, [[rice, '1', '8']], {draft: true});
  expect((await manager.listOrders()).items.map(order => order.id)).toEqual([ours.id]);
  expect((await customer.listOrders()).items.map(order => order.id)).toEqual([theirs.id]);
  await expect(manager.placeDraft(at(theirs))).rejects.toMatchObject({status: 404});

  await manager.updateProduct({...at(rice), body: {salePrice: '11'}});
  expect(await customer.placeDraft(at(theirs))).toMatchObject({status: 'placed', total: '11.00'});
  expect(await manager.placeDraft(at(ours))).toMatchObject({status: 'placed', total: '8.00'});
  expect((await customer.listOrders()).items).toHaveLength(2);
});

test('an order past the credit limit is placed, and waits for an approval that the customer never sees', async ({
  server,
  shop,
}) => {
  const {manager, customer} = server;
  await manager.updateParty({params: {id: customer.user.partyId}, body: {creditLimit: '100'}});
  const rice = await shop.product('10');
  await shop.deliver(await shop.order(customer, [[rice, '4']]));
  expect((await shop.order(customer, [[rice, '6']])).overCreditLimit).toBe(false);
  const held = await shop.order(customer, [[rice, '0.1']]);
  expect(held.overCreditLimit).toBe(true);
  await expect(shop.check(held)).rejects.toMatchObject(refusal('over_credit_limit'));
  await manager.acknowledgeOrder({...at(held), body: {approveOverLimit: true}});
  expect((await shop.check(held)).status).toBe('checked');
  expect(JSON.stringify(await customer.getOrder(at(held)))).not.toMatch(/credit/i);
});

test('amending keeps frozen prices and removed lines, and tells the customer', async ({server, shop}) => {
  const [rice, oil, salt] = [await shop.product('10'), await shop.product('3'), await shop.product('1')];
  const order = await shop.order(server.customer, [
    [rice, '2'],
    [oil, '1'],
  ]);
  await server.manager.updateProduct({...at(rice), body: {salePrice: '99'}});
  const body = {
    revision: order.revision,
    lines: [
      {productId: rice.id, qty: '5'},
      {productId: salt.id, qty: '1'},
    ],
  };
  const amended = await server.manager.amendOrder({...at(order), body});
  expect(amended).toMatchObject({total: '51.00', revision: 2, removedLines: [{productId: oil.id}]});
  expect(amended.lines[0].id).toBe(order.lines[0].id);
  expect((await shop.notices(server.customer, order))[0].kind).toBe('lines_changed');
  await expect(server.manager.amendOrder({...at(order), body})).rejects.toMatchObject(refusal('order_changed'));
  await expect(shop.check(order)).rejects.toMatchObject(refusal('lines_mismatch'));
});

test('two managers acting at once have one effect', async ({server, shop}) => {
  const rice = await shop.product();
  const purchase = await shop.order(server.supplier, [[rice, '20', '2']]);
  const results = await Promise.allSettled([shop.check(purchase), shop.check(purchase), shop.check(purchase)]);
  expect(results.map(result => result.reason?.code ?? 'done').sort()).toEqual([
    'done',
    'order_changed',
    'order_changed',
  ]);
  expect(await shop.stock(rice)).toBe('20');
});

test('a short receipt is owed by the supplier, and an excess is only a discrepancy', async ({server, shop}) => {
  const [rice, oil] = [await shop.product(), await shop.product()];
  const order = await shop.order(server.supplier, [
    [rice, '20', '2'],
    [oil, '5', '3'],
  ]);
  const received = await shop.check(order, ['18', '6']);
  expect(received.discrepancyTotal).toBe('7.00');
  expect(received.discrepancies.map(each => each.difference)).toEqual(['-2', '1']);
  expect([await shop.stock(rice), await shop.stock(oil)]).toEqual(['18', '6']);
  expect(await shop.open(server.supplier)).toMatchObject([{qty: '2', partyKind: 'supplier'}]);

  await shop.check(await shop.followUp(order), ['1'], {expectRest: false});
  expect(await shop.open(server.supplier)).toEqual([]);
  expect(await shop.stock(rice)).toBe('19');
});

test('an order that is loaded in full is not short, whoever else waits for its goods', async ({server, shop}) => {
  const rice = await shop.product('10', '8');
  const first = await shop.order(server.customer, [[rice, '6']]);
  const second = await shop.order(server.customer, [[rice, '6']]);
  expect([await shop.check(first), await shop.read(second)].map(order => order.shortOfStock)).toEqual([false, true]);
});

test('a stopped order keeps its status, leaves the working lists and frees its stock', async ({server, shop}) => {
  const {manager} = server;
  const rice = await shop.product('10', '8');
  const order = await shop.dispatch(await shop.order(server.customer, [[rice, '10']]), ['8']);
  expect(order).toMatchObject({shortOfStock: true, lines: [{stockAvailable: '-2'}]});
  await expect(manager.cancelOrder(at(order))).rejects.toMatchObject(refusal('order_changed'));

  const stopped = await manager.stopOrder({...at(order), body: {reason: 'Unpaid bills'}});
  expect(stopped.status).toBe('assigned');
  expect((await manager.countOrders({query: {type: 'sales'}})).open).toBe(0);
  expect((await server.driver.listDeliveries()).items).toEqual([]);
  expect(await manager.getProduct(at(rice))).toMatchObject({reserved: '0'});
  expect((await manager.listVanItems()).items).toMatchObject([{qty: '8'}]);
  expect(JSON.stringify(await server.customer.getOrder(at(order)))).not.toContain('Unpaid');
});

test('a new driver accepts again, and the status does not go back', async ({server, shop}) => {
  const second = await server.addUser('driver');
  const order = await shop.dispatch(await shop.order(server.customer, [[await shop.product(), '1']]));
  await server.driver.acceptDelivery({...at(order), body: {lat: 10.5, lng: 106.5}});
  await server.driver.startDelivery(at(order));
  expect(await shop.assign(order, second)).toMatchObject({status: 'in_transit', acceptedAt: null});
  await expect(server.driver.getOrder(at(order))).rejects.toMatchObject({status: 404});
  expect((await second.acceptDelivery(at(order))).status).toBe('in_transit');

  const {events} = await shop.read(order);
  expect(events[0].kind).toBe('driver_accepted');
  expect(events.find(event => event.status === 'accepted')).toMatchObject({lat: 10.5, lng: 106.5});
  const seen = (await server.customer.getOrder(at(order))).events;
  expect(seen.map(event => event.status)).toEqual(['in_transit', 'accepted', 'assigned', 'checked', 'placed']);
  expect(JSON.stringify(seen)).not.toContain('106.5');
});

test('several orders are assigned all or none', async ({server, shop}) => {
  const rice = await shop.product();
  const [ready, unchecked] = [
    await shop.order(server.customer, [[rice, '1']]),
    await shop.order(server.customer, [[rice, '1']]),
  ];
  await shop.check(ready);
  const body = {driverId: server.driver.user.id, orders: [{id: ready.id}, {id: unchecked.id}]};
  await expect(server.manager.assignOrders({body})).rejects.toMatchObject(refusal('order_changed'));
  expect((await shop.read(ready)).driverId).toBeNull();
  await shop.check(unchecked);
  await server.manager.assignOrders({body});
  expect((await server.manager.listDrivers()).items).toMatchObject([{openDeliveries: 2}]);
});

test('working lists page by due date, and search ignores case and accents', async ({server, shop}) => {
  const {manager, customer} = server;
  await manager.updateParty({params: {id: customer.user.partyId}, body: {name: 'Quán Đông Łódź'}});
  const lines = [[await shop.product(), '1']];
  const later = await shop.order(customer, lines, {dueDate: '2027-01-09'});
  const sooner = await shop.order(await server.addUser('customer'), lines, {dueDate: '2027-01-05'});
  const list = async query => (await manager.listOrders({query})).items.map(order => order.code);

  const first = await manager.listOrders({query: {view: 'to_check', limit: 1}});
  expect([first.items[0].code, ...(await list({view: 'to_check', cursor: first.nextCursor}))]).toEqual([
    sooner.code,
    later.code,
  ]);
  server.setClock('2027-01-06T09:00:00Z');
  expect(await list({view: 'late'})).toEqual([sooner.code]);
  expect(await manager.countOrders({query: {type: 'sales'}})).toMatchObject({to_check: 2, late: 1});
  for (const q of ['dong LODZ', later.code.toLowerCase(), later.code.slice(3)])
    expect(await list({q})).toEqual([later.code]);
  expect(await list({q: '%'})).toEqual([]);
  expect((await customer.listOrders({query: {q: sooner.code}})).items).toEqual([]);
});

test('an order of 2,000 lines goes through, and one past a limit is refused by name', async ({server, shop}) => {
  const rice = await shop.product();
  const lines = count => Array.from({length: count}, (_, i) => [rice, '2', String(i + 1)]);
  const order = await shop.order(server.customer, lines(2000));
  await shop.deliver(
    order,
    order.lines.map(() => '1'),
  );
  expect((await shop.followUp(order)).lineCount).toBe(2000);
  await expect(shop.order(server.customer, lines(2001))).rejects.toThrow('2,000 lines');
  await expect(shop.order(server.customer, [[rice, '999999999', '999999']])).rejects.toMatchObject(
    refusal('total_too_large'),
  );
  await expect(
    shop.order(server.customer, [
      [rice, '999999999'],
      [rice, '1'],
    ]),
  ).rejects.toMatchObject(refusal('line_too_large'));
});
