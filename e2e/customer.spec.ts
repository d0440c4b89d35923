import type {Page} from '@playwright/test';
import type {TestServer} from '../server/test/harness';
import {at} from '../server/test/harness/shop';
import {addProduct, button, expect, expectAccessible, field, heading, sheet, shown, tab, test} from './support';
import {orderTile, RICE} from './support/driver';

async function fillCart(page: Page, name = RICE) {
  await page.getByRole('searchbox').fill(name);
  await button(page, `Add ${name}`).click();
  await button(page, `More ${name}`).click();
  await tab(page, 'Cart').click();
}

const isOrders = (url: URL) => url.pathname === '/orders' && !url.search;
const ordersOf = async ({customer}: TestServer) => (await customer.listOrders()).items;

test('Acceptance 3: Placing an order', async ({server, openAs}) => {
  await addProduct(server, {name: RICE});
  const [page, manager] = [await openAs(server.customer, 'cart'), await openAs(server.manager, 'notifications')];
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await button(page, 'Browse the catalogue').click();
  await button(page, /^Groceries/).click();
  await button(page, `Add ${RICE}`).click();
  await button(page, `More ${RICE}`).click();
  await expectAccessible(page);
  await tab(page, 'Cart').click();
  await field(page, 'Note for the warehouse').fill('Back door');
  await expectAccessible(page);
  await button(page, 'Place order').click();

  await expect(heading(page, 'My orders')).toBeVisible();
  const [order] = await ordersOf(server);
  await expect(orderTile(page, order!.code)).toContainText('Placed');
  expect(await server.manager.getOrder(at(order!))).toMatchObject({note: 'Back door', lines: [{qtyOrdered: '2'}]});
  await expect(shown(manager, `New order ${order!.code}`).first()).toBeVisible();
  await expectAccessible(page);
});

test("nested categories show the customer's own prices", async ({server, openAs}) => {
  const {manager, customer} = server;
  const rice = await addProduct(server, {name: RICE});
  await addProduct(server, {name: 'Fish sauce'});
  const grains = await manager.createCategory({body: {name: 'Grains', parentId: rice.categoryId}});
  await manager.updateProduct({...at(rice), body: {categoryId: grains.id}});
  await manager.setCustomerPrice({params: {id: customer.user.partyId!, productId: rice.id}, body: {price: '11.25'}});
  const page = await openAs(customer);
  await button(page, /^Groceries/).click();
  await button(page, /^Grains/).click();
  await expect(shown(page, '$11.25 / bag')).toBeVisible();
  await expect(shown(page, 'Fish sauce')).toHaveCount(0);
  await button(page, 'Back to Groceries').click();
  await expect(shown(page, 'Fish sauce')).toBeVisible();
});

test('a cart survives a restart, and shows a changed price or a withdrawn product before placing', async ({
  server,
  openAs,
}) => {
  const [rice, limes] = [await addProduct(server, {name: RICE}), await addProduct(server, {name: 'Limes'})];
  const page = await openAs(server.customer, '', {serviceWorkers: 'block'});
  await fillCart(page);
  await tab(page, 'Catalogue').click();
  await fillCart(page, 'Limes');
  await server.manager.updateProduct({...at(limes), body: {archived: true}});
  await page.reload();
  await expect(shown(page, /^No longer available$/)).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  await button(page, 'Remove Limes').click();

  await server.manager.updateProduct({...at(rice), body: {salePrice: '14', name: 'Fragrant rice', unit: 'sack'}});
  await page.reload();
  await expect(field(page, 'Quantity of Fragrant rice')).toHaveValue('2');
  await expect(shown(page, 'Now sold by the sack, not the bag')).toBeVisible();
  await expect(shown(page, 'Price changed from $12.50')).toBeVisible();
  const raisePrice = () => server.manager.updateProduct({...at(rice), body: {salePrice: '15'}});
  await page.route(isOrders, route => raisePrice().then(() => route.continue()), {times: 1});
  await button(page, 'Place order').click();
  await expect(shown(page, '$15.00 / sack')).toBeVisible();
  expect(await ordersOf(server)).toEqual([]);
  await button(page, 'Place order').click();
  await expect.poll(() => ordersOf(server)).toMatchObject([{total: '30.00'}]);
});

test('placing fails at once offline, and an order whose answer was lost is not placed twice', async ({
  server,
  openAs,
}) => {
  await addProduct(server, {name: RICE});
  const page = await openAs(server.customer, '', {serviceWorkers: 'block'});
  await fillCart(page);
  await field(page, 'Note for the warehouse').fill('Before nine');
  await page.context().setOffline(true);
  await button(page, 'Place order').click();
  await expect(shown(page, 'There is no connection to the server')).toBeVisible();
  await page.context().setOffline(false);

  await page.route('**/keys/close', route => route.abort());
  await page.route(isOrders, route => route.fetch().then(() => route.abort()), {times: 1});
  await button(page, 'Place order').click();
  await expect(shown(page, 'it is not known yet whether that was saved').last()).toBeVisible();
  await field(page, 'Note for the warehouse').fill('Before eight');
  await page.reload();
  await button(page, 'Place order').click();
  await expect(shown(page, 'It is not known yet whether the last one was saved')).toBeVisible();

  await page.unroute('**/keys/close');
  const {code} = (await ordersOf(server))[0]!;
  await expect(heading(page, `${code} was saved`)).toBeVisible();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await button(sheet(page), 'Show it').click();
  await expect(shown(page, 'Before nine')).toBeVisible();
  expect(await ordersOf(server)).toHaveLength(1);
});

test('a draft is saved, edited in the cart, placed, cancelled and ordered again', async ({server, openAs}) => {
  await addProduct(server, {name: RICE});
  const page = await openAs(server.customer);
  await fillCart(page);
  await button(page, 'Save as draft').click();
  await expect(heading(page, 'My orders')).toBeVisible();
  const {code} = (await ordersOf(server))[0]!;
  await orderTile(page, code).click();
  await button(page, 'More actions').click();
  await button(sheet(page), /^Edit/).click();
  await expect(shown(page, `You are editing draft ${code}.`)).toBeVisible();
  await field(page, `Quantity of ${RICE}`).fill('0,5');
  await tab(page, 'My orders').click();
  await orderTile(page, code).click();
  await button(page, 'Place order').click();
  await expect(shown(page, 'You have changed this draft in the cart')).toBeVisible();
  await button(page, 'Place order').click();
  await expect.poll(() => ordersOf(server)).toMatchObject([{code, status: 'placed', total: '6.25'}]);

  await orderTile(page, code).click();
  await button(page, 'Cancel order').click();
  await button(sheet(page), 'Cancel order').click();
  await button(page, 'Order again').click();
  await expect(field(page, `Quantity of ${RICE}`)).toHaveValue('0.5');
});

test('a draft whose price has changed opens in the cart instead of being placed', async ({server, openAs}) => {
  const rice = await addProduct(server, {name: RICE});
  const draft = await server.customer.createOrder({body: {lines: [{productId: rice.id, qty: '2'}], draft: true}});
  await server.manager.updateProduct({...at(rice), body: {salePrice: '14'}});
  const page = await openAs(server.customer, `orders/${draft.id}`);
  await button(page, 'Place order').click();
  await expect(shown(page, 'Price changed from $12.50')).toBeVisible();
  expect(await ordersOf(server)).toMatchObject([{status: 'draft'}]);
  await button(page, 'Place order').click();
  await expect.poll(() => ordersOf(server)).toMatchObject([{status: 'placed', total: '28.00'}]);
});
