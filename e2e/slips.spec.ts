import {at, shopOf} from '../server/test/harness/shop';
import {addProduct, button, expect, field, heading, placeOrder, RICE, sheet, shown, tab, test} from './support';

test("a manager's slips of the finger cost nothing", async ({server, openAs}) => {
  const {manager} = server;
  await manager.updateSettings({body: {currency: 'VND'}});
  const rice = await addProduct(server, {name: RICE, salePrice: '150000'});
  const salt = await addProduct(server, {name: 'Salt', unit: 'kg', salePrice: '9000', stock: '20'});
  await addProduct(server, {name: 'Rice cakes', salePrice: '9000'});
  const page = await openAs(manager, `product-form?productId=${rice.id}`, {viewport: {width: 390, height: 560}});

  await test.step('a price in dong is thousands, a failed field comes into view, and a clash is shown', async () => {
    await field(page, 'Name').fill('');
    await field(page, 'Sale price').fill('185.000');
    await button(page, 'Archive').scrollIntoViewIfNeeded();
    await button(page, 'Save').click();
    await expect(field(page, 'Name')).toBeInViewport();
    await field(page, 'Name').fill(RICE);
    await manager.updateProduct({...at(rice), body: {salePrice: '160000'}});
    await button(page, 'Save').click();
    await expect(shown(page, 'Somebody else has changed this to “160000”')).toBeInViewport();
    await button(page, 'Save').click();
    await expect.poll(() => manager.getProduct(at(rice))).toMatchObject({salePrice: '185000'});
    await expect(heading(page, 'Orders')).toBeVisible();
  });

  await test.step("a new order's alert opens it", async () => {
    const {id, code} = await placeOrder(server, [{productId: rice.id, qty: '1'}]);
    await page.getByRole('alert').filter({hasText: code}).click();
    await expect(page).toHaveURL(new RegExp(id));
  });

  await test.step('a run keeps its materials, takes one step for a double tap, and queries a large figure', async () => {
    const materials = [{productId: salt.id, qty: '1.5'}];
    const body = {productId: rice.id, plannedQty: '40', dueDate: '2100-01-01', managerName: 'Hoa', materials};
    const run = await manager.createProductionOrder({body});
    await page.goto(`${server.url}/app/production/${run.id}`);
    await button(page, 'More actions').click();
    await button(page, 'Edit').click();
    await button(page, /^Product: /).click();
    await button(sheet(page), /^Rice cakes/).click();
    await button(page, 'Save').click();

    await button(page, 'Start production').dblclick();
    await button(page, 'Finish production').click();
    await field(page, 'Salt').fill('1500');
    await button(page, 'Finish and update stock').dblclick();
    await expect(shown(page, /Salt: 1,500\skg, against 1.5\skg expected/)).toBeVisible();
    await button(page, 'No, correct it').click();
    expect(await (await shopOf(server)).stock(salt)).toBe('20');
  });
});

test("a cart drops a line typed to 0, never repeats a colleague's order, and stays with its company", async ({
  server,
  openAs,
}) => {
  const {customer} = server;
  const [rice, limes] = [
    await addProduct(server, {name: RICE}),
    await addProduct(server, {name: 'Limes', sku: 'LM-1'}),
  ];
  const lines = [rice, limes].map(({id}) => ({productId: id, qty: '20'}));
  const draft = await customer.createOrder({body: {lines, draft: true}});
  const page = await openAs(customer, `orders/${draft.id}`);
  await button(page, 'More actions').click();
  await button(sheet(page), /^Edit/).click();
  await field(page, 'Quantity of Limes').fill('2.5kg');
  await field(page, 'Note for the warehouse').click();
  await expect(heading(page, 'Check the quantity')).toBeVisible();
  await field(sheet(page), 'Limes').fill('2.5');
  await button(page, 'Done').click();

  await customer.placeDraft({...at(draft), body: {}});
  await expect(shown(page, `${draft.code} has already been placed`)).toBeVisible();
  await expect(button(page, 'Place order')).toBeHidden();
  await button(page, 'Make this a new order').click();
  await field(page, `Quantity of ${RICE}`).fill('0');
  await button(page, 'Place order').dispatchEvent('click');
  await expect(heading(page, 'My orders')).toBeVisible();
  expect((await customer.listOrders()).items[0]).toMatchObject({previewLines: [{name: 'Limes', qty: '2.5'}]});

  await tab(page, 'Catalogue').click();
  await button(page, /^Groceries/).click();
  await expect(shown(page, 'LM-1')).toBeVisible();
  await button(page, 'Add Limes').dblclick();
  await button(page, 'More Limes').dblclick();
  await expect(field(page, 'Quantity of Limes')).toHaveValue('3');
  await field(page, 'Quantity of Limes').fill('1,500');
  await tab(page, 'Cart').click();
  await button(page, 'Keep 3').waitFor();
  await button(page, 'Keep 3').click();
  await tab(page, 'Cart').click();
  await expect(button(page, 'Place order')).toBeVisible();

  const {partyId} = (await server.addUser('customer')).user;
  await server.db.updateTable('users').set({partyId}).where('id', '=', customer.user.id).execute();
  await page.reload();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});
