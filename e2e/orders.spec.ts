import {addDays} from '@wdm/domain';
import {
  addProduct,
  assignRice,
  button,
  chip,
  chooseAction,
  expect,
  expectAccessible,
  field,
  orderTile,
  placeOrder,
  RICE,
  sheet,
  shown,
  tab,
  test,
} from './support';

const paramsOf = ({id}) => ({params: {id}});

test('the manager finds orders by list and by name, and assigns several at once', async ({server, openAs}) => {
  const {manager} = server;
  const lines = [{productId: (await addProduct(server, {name: RICE})).id, qty: '1'}];
  const party = await manager.createParty({body: {code: 'PHO', kind: 'customer', name: 'Phở Bà Tư', address: ''}});
  const waiting = await manager.createOrder({body: {type: 'sales', partyId: party.id, lines}});
  const loaded = [await placeOrder(server, lines), await placeOrder(server, lines)];
  for (const order of loaded) {
    await manager.checkOrder({...paramsOf(order), body: {lines: [{lineId: order.lines[0].id, qtyCounted: '1'}]}});
  }
  const page = await openAs(manager);

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('pho ba');
  await expect(orderTile(page, loaded[0].code)).toBeHidden();
  await expect(orderTile(page, waiting.code)).toBeVisible();
  await button(page, 'Search').click();

  await chip(page, 'Status…').click();
  await button(sheet(page), 'Checked').click();
  await expect(orderTile(page, loaded[0].code)).toBeVisible();
  await expect(orderTile(page, waiting.code)).toBeHidden();

  await chip(page, 'To assign').click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await expectAccessible(page);
  await button(page, 'Move to van').click();
  await button(sheet(page), new RegExp(server.driver.user.displayName)).click();
  await expect(chip(page, 'On the road')).toHaveText('On the road 2');
  expect((await server.driver.listDeliveries()).items).toHaveLength(2);
});

test('a phone order is drafted, placed, amended and repeated', async ({server, openAs}) => {
  const {manager} = server;
  await addProduct(server, {name: RICE, barcode: '9520000000011'});
  await addProduct(server, {name: 'Limes', unit: 'kg', salePrice: '4'});
  await manager.createParty({body: {code: 'HC', kind: 'customer', name: 'Harbour Café', address: ''}});
  const page = await openAs(manager);

  await button(page, 'New order').click();
  await button(page, 'Place order').click();
  await expect(shown(page, 'Add at least one line')).toBeVisible();
  await button(page, 'Customer: Choose').click();
  await button(sheet(page), 'Harbour Café').click();
  await button(page, 'Add products').click();
  await button(sheet(page), 'Add Limes').click();
  await field(sheet(page), 'Quantity of Limes').fill('2,5');
  await button(sheet(page), 'Done').click();
  await button(page, 'Scan').click();
  await expect(button(sheet(page), 'Done')).toBeVisible();
  await sheet(page).getByRole('textbox').fill('9520000000011');
  await page.keyboard.press('Enter');
  await expect(shown(page, `+1 ${RICE}`)).toBeVisible();
  await button(sheet(page), 'Done').click();
  await button(page, /^Price of Limes/).click();
  await field(sheet(page), 'Unit price').fill('3.2');
  await button(sheet(page), 'Save').click();
  await expect(shown(page, '$20.50')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();
  await button(page, 'Save draft').click();
  await chooseAction(page, 'Edit draft');
  await field(page, 'Note').fill('Side door');
  await button(page, 'Place order').click();
  await chooseAction(page, 'Change lines');
  await button(page, `Less ${RICE}`).click();
  await button(page, 'Save changes').click();
  await expect(shown(page, `Taken off the order: 1 × ${RICE}`)).toBeVisible();
  await expect(shown(page, 'Side door')).toBeVisible();

  await chooseAction(page, 'Order again');
  await button(page, 'Place order').click();
  await expect(button(page, 'Check and load')).toBeVisible();
  const totals = (await manager.listOrders()).items.map(order => [order.status, order.total]);
  expect(totals, 'a price set by hand is not repeated').toEqual([
    ['placed', '10.00'],
    ['placed', '8.00'],
  ]);
});

test('a purchase starts from low stock, and is never placed at a price the manager did not see', async ({
  server,
  openAs,
}) => {
  const {manager, supplier} = server;
  const rice = await addProduct(server, {name: RICE, stock: '4'});
  await manager.updateProduct({...paramsOf(rice), body: {lowStockLevel: '10'}});
  const price = await supplier.createPriceListItem({
    body: {productId: rice.id, unitPrice: '9', effectiveFrom: '2020-01-01'},
  });
  const page = await openAs(manager);

  await tab(page, 'Incoming').click();
  await button(page, 'New order').click();
  await button(page, /^Add 1 product from/).click();
  await expect(field(page, `Quantity of ${RICE}`)).toHaveValue('16');
  await supplier.updatePriceListItem({...paramsOf(price), body: {unitPrice: '9.5'}});
  await button(page, 'Place order').click();
  await expect(shown(page, '$152.00').first()).toBeVisible();
  expect((await supplier.listOrders()).items).toEqual([]);
  await button(page, 'Place order').click();
  await expect(button(page, 'Check and receive')).toBeVisible();

  const [order] = (await supplier.listOrders()).items;
  await button(await openAs(supplier, `orders/${order.id}`), 'Acknowledge').click();
  await expect(shown(page, /^Acknowledged$/).first()).toBeVisible();
});

test('an order over the credit limit is approved, moved to another day and stopped', async ({server, openAs}) => {
  const {manager, customer} = server;
  await manager.updateParty({params: {id: customer.user.partyId}, body: {creditLimit: '50'}});
  const order = await placeOrder(server, [
    {productId: (await addProduct(server, {name: RICE, stock: '3'})).id, qty: '10'},
  ]);
  const page = await openAs(manager, `orders/${order.id}`);

  await expect(shown(page, 'Only 3 in stock')).toBeVisible();
  await button(page, 'Approve over the limit').click();
  await expect(shown(page, 'Approved over the credit limit')).toBeVisible();
  await button(page, 'Due tomorrow').click();
  await sheet(page).getByLabel('Due date').fill(addDays(order.dueDate, 3));
  await button(sheet(page), 'Save').click();
  await chooseAction(page, 'Stop order');
  await button(sheet(page), 'Stop order').click();
  await expect(shown(sheet(page), 'Required')).toBeVisible();
  await field(sheet(page), 'Reason').fill('Shop closed');
  await button(sheet(page), 'Stop order').click();
  await expect(button(page, 'Order again')).toBeVisible();
  expect(await manager.getOrder(paramsOf(order))).toMatchObject({
    dueDate: addDays(order.dueDate, 3),
    stoppedAt: expect.any(String),
  });
});

test('the second of two managers to choose a driver is told that the order changed', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const rosa = await server.addUser('driver', {displayName: 'Rosa'});
  await server.addUser('driver', {displayName: 'Minh'});
  const page = await openAs(await server.addUser('manager'), `orders/${order.id}`);

  await button(page, 'Change driver').click();
  await server.manager.assignOrder({...paramsOf(order), body: {driverId: rosa.user.id}});
  await expect(page.getByText('Handed over to Rosa')).toBeAttached();
  await button(sheet(page), /^Minh/).click();
  await expect(shown(page, /already changed/)).toBeVisible();
  expect((await server.manager.getOrder(paramsOf(order))).driverId).toBe(rosa.user.id);
});

test('changed lines keep their prices, and never overwrite a change made meanwhile', async ({server, openAs}) => {
  const {manager} = server;
  const rice = await addProduct(server, {name: RICE});
  const order = await placeOrder(server, [{productId: rice.id, qty: '1'}]);
  await manager.updateProduct({...paramsOf(rice), body: {salePrice: '20'}});
  const page = await openAs(manager, `orders/${order.id}`);

  await chooseAction(page, 'Change lines');
  await button(page, `More ${RICE}`).click();
  await manager.amendOrder({...paramsOf(order), body: {lines: [{productId: rice.id, qty: '5'}]}});
  await button(page, 'Save changes').click();
  await button(page, 'Start again').click();
  await expect(field(page, `Quantity of ${RICE}`)).toHaveValue('5');

  await field(page, `Quantity of ${RICE}`).fill('0');
  await page.keyboard.press('Tab');
  await expect(shown(page, 'No products yet')).toBeVisible();
  await button(page, 'Add products').click();
  await button(sheet(page), `Add ${RICE}`).click();
  await field(sheet(page), `Quantity of ${RICE}`).fill('1');
  await button(sheet(page), 'Done').click();
  await button(page, 'Save changes').click();
  await expect(button(page, 'Check and load')).toBeVisible();
  expect(await manager.getOrder(paramsOf(order))).toMatchObject({total: '12.50', revision: order.revision + 2});
});
