import {text} from 'node:stream/consumers';
import {addProduct, button, expect, expectAccessible, field, openFromMenu, sheet, shown, test} from './support';

test('a manager adds a first product with its category and a case code, then archives it', async ({server, openAs}) => {
  const page = await openAs(server.manager);
  await button(page, /^Add products/).click();
  await button(page, 'New product').click();
  await field(page, 'Name').fill('Coconut milk');
  await field(page, 'SKU').fill('CM-400');
  await button(page, 'Category: Choose').click();
  await sheet(page).getByRole('searchbox').fill('Tins');
  await button(sheet(page), 'Add “Tins” as a new category').click();
  await expect(button(page, 'Category: Tins')).toBeVisible();
  await field(page, 'Unit').fill('can');
  await field(page, 'Sale price').fill('1,8');
  await field(page, 'Barcode (optional)').fill('884912129741');
  await button(page, 'Save').click();

  await button(page, 'Edit product').click();
  await button(page, 'Add barcode').click();
  await field(sheet(page), 'Barcode').fill('0884912129741');
  await button(sheet(page), 'Save').click();
  await expect(shown(sheet(page), 'This code already belongs to Coconut milk')).toBeVisible();
  await field(sheet(page), 'Barcode').fill('10884912129748');
  await field(sheet(page), 'One scan counts').fill('12');
  await button(sheet(page), 'Save').click();
  await expect(shown(page, 'One scan counts 12 cans')).toBeVisible();
  await expectAccessible(page);
  expect((await server.customer.listCatalogue()).items).toMatchObject([{name: 'Coconut milk', price: '1.80'}]);

  const [{id: productId}] = (await server.customer.listCatalogue()).items;
  const readAgain = page.waitForResponse(`**/products/${productId}`);
  const order = await server.customer.createOrder({body: {lines: [{productId, qty: '6'}]}});
  await (await readAgain).finished();
  await expect(page.getByRole('alert').filter({hasText: order.code})).toBeVisible();
  await button(page, 'Archive').click();
  await expect(shown(page, /Open orders still need 6\scans/)).toBeVisible();
  await button(sheet(page), 'Archive').click();
  await expect(shown(page, 'No products yet')).toBeVisible();
  await page.getByRole('radio', {name: 'Archived'}).click();
  await expect(button(page, /Coconut milk/)).toBeVisible();
  await expectAccessible(page);
  await page.goto(`order-form?mode=repeat&orderId=${order.id}`);
  await expect(shown(page, 'Archived, and left out: Coconut milk')).toBeVisible();
});

test('a manager sets up the business, a subcategory and a customer with an own price', async ({server, openAs}) => {
  await addProduct(server, {name: 'Jasmine rice'});
  const page = await openAs(server.manager, 'settings');
  await field(page, 'Business name').fill('Delta Wholesale');
  await page.getByRole('checkbox', {name: 'Sun'}).click();
  await field(page, 'Order cut-off time (optional)').fill('9.30');
  await button(page, 'Save').click();
  await expect(field(page, 'Order cut-off time (optional)')).toHaveValue('09:30');
  expect(await server.manager.getSettings()).toMatchObject({name: 'Delta Wholesale', deliveryDays: [1, 2, 3, 4, 5, 6]});
  await expectAccessible(page);

  await openFromMenu(page, 'Categories');
  await button(page, 'New category').click();
  await field(sheet(page), 'Name').fill('Rice');
  await button(page, /^Inside/).click();
  await button(sheet(page), 'Groceries').click();
  await button(page, 'Save').click();
  await expect(button(page, /Groceries \/ Rice/)).toBeVisible();

  await openFromMenu(page, 'Customers');
  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Harbour Café');
  await field(page, 'Code').fill('HARBOUR');
  await field(page, 'Credit limit (optional)').fill('1,500');
  await button(page, 'Save').click();
  await button(page, /Harbour Café/).click();
  await expectAccessible(page);
  await button(page, /Own prices/).click();
  await button(page, 'Add price').click();
  await button(sheet(page), /Jasmine rice/).click();
  await field(page, 'Price per bag').fill('11');
  await button(sheet(page), 'Save').click();
  await expect(button(page, /Jasmine rice.*\$11\.00/)).toBeVisible();
  expect((await server.manager.listParties({query: {q: 'harbour'}})).items).toMatchObject([{creditLimit: '1500.00'}]);
});

test('a manager moves in from a sheet, exports it, and cannot turn its bottles into cases', async ({
  server,
  openAs,
}) => {
  const page = await openAs(server.manager, 'products');
  async function choose(label: string, ...rows: string[]) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    const buffer = Buffer.from(['Mã hàng;Tên hàng;Nhóm hàng;ĐVT;Trade;Tồn kho;Kệ', ...rows].join('\n'));
    await chooser.setFiles({name: 'goods.csv', mimeType: 'text/csv', buffer});
  }
  await button(page, 'Import a spreadsheet').click();
  await choose('Choose a file', 'OIL;Olive oil;Food;botle;1,250;108;A-2', 'LIME;;Fresh;kg;2;7,5;');
  await button(page, 'Price: Choose').click();
  await button(sheet(page), /^Trade/).click();
  await expect(shown(page, 'Could be 1250 or 1.25')).toBeVisible();
  await page.getByRole('radio', {name: '1.234,50'}).click();
  await expect(shown(page, 'Problems · 1')).toBeVisible();
  await expect(shown(page, 'Row 3 · Tên hàng')).toBeVisible();

  await choose('Choose a file again', 'OIL;Olive oil;Food;botle;1,250;108;A-2', 'LIME;Limes;Fresh;kg;2;7,5;');
  await expect(shown(page, /Price: 1.25 · Stock: 108/)).toBeVisible();
  await expectAccessible(page);
  expect((await server.manager.listProducts()).items).toEqual([]);
  await addProduct(server, {name: 'Green limes', sku: 'LIME', unit: 'kg'});
  await button(page, 'Import 2 rows').click();
  await expect(shown(page, 'Somebody has changed some of these records')).toBeVisible();
  await expect(shown(page, /Green limes → Limes/)).toBeVisible();
  // The answer is lost, and the app finds out by itself.
  await page.route('**/imports/products?*', route => route.fetch().then(() => route.abort()));
  await button(page, 'Import 2 rows').click();
  await expect(shown(page, 'New: 1. Changed: 1.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, /Olive oil/).click();
  await button(page, 'Edit product').click();
  await expect(field(page, 'Shelf')).toHaveValue('A-2');
  await field(page, 'Unit').fill('case');
  await button(page, 'Save').click();
  await expect(shown(page, /already has stock, orders or prices by the botle/)).toBeVisible();
  await field(page, 'Unit').fill('bottle');
  await page.getByRole('checkbox', {name: /the same unit/}).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Count the shelf')).toBeVisible();

  await page.goto('import/products');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'CSV').click()]);
  expect(await text(await download.createReadStream())).toContain('"OIL","Olive oil","Food","bottle",1.25,,108');

  const shop = await openAs(server.customer);
  await shop.getByRole('searchbox').fill('oil');
  await button(shop, 'Add Olive oil').click();
  await field(shop, 'Quantity of Olive oil').fill('0.5');
  await expect(shown(shop, 'Whole units only')).toBeVisible();
});
