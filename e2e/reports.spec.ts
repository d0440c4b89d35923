import {readSheet} from 'read-excel-file/node';
import type {TestServer} from '../server/test/harness';
import {signaturePng} from '../server/test/harness/shop';
import {
  addProduct,
  button,
  checkAndAssign,
  expect,
  expectAccessible,
  field,
  heading,
  sheet,
  shown,
  tab,
  test,
} from './support';

async function deliverToday(server: TestServer, productId: string, qtyDelivered: string) {
  const now = new Date().toISOString();
  const content = {lines: [{productId, qty: '10'}], dueDate: now.slice(0, 10)};
  const order = await server.manager.createOrder({
    body: {type: 'sales', partyId: server.customer.user.partyId!, ...content},
  });
  await checkAndAssign(server, order);
  const lines = order.lines.map(line => ({lineId: line.id, qtyDelivered, reason: 'damaged' as const}));
  const body = {signerName: 'Anh', signedAt: now, lines};
  return server.driver.signDelivery({params: {id: order.id}, body, image: signaturePng()});
}

test('a figure says how it is worked out and opens the orders behind it', async ({server, openAs}) => {
  const page = await openAs(server.manager, 'reports');
  await expect(shown(page, 'No data for this period')).toBeVisible();
  const rice = await addProduct(server, {name: 'Rice', stock: '100'});
  const [full, short] = [await deliverToday(server, rice.id, '10'), await deliverToday(server, rice.id, '6')];

  await expect(button(page, /^Fill rate 80%/)).toBeVisible();
  await expect(button(page, /^Damaged 1 line \$50\.00/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Fill rate/).click();
  await expect(shown(page, '$200.00 of $250.00')).toBeVisible();
  await expect(heading(page, 'How it is worked out')).toBeVisible();
  await expect(button(page, new RegExp(`^${short.code}`))).toBeVisible();
  await expect(button(page, new RegExp(`^${full.code}`))).toBeHidden();
  await page.getByRole('radio', {name: 'All orders due'}).click();
  await expect(button(page, new RegExp(`^${full.code}`))).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'By driver').click();
  await expect(heading(page, server.driver.user.displayName)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Outbound $200.00').click();
  await button(page, new RegExp(`^${short.code}`)).click();
  await expect(page).toHaveURL(new RegExp(`orders/${short.id}`));
});

test('stock is exported as it is filtered, and low stock starts a production order in one tap', async ({
  server,
  openAs,
}) => {
  const {categoryId} = await addProduct(server, {name: 'Rice', stock: '100'});
  const jam = {sku: 'JAM', name: 'Jam', unit: 'jar', salePrice: '3', barcode: '036000291452', lowStockLevel: '6'};
  await server.manager.createProduct({body: {...jam, categoryId}});
  const page = await openAs(server.manager, 'reports');
  await button(page, /^Low stock 1/).click();
  await expect(tab(page, 'Stock')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, 'Buy Jam')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Export').click();
  const saved = page.waitForEvent('download');
  await button(sheet(page), 'Excel workbook (XLSX)').click();
  const rows = await readSheet(await (await saved).path());
  expect(rows.map(row => row.slice(0, 3))).toEqual([
    ['SKU', 'Product', 'Barcode'],
    ['JAM', 'Jam', '036000291452'],
  ]);

  await button(page, 'Make Jam').click();
  await expect(button(page, 'Product: Jam')).toBeVisible();
  await expect(field(page, 'Planned quantity')).toHaveValue('12');
});
