import {shopOf} from '../server/test/harness/shop';
import {addProduct, button, expect, expectAccessible, field, RICE, sheet, shown, test} from './support';

test('a phone order is taken from the keyboard at a desk, and from the usual products on a phone', async ({
  server,
  openAs,
}) => {
  const {manager, customer} = server;
  const shop = await shopOf(server);
  const rice = await addProduct(server, {name: RICE, stock: '20'});
  const limes = await addProduct(server, {name: 'Limes', unit: 'kg', salePrice: '4', stock: '50'});
  await addProduct(server, {name: 'Basmati rice', stock: '9'});
  await addProduct(server, {name: 'Fish sauce', sku: 'FS-1', salePrice: '2', stock: '30'});
  await manager.updateParty({params: {id: customer.user.partyId!}, body: {name: 'Harbour Café', creditLimit: '300'}});
  await shop.deliver(
    await shop.order(customer, [
      [rice, '10'],
      [limes, '2.5'],
    ]),
    ['8', '2.5'],
  );

  const page = await openAs(manager, 'order-form?type=sales', {viewport: {width: 1366, height: 800}});
  await button(page, 'Customer: Choose').press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('harb\n');
  await expect(field(page, 'Add a product')).toBeFocused();
  await expect(shown(page, /Still to come from earlier orders: 2\sbags Jasmine rice/)).toBeVisible();
  await expect(shown(page, '$165.00 left of the $300.00 credit limit')).toBeVisible();

  await page.keyboard.type('rice\n12\nlim\n\nfs-1\n6\nrice');
  await expect(page.getByRole('radio', {name: /^Basmati/})).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('\n3');
  await button(page, 'Place order').click();
  await expect(shown(page, 'is not on the order yet')).toBeVisible();
  await field(page, 'Quantity').press('Enter');
  await expect(shown(page, /Only 10\sbags available/)).toBeVisible();
  await expect(shown(page, '$44.50 over the $300.00 credit limit')).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize({width: 390, height: 844});
  await expect(field(page, 'Add a product')).toBeHidden();
  await field(page, 'Quantity of Limes').fill('0');
  await button(page, 'Add products').click();
  await expect(sheet(page).getByText(/^(Jasmine|Limes|Basmati|Fish)/)).toHaveText([
    RICE,
    'Limes',
    'Basmati rice',
    'Fish sauce',
  ]);
  await button(page, 'Add Limes').click();
  await button(page, 'Done').click();
  await button(page, 'Place order').dblclick();
  await expect(shown(page, /SO-\d+ placed/)).toBeVisible();
  const {items} = await manager.listOrders({query: {status: 'placed'}});
  expect(items).toHaveLength(2);
  expect((await shop.read(items[0]!)).lines.map(line => `${line.qtyOrdered} ${line.name}`)).toEqual([
    `12 ${RICE}`,
    '6 Fish sauce',
    '3 Basmati rice',
    '2.5 Limes',
  ]);
});
