import {nextToCheck} from '@wdm/domain';
import {expect} from 'vitest';
import {moveStopToEnd} from '../src/workflows/moveStops';
import {getVanClosing} from '../src/views/days/closing';
import {getDay} from '../src/views/days/day';
import {onPostgres} from './harness';
import {tableReads} from './harness/queryPlans';
import {pdfPages} from './harness/pdf';
import {at} from './harness/shop';
import {shopTest} from './harness/shopTest';
import {TODAY, TOMORROW, townOf} from './harness/vans';

const test = shopTest.extend({town: async ({server, shop}, provide) => provide(await townOf(server, shop))});
const vanOf = (driver, day = TODAY) => ({params: {day, driverId: driver.user.id}});

test('orders follow their round, and the check alone gives them to its driver', async ({server, shop, town}) => {
  const {manager, driver} = server;
  const [c, d, a, secondA] = await town.order('CDAA');
  expect([await town.stops(driver), await town.stops(null)]).toEqual(['AC', 'D']);
  expect(await town.van(driver)).toMatchObject({roundName: 'North', state: 'to_load', stopCount: 2, orderCount: 3});
  expect((await driver.listDeliveries()).items).toEqual([]);
  expect(await shop.read(a)).toMatchObject({driverId: null, plannedDriverId: driver.user.id});
  expect(nextToCheck(await town.van(driver)).order.id).toBe(c.id);

  expect(await shop.check(c)).toMatchObject({status: 'assigned', driverId: driver.user.id});
  expect(await shop.check(d)).toMatchObject({status: 'checked', driverId: null});
  expect((await driver.listDeliveries()).items).toMatchObject([{id: c.id, stop: 2}]);
  const {items} = await manager.listOrders({query: {vans: 'true'}});
  const onVan = stop => ({driverId: driver.user.id, driverName: driver.user.displayName, stop});
  expect(items.map(order => [order.id, order.van])).toEqual([
    [secondA.id, onVan(1)],
    [a.id, onVan(1)],
    [d.id, null],
    [c.id, onVan(2)],
  ]);
  expect((await town.customers.A.listOrders({query: {vans: 'true'}})).items[0]).not.toHaveProperty('van');
});

test("a follow-up goes to the manager's choice, else its round, else who was short", async ({server, shop, town}) => {
  const {manager, driver} = server;
  const followUp = await shop.followUp(await shop.deliver((await town.order('D'))[0], ['8']));
  expect(await town.stops(driver, TOMORROW)).toBe('D');
  await manager.createRound({body: {name: 'South', driverId: town.spare.user.id, partyIds: town.ids('D')}});
  expect(await town.stops(town.spare, TOMORROW)).toBe('D');
  await shop.assign(followUp, driver);
  expect((await shop.check(followUp)).driverId).toBe(driver.user.id);
});

test('reordering changes that day alone, and raises no revision', async ({server, shop, town}) => {
  const {manager, driver} = server;
  const [a, b] = await town.order('ABC');
  await town.order('ABC', TOMORROW);
  const {revision} = await shop.check(a);
  await manager.planVan({...vanOf(driver), body: {partyIds: town.ids('CB')}});
  expect([await town.stops(driver), await town.stops(driver, TOMORROW)]).toEqual(['CBA', 'ABC']);
  expect((await driver.listDeliveries()).items).toMatchObject([{stop: 3, revision}]);
  expect((await shop.read(b)).revision).toBe(b.revision);
});

test("a reorder from a screen that is out of date does not undo another manager's move", async ({server, town}) => {
  const {manager, driver} = server;
  const [, b] = await town.order('ABC');
  await manager.moveToVan({body: {driverId: town.spare.user.id, orderIds: [b.id]}});
  await manager.planVan({...vanOf(driver), body: {partyIds: town.ids('CBA'), orderOnly: true}});
  expect([await town.stops(driver), await town.stops(town.spare)]).toEqual(['CA', 'B']);
});

test('a van that is handed over keeps its order, and leaves what is delivered', async ({server, shop, town}) => {
  const {manager, driver} = server;
  const [a, b, c, d] = await town.order('ABCD');
  const toSpare = orders => manager.moveToVan({body: {driverId: town.spare.user.id, orderIds: orders.map(o => o.id)}});
  await toSpare([d]);
  await shop.deliver(a);
  await shop.check(b);
  expect(await toSpare([c, a, b])).toEqual({moved: 2});
  expect(await toSpare([c, a, b])).toEqual({moved: 0});
  expect([await town.stops(driver), await town.stops(town.spare)]).toEqual(['A', 'DCB']);
  expect((await town.spare.listDeliveries()).items).toMatchObject([{id: b.id, stop: 3}]);
});

test('on a van that was arranged, a later order and a stop that comes back take their places on the round', async ({
  server,
  town,
}) => {
  const {manager, driver} = server;
  const [, d] = await town.order('CD');
  const move = (order, to) => manager.moveToVan({body: {driverId: to.user.id, orderIds: [order.id]}});
  await move(d, driver);
  const [a] = await town.order('A');
  expect(await town.stops(driver)).toBe('ACD');
  await move(a, town.spare);
  await move(a, driver);
  expect(await town.stops(driver)).toBe('ACD');
  await manager.planVan({...vanOf(driver), body: {partyIds: town.ids('C')}});
  await town.order('B');
  expect(await town.stops(driver)).toBe('CABD');
});

test.skipIf(onPostgres)('a day and a van to close are read without their history', async ({server, shop, town}) => {
  await shop.deliver((await town.order('A'))[0], ['8']);
  const ctx = await server.run(async context => context);
  const read = db => Promise.all([getDay({...ctx, db}, TODAY), getVanClosing({...ctx, db}, server.driver.user.id)]);
  const scans = (await tableReads(server.db, read)).map(({how}) => how).filter(how => how.startsWith('SCAN'));
  expect(scans).not.toEqual([]);
  expect(scans.filter(how => !/^SCAN users|_open/.test(how))).toEqual([]);
});

test('a customer on two vans is joined on the one that has its goods', async ({server, shop, town}) => {
  const {manager} = server;
  const [first] = await town.order('A');
  await manager.planVan({...vanOf(town.spare), body: {partyIds: town.ids('A')}});
  await shop.check(first);
  const [second] = await town.order('A');
  const splits = async () => (await manager.getDaySummary({params: {day: TODAY}})).splits;
  const [split] = await splits();
  expect(split).toMatchObject({partyName: 'A', driverId: town.spare.user.id, orderIds: [second.id]});
  await manager.moveToVan({body: split});
  expect(await splits()).toEqual([]);
});

test('today holds the overdue, and stops keep their numbers as others are delivered', async ({server, shop, town}) => {
  const {manager, driver} = server;
  const [b] = await town.order('B');
  const [a, c] = await town.order('AC', TOMORROW);
  server.setClock(`${TOMORROW}T08:00:00Z`);
  await shop.deliver(a);
  const loaded = await shop.check(b);
  await shop.check(c);
  const route = async () => (await driver.listDeliveries()).items.map(order => `${order.partyName}${order.stop}`);
  expect(await route()).toEqual(['B2', 'C3']);
  expect(await town.van(driver, TOMORROW)).toMatchObject({state: 'on_the_road', stopsDone: 1, late: 1});

  await server.run(ctx => moveStopToEnd(ctx, loaded), driver);
  expect(await route()).toEqual(['B3', 'C2']);
  await expect(manager.planVan({...vanOf(driver), body: {partyIds: []}})).rejects.toMatchObject({code: 'day_is_over'});
});

test("saving a day's order to the round keeps the place of who did not order", async ({server, town}) => {
  const {manager, driver} = server;
  await town.order('AC');
  await manager.planVan({...vanOf(driver), body: {partyIds: town.ids('CA')}});
  const saved = await manager.saveVanAsRound({...vanOf(driver), body: {roundId: town.round.id}});
  expect(saved.partyIds).toEqual(town.ids('CBA'));

  const fresh = await manager.saveVanAsRound({...vanOf(driver), body: {name: 'Tuesdays'}});
  expect(fresh).toMatchObject({driverId: driver.user.id, partyIds: town.ids('CA')});
  expect((await manager.getRound(at(town.round))).partyIds).toEqual(town.ids('B'));
});

test('a round refuses what is wrong, and a save over a change that it has not seen', async ({server, town}) => {
  const {manager, driver, supplier} = server;
  const add = fields => manager.createRound({body: {name: 'South', driverId: null, partyIds: [], ...fields}});
  await expect(add({name: 'NORTH'})).rejects.toMatchObject({code: 'round_exists'});
  await expect(add({driverId: manager.user.id})).rejects.toMatchObject({code: 'not_a_driver'});
  await expect(add({partyIds: [supplier.user.partyId]})).rejects.toMatchObject({code: 'not_a_customer'});
  await expect(add({partyIds: town.ids('DD')})).rejects.toMatchObject({status: 400});

  await add({partyIds: town.ids('B')});
  const stale = {partyIds: town.ids('CBA'), was: {partyIds: town.round.partyIds}};
  await expect(manager.updateRound({...at(town.round), body: stale})).rejects.toMatchObject({code: 'edit_conflict'});

  await town.order('A');
  await manager.deleteRound(at(town.round));
  expect([await town.stops(driver), await town.stops(null)]).toEqual(['', 'A']);
  expect((await manager.listRounds()).items).toMatchObject([{name: 'South', stopCount: 1}]);
});

test("one print has a van's totals in shelf order, its slips from the last stop, and its run sheet", async ({
  server,
  shop,
  town,
}) => {
  const {manager, driver} = server;
  const near = await manager.updateProduct({...at(await shop.product()), body: {name: 'Zaatar', shelf: 'A-2'}});
  await manager.updateProduct({...at(town.product), body: {name: 'Anise', shelf: 'A-10'}});
  await manager.updateParty({params: {id: town.ids('B')[0]}, body: {deliveryInstructions: 'Blue gate'}});
  const [a, b, d] = await town.order('ABD');
  const c = await shop.order(
    town.customers.C,
    [
      [town.product, '0.5'],
      [near, '3'],
    ],
    {dueDate: TODAY},
  );
  await shop.check(b);

  const print = query => manager.getDayPapers({params: {day: TODAY}, query}).then(pdfPages);
  const [totals, ...rest] = await print({driverId: driver.user.id});
  expect(totals).toMatch(/A-2 \S+ Zaatar kg 3 1\s+A-10 \S+ Anise kg 10.5 2/);
  expect(rest).toEqual([
    expect.stringMatching(new RegExp(`${c.code}.*Stop 3.*Zaatar.*Anise`, 's')),
    expect.stringMatching(new RegExp(`${a.code}.*Stop 1`, 's')),
    expect.stringMatching(new RegExp(`Run sheet.*${a.code}.*1 B Street\\s+Blue gate.*${b.code}.*${c.code}`, 's')),
  ]);
  expect((await print({})).filter(page => page.includes(d.code))).toHaveLength(2);

  const chosen = await pdfPages(await manager.getOrderPapers({body: {orderIds: [c.id]}}));
  expect(chosen).toEqual([
    expect.stringContaining('Anise kg 0.5'),
    expect.stringContaining('Stop 3'),
    expect.not.stringContaining(a.code),
  ]);
  await expect(manager.getDayPapers({params: {day: TOMORROW}})).rejects.toMatchObject({code: 'nothing_to_print'});
});

test("a customer's form puts it last on a round, and leaves its place alone otherwise", async ({server, town}) => {
  const {manager, supplier} = server;
  const roundId = town.round.id;
  const edit = (name, body) => manager.updateParty({params: {id: town.ids(name)[0]}, body});
  expect(await edit('D', {roundId})).toMatchObject({roundId, roundName: 'North'});
  await edit('A', {roundId, phone: '1'});
  await edit('B', {roundId: null});
  await edit('D', {roundId: null, phone: '2', was: {roundId: null, phone: ''}});
  expect((await manager.getRound(at(town.round))).partyIds).toEqual(town.ids('ACD'));
  const ofSupplier = {params: {id: supplier.user.partyId}, body: {roundId}};
  await expect(manager.updateParty(ofSupplier)).rejects.toMatchObject({code: 'not_a_customer'});
});

test('closing a van settles its goods and returns at once, and leaves the undelivered loaded', async ({
  server,
  shop,
  town,
}) => {
  const {manager, driver} = server;
  const [a, b, c, missed] = await town.order('ABCC');
  for (const order of [a, b, c, missed]) await shop.check(order);
  await driver.acceptDelivery({...at(missed), body: {}});
  await driver.startDelivery({...at(missed), body: {}});
  expect((await town.van(driver)).state).toBe('on_the_road');
  const signShort = (order, reason) =>
    shop.sign(order, [], {lines: [{lineId: order.lines[0].id, qtyDelivered: '7', reason}]});
  await signShort(a, 'damaged');
  await signShort(b, 'refused');
  const giveBack = (taker, order) =>
    taker.createReturn({...at(order), body: {lines: [{lineId: order.lines[0].id, qty: '2', reason: 'Too many'}]}});
  await giveBack(driver, a);
  await giveBack(manager, b);
  await driver.recordAttempt({...at(missed), body: {reason: 'Shut'}});
  expect(await town.van(driver)).toMatchObject({state: 'on_the_road', missed: 1, toSettle: 3});

  const params = {driverId: driver.user.id};
  const {undelivered, goods, returns} = await manager.getVanClosing({params});
  expect(undelivered).toMatchObject([
    {id: missed.id, reason: 'Shut', newDay: TOMORROW, goods: [{qty: '10'}]},
    {id: c.id, reason: null, newDay: TOMORROW},
  ]);
  expect(goods).toMatchObject([
    {partyName: 'A', qty: '3', reason: 'damaged'},
    {partyName: 'B', reason: 'refused'},
  ]);
  expect(returns).toMatchObject([{partyName: 'A', qty: '2'}]);

  const body = {
    orderIds: undelivered.map(order => order.id),
    goods: [
      {...goods[0], outcome: 'written_off'},
      {...goods[1], outcome: 'shelved'},
    ],
    returns: [{...returns[0], outcome: 'restock'}],
  };
  const stale = {...body, goods: [{...body.goods[0], qty: '4'}]};
  await expect(manager.closeVan({params, body: stale})).rejects.toMatchObject({code: 'van_changed'});
  expect(await manager.closeVan({params, body})).toMatchObject({goods: [], returns: []});
  await expect(manager.closeVan({params, body})).rejects.toMatchObject({code: 'van_changed'});

  expect(await town.van(driver)).toMatchObject({state: 'done', toSettle: 0});
  expect(await town.van(driver, TOMORROW)).toMatchObject({state: 'loading', orderCount: 4, ordersLoaded: 2});
  expect([await shop.stock(town.product), await shop.debt(town.customers.A)]).toEqual(['485', '50.00']);
});

test("closing a van before it leaves takes yesterday's goods off, and none of today's orders", async ({
  server,
  shop,
  town,
}) => {
  await shop.deliver((await town.order('A'))[0], ['8']);
  await shop.check((await town.order('B', TOMORROW))[0]);
  server.setClock(`${TOMORROW}T06:00:00Z`);
  const closing = await server.manager.getVanClosing({params: {driverId: server.driver.user.id}});
  expect(closing).toMatchObject({undelivered: [], goods: [{qty: '2'}]});
});

test('closing a van leaves alone an order whose signature is in review', async ({server, shop, town}) => {
  const {manager, driver} = server;
  const [a, b] = await town.order('AB');
  await shop.deliver(a);
  const loaded = await shop.check(b);
  await manager.amendOrder({...at(b), body: {lines: [{productId: town.product.id, qty: '6', qtyCounted: '6'}]}});
  await expect(shop.sign(loaded, ['10'], {revision: loaded.revision})).rejects.toMatchObject({status: 409});

  expect(await shop.read(b)).toMatchObject({inReview: true});
  expect(await town.van(driver)).toMatchObject({inReview: 1});
  const params = {driverId: driver.user.id};
  expect(await manager.getVanClosing({params})).toMatchObject({undelivered: [], inReview: 1});
  await expect(manager.closeVan({params, body: {orderIds: [b.id]}})).rejects.toMatchObject({code: 'van_changed'});

  const [submission] = (await manager.listSubmissions()).items;
  await manager.reviewSubmission({...at(submission), body: {outcome: 'dismissed'}});
  expect(await manager.getVanClosing({params})).toMatchObject({undelivered: [{id: b.id}], inReview: 0});
});

test('closing a van gives one credit note for a return of several lines', async ({server, shop}) => {
  const {manager, driver, customer} = server;
  const goods = [await shop.product('10', '9'), await shop.product('4', '9')].map(product => [product, '5']);
  const order = await shop.deliver(await shop.order(customer, goods));
  const lines = order.lines.map(line => ({lineId: line.id, qty: '2', reason: 'damaged'}));
  await driver.createReturn({...at(order), body: {lines}});
  const params = {driverId: driver.user.id};
  const [first, second] = (await manager.getVanClosing({params})).returns;
  const returns = [
    {id: first.id, outcome: 'restock'},
    {id: second.id, outcome: 'write_off'},
  ];
  await manager.closeVan({params, body: {returns}});
  const {entries} = await customer.getStatement({query: {from: TODAY, to: TODAY}});
  expect(entries.map(entry => `${entry.kind} ${entry.amount}`)).toEqual(['invoice 70.00', 'credit_note -28.00']);
});

test('a stopped order that was signed for brings nothing back, unless that is dismissed', async ({
  server,
  shop,
  town,
}) => {
  const {manager, driver} = server;
  const loaded = await shop.check((await town.order('A'))[0]);
  await manager.stopOrder({...at(loaded), body: {reason: 'Unpaid'}});
  await expect(shop.sign(loaded)).rejects.toMatchObject({status: 409});
  const params = {driverId: driver.user.id};
  expect(await manager.getVanClosing({params})).toMatchObject({goods: [], inReview: 1});
  await manager.reviewSubmission({...at((await manager.listSubmissions()).items[0]), body: {outcome: 'dismissed'}});
  expect(await manager.getVanClosing({params})).toMatchObject({goods: [{qty: '10'}], inReview: 0});
});
