import {addProduct, assignRice, button, expect, expectAccessible, heading, placeOrder, shown, test} from './support';

test('a new order rings the bell, and its notification opens it and is then read', async ({openAs, server}) => {
  const rice = await addProduct(server, {name: 'Jasmine rice'});
  const page = await openAs(server.manager);
  await expect(button(page, 'Notifications')).toBeVisible();
  const order = await placeOrder(server, [{productId: rice.id, qty: '2'}]);

  await button(page, 'Notifications, 1 unread').click();
  await expect(page.getByRole('img', {name: 'Unread'})).toBeVisible();
  await expectAccessible(page);
  await button(page, new RegExp(`New order ${order.code}.*Unread`)).click();
  await expect(heading(page, new RegExp(order.code))).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Notifications')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Unread'})).toHaveCount(0);
});

test('a driver’s new orders are one notice, which opens to each of them', async ({openAs, server}) => {
  const [first] = await assignRice(server, 3);
  const page = await openAs(server.driver, 'notifications');
  await expect(page.getByRole('img', {name: 'Unread'})).toHaveCount(1);
  await button(page, /3 orders: Assigned/).click();
  await expect(shown(page, `${first.code}: Assigned`)).toBeVisible();
  await expect(page.getByRole('img', {name: 'Unread'})).toHaveCount(0);
});

test('offline, a list keeps its last copy, and catches up by itself afterwards', async ({openAs, server}) => {
  const rice = await addProduct(server, {name: 'Jasmine rice'});
  const first = await placeOrder(server, [{productId: rice.id, qty: '2'}]);
  const page = await openAs(server.manager, 'notifications');
  await expect(shown(page, `New order ${first.code}`)).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(first.code);

  // The phone has signal, but the server does not answer: the copy has to come from the disk.
  const isApi = url => !url.pathname.startsWith('/app/');
  await page.context().route(isApi, route => route.abort());
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(shown(page, `New order ${first.code}`)).toBeVisible();

  const second = await placeOrder(server, [{productId: rice.id, qty: '3'}]);
  await page.context().unroute(isApi);
  await expect(button(page, new RegExp(`New order ${second.code}.*Unread`))).toBeVisible();
  await expect(shown(page, 'You are offline')).toHaveCount(0);
});
