import {afterAll, expect, test} from 'vitest';
import {notify} from '../src/modules/notifications/notify';
import {startTestServer} from './harness';
import {at, shopOf} from './harness/shop';

const server = await startTestServer();
afterAll(server.close);

const tell = (userId: string, params: Record<string, string>) =>
  server.run(ctx => notify(ctx, {to: {userIds: [userId]}, kind: 'status_changed', params, orderId: null}));

test('a notification is worded in the language that its reader has when reading it', async () => {
  const driver = await server.addUser('driver');
  await tell(driver.user.id, {code: 'SO-1', status: 'in_transit', party: 'Corner Shop'});
  expect((await driver.listNotifications()).items).toMatchObject([{title: 'SO-1: In transit', read: false}]);
  await driver.updateMe({body: {locale: 'vi'}});
  expect((await driver.listNotifications()).items).toMatchObject([{title: 'SO-1: Đang giao', status: 'in_transit'}]);
});

test("a company's name stays text in a notification", async () => {
  const driver = await server.addUser('driver');
  const party = '<b>A & B</b> $t(shortfall.title) {{code}} $&';
  await tell(driver.user.id, {code: 'SO-1', status: 'placed', party});
  expect((await driver.listNotifications()).items[0].body).toContain(party);
});

test('notifications come newest first, page by page, and only their reader can mark them', async () => {
  const driver = await server.addUser('driver');
  for (const code of ['A', 'B', 'C']) await tell(driver.user.id, {code, status: 'placed', party: 'Shop'});
  const first = await driver.listNotifications({query: {limit: 2}});
  const second = await driver.listNotifications({query: {limit: 2, cursor: first.nextCursor}});
  expect([...first.items, ...second.items].map(item => item.title[0])).toEqual(['C', 'B', 'A']);
  expect(second.nextCursor).toBeNull();

  const params = {id: first.items[0].id};
  await expect(server.manager.readNotification({params})).rejects.toMatchObject({status: 404});
  expect(await driver.readNotification({params})).toMatchObject({read: true});
  expect(await driver.countUnreadNotifications()).toEqual({count: 2});
  await server.manager.readAllNotifications({body: {ids: [first.items[1].id]}});
  await driver.readAllNotifications({body: {ids: [second.items[0].id]}});
  expect(await driver.countUnreadNotifications()).toEqual({count: 1});
  await driver.readAllNotifications();
  expect(await driver.countUnreadNotifications()).toEqual({count: 0});
});

test('a customer’s own order counts as read, and a credit note is news', async () => {
  const {customer, manager} = server;
  const shop = await shopOf(server);
  const order = await customer.createOrder({body: {lines: [{productId: (await shop.product()).id, qty: '1'}]}});
  expect(await shop.notices(customer, order)).toMatchObject([{read: true}]);
  expect(await shop.notices(manager, order)).toMatchObject([{read: false}]);

  const {lines} = await shop.deliver(order);
  const body = {lines: [{lineId: lines[0].id, qty: '0.5', reason: 'Torn'}]};
  const returned = await manager.createReturn({...at(order), body});
  await manager.resolveOutstanding({...at((await shop.open(customer))[0]), body: {outcome: 'write_off'}});
  expect((await shop.notices(customer, returned))[0]).toMatchObject({
    title: 'Credit note CN-000001',
    body: `$5.00 is credited to you for ${returned.code}.`,
    read: false,
  });
});
