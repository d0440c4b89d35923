import {addProduct, button, expect, expectAccessible, field, heading, sheet, shown, test} from './support';
import {orderFromSupplier, scanWithHardware} from './support/scanning';

const ENTRY = 'Barcode, SKU or order code';

async function openScanner({server, openAs}) {
  const page = await openAs(server.manager, 'scan', {permissions: []});
  await expect(field(page, ENTRY)).toBeVisible();
  return page;
}

test('Acceptance 12: Camera denied', async ({server, openAs}) => {
  await addProduct(server, {name: 'Jasmine rice', barcode: '884912129741', stock: '42'});
  const page = await openScanner({server, openAs});

  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(shown(page, /no picture is stored or sent/)).toBeVisible();
  await expectAccessible(page);

  await field(page, ENTRY).fill('0884912129741');
  await button(page, 'Use this code').click();
  await expect(heading(page, 'Jasmine rice')).toBeVisible();
  await expect(shown(page, 'Stock on hand').locator('..')).toContainText('42');
});

test('an unknown code is refused, and can be attached to a product on the spot', async ({server, openAs}) => {
  const rice = await addProduct(server, {name: 'Jasmine rice'});
  const page = await openScanner({server, openAs});

  await scanWithHardware(page, 'wdm:order:unknown');
  await expect(shown(page, 'Order not found')).toBeVisible();
  await scanWithHardware(page, ']C1011088491212974810LOT7');
  await expect(shown(page, 'Code not recognised')).toBeVisible();

  await button(page, 'Attach to a product').click();
  await button(sheet(page), /^Jasmine rice/).click();
  await field(page, 'One scan counts').fill('12');
  await button(page, 'Attach code').click();
  await expect(shown(page, 'Code attached to Jasmine rice')).toBeVisible();
  expect(await server.manager.scan({body: {code: '10884912129748'}})).toMatchObject({productId: rice.id, qty: '12'});
});

test('a shelf count on the product card puts the stock right, and the next scan opens the next product', async ({
  server,
  openAs,
}) => {
  const limes = await addProduct(server, {name: 'Limes', unit: 'kg', stock: '20'});
  await addProduct(server, {name: 'Fish sauce', barcode: '96385074'});
  const page = await openAs(server.manager, `stock/${limes.id}`);

  await button(page, 'Count the shelf').click();
  await field(page, 'On the shelf').focus();
  await scanWithHardware(page, '96385074');
  await expect(field(page, 'On the shelf')).toHaveValue('');
  await field(page, 'On the shelf').fill('15,5');
  await button(page, 'Save count').click();

  await expect(shown(page, /^−4\.5$/)).toBeVisible();
  expect((await server.manager.getProduct({params: {id: limes.id}})).stockOnHand).toBe('15.5');
  await server.manager.adjustStock({body: {productId: limes.id, qty: '2', reason: 'Found'}});
  await expect(shown(page, /^17\.5/).first()).toBeVisible();
  await expectAccessible(page);

  await scanWithHardware(page, '96385074');
  await expect(heading(page, 'Fish sauce')).toBeVisible();
});

test('the QR of an order that is already checked opens it read-only', async ({server, openAs}) => {
  const order = await orderFromSupplier(server, [[await addProduct(server, {name: 'Jasmine rice'}), '20']]);
  const lines = [{lineId: order.lines[0]!.id, qtyCounted: '18'}];
  await server.manager.checkOrder({params: {id: order.id}, body: {lines}});
  const page = await openScanner({server, openAs});

  await scanWithHardware(page, `wdm:order:${order.qrToken}`);

  await expect(shown(page, /^Already checked/)).toBeVisible();
  await expect(shown(page, '2 short')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
