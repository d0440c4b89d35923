import {addProduct, button, expect, expectAccessible, field, placeOrder, sheet, shown, test} from './support';
import {counted, expectCounting, orderFromSupplier, scanWithHardware, tapPad} from './support/scanning';

const CAN = '5012345678900';
const CASE = '15012345678907';

async function openCheck({server, openAs}, order) {
  const page = await openAs(server.manager, `orders/${order.id}/check`);
  await expectCounting(page);
  return page;
}

/** 24 cans of milk, which come in cases of 12, and 7.5 kg of limes. */
async function openReceipt({server, openAs}) {
  const milk = await addProduct(server, {name: 'Coconut milk', unit: 'can', barcode: CAN});
  const limes = await addProduct(server, {name: 'Limes', unit: 'kg', barcode: '884912129741'});
  await server.manager.addBarcode({params: {id: milk.id}, body: {code: CASE, packQty: '12'}});
  const order = await orderFromSupplier(server, [
    [milk, '24'],
    [limes, '7.5'],
  ]);
  return {page: await openCheck({server, openAs}, order), order, milk, limes};
}

test('each hardware scan counts by its pack size or weight, and the last can be undone', async ({server, openAs}) => {
  const {page} = await openReceipt({server, openAs});

  for (const code of [CASE, CASE, CAN]) await scanWithHardware(page, code);
  await expect(counted(page, 'Coconut milk')).toHaveValue('25');
  await expect(shown(page, '1 too many: Coconut milk')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(counted(page, 'Coconut milk')).toHaveValue('24');

  await scanWithHardware(page, CASE);
  await button(page, '× how many').click();
  await tapPad(page, '20');
  await expect(counted(page, 'Coconut milk')).toHaveValue(String(24 + 240));
  await button(page, 'Undo').click();

  // The scanner's Enter must not press the button that was tapped last.
  await button(page, 'Less Limes').click();
  for (let box = 0; box < 3; box++) await scanWithHardware(page, ']C101008849121297413103002500');
  await expect(counted(page, 'Limes')).toHaveValue('7.5');
  await expect(shown(page, '2 of 2 lines match')).toBeVisible();
  await expectAccessible(page);
});

test('a scan that lands in a count field is counted, not typed', async ({server, openAs}) => {
  const {page} = await openReceipt({server, openAs});
  await counted(page, 'Limes').fill('0,5');
  // The time that it takes to pick up the scanner.
  await page.waitForTimeout(400);

  await scanWithHardware(page, CAN);

  await expect(counted(page, 'Coconut milk')).toHaveValue('1');
  await expect(counted(page, 'Limes')).toHaveValue('0,5');

  await field(page, 'Barcode, SKU or order code').fill('010088491212974110LOT7');
  await page.keyboard.press('Control+]');
  await scanWithHardware(page, '3103002500');
  await expect(counted(page, 'Limes')).toHaveValue('3');
});

test('wrong goods are named and not counted, and an unknown code is attached and counted', async ({server, openAs}) => {
  await addProduct(server, {name: 'Fish sauce', barcode: '96385074'});
  const {page} = await openReceipt({server, openAs});

  await scanWithHardware(page, '96385074');
  await expect(shown(page, 'Not on this order: Fish sauce')).toBeVisible();
  await scanWithHardware(page, 'TRAY-6');
  await expect(shown(page, 'Code not recognised')).toBeVisible();
  await button(page, 'Attach to a product').click();
  await button(sheet(page), /^Coconut milk/).click();
  await field(page, 'One scan counts').fill('6');
  await button(page, 'Attach code').click();

  await expect(counted(page, 'Coconut milk')).toHaveValue('6');
  await expect(counted(page, 'Limes')).toHaveValue('0');

  await scanWithHardware(page, 'PO-10001');
  await expect(shown(page, 'Order not found')).toBeVisible();
  await expect(button(page, 'Attach to a product')).toHaveCount(0);

  await scanWithHardware(page, '2012345012509');
  await button(page, 'Attach to a product').click();
  await button(sheet(page), /^Limes/).click();
  await expect(sheet(page)).toContainText('Every label that starts with 2012345');
  await button(page, 'Attach code').click();
  await expect(counted(page, 'Limes')).toHaveValue('1.25');
});

test('a receipt takes rejects, a price and goods that were not ordered, and the supplier sees why', async ({
  server,
  openAs,
}) => {
  await addProduct(server, {name: 'Fish sauce', barcode: '96385074'});
  const {page, order} = await openReceipt({server, openAs});
  await button(page, 'Set all to expected').click();
  await button(page, 'Rejects and price of Coconut milk').click();
  await field(page, 'Of which rejected').fill('4');
  await page.getByRole('radio', {name: 'Damaged'}).click();
  await field(page, 'Price charged').fill('2.10');
  await button(page, 'Done').click();

  await scanWithHardware(page, '96385074');
  await button(page, 'Add it').click();
  await field(page, 'Price charged').fill('3');
  await button(page, 'Done').click();
  await expect(counted(page, 'Fish sauce')).toHaveValue('1');
  await page.reload();
  await expect(counted(page, 'Coconut milk')).toHaveValue('20');
  await scanWithHardware(page, '96385074');
  await button(page, 'Confirm with 2 differences').click();
  await expect(sheet(page)).toContainText('Value received$63.00');
  await button(page, 'Confirm receipt').click();
  await expect(shown(page, `${order.code} received into stock`)).toBeVisible();

  expect((await server.manager.getOrder({params: {id: order.id}})).deliveredTotal).toBe('63.00');
  await expect(
    shown(await openAs(server.supplier, 'history'), /^4.cans of Coconut milk rejected: Damaged/),
  ).toBeVisible();
});

test('a count made offline survives a restart, and a short receipt leaves a remainder', async ({server, openAs}) => {
  const {page, milk, order} = await openReceipt({server, openAs});
  await page.context().setOffline(true);
  await scanWithHardware(page, CASE);
  await counted(page, 'Limes').fill('7,5');
  await button(page, 'Confirm with 1 difference').click();
  await button(page, 'Confirm receipt').click();
  await expect(shown(page, /The count is kept/)).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(counted(page, 'Coconut milk')).toHaveValue('12');
  await button(page, 'Confirm with 1 difference').click();
  await expect(sheet(page)).toContainText('12 short');
  await expect(sheet(page)).toContainText('$24.00');
  await expectAccessible(page);
  await button(page, 'Confirm receipt').click();

  await expect(shown(page, `${order.code} received into stock`)).toBeVisible();
  expect((await server.manager.getProduct({params: {id: milk.id}})).stockOnHand).toBe('12');
  expect((await server.manager.listOutstanding()).items).toMatchObject([{qty: '12', kind: 'remainder_next_day'}]);
});

test('a count that is no quantity is refused, and an amended order keeps its counts', async ({server, openAs}) => {
  const {page, order, milk, limes} = await openReceipt({server, openAs});
  await scanWithHardware(page, CASE);
  await counted(page, 'Limes').fill('0.0005');
  await expect(shown(page, 'At most 3 decimals')).toBeVisible();
  await counted(page, 'Limes').fill('7.5');

  const lines = [
    {productId: milk.id, qty: '12', unitPrice: '1.90'},
    {productId: limes.id, qty: '7.5'},
  ];
  await server.manager.amendOrder({params: {id: order.id}, body: {lines}});

  await expect(shown(page, '2 of 2 lines match')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(shown(page, `${order.code} received into stock`)).toBeVisible();
});

test('in a long order a typed count stays on its line, and a scanned line comes into view', async ({
  server,
  openAs,
}) => {
  const lines = [];
  for (let n = 1; n <= 60; n++) lines.push({productId: (await addProduct(server, {name: `Item ${n}`})).id, qty: '9'});
  const order = await placeOrder(server, lines);
  const page = await openCheck({server, openAs}, order);
  const scrollTo = (name, by) =>
    expect(async () => {
      await page.mouse.move(100, 600);
      await page.mouse.wheel(0, by);
      await expect(counted(page, name)).toBeInViewport({timeout: 300});
    }).toPass({intervals: [0]});

  await counted(page, 'Item 1').fill('8');
  await counted(page, 'Item 1').blur();
  await scrollTo('Item 60', 1500);
  await scrollTo('Item 1', -1500);
  await expect(counted(page, 'Item 1')).toHaveValue('8');

  await scanWithHardware(page, 'ITEM-45');
  await expect(counted(page, 'Item 45')).toBeInViewport();
  await button(page, 'Confirm with 60 differences').click();
  await button(page, 'Confirm load').click();
  await expect(shown(page, `${order.code} checked`)).toBeVisible();
  const checked = (await server.manager.getOrder({params: {id: order.id}})).lines;
  expect(checked.filter(line => line.qtyCounted !== '0')).toMatchObject([
    {name: 'Item 1', qtyCounted: '8'},
    {name: 'Item 45', qtyCounted: '1'},
  ]);
});

test("a van's orders are checked in a row, last stop first, in two taps each", async ({server, openAs}) => {
  const {manager, driver} = server;
  const lines = [];
  for (const [name, shelf] of [
    ['Beef', 'A-10'],
    ['Tea', 'A-2'],
  ]) {
    const {id} = await addProduct(server, {name, unit: 'kg'});
    await manager.updateProduct({params: {id}, body: {shelf, tolerance: '5'}});
    lines.push({productId: id, qty: '5'});
  }
  const orders = [];
  while (orders.length < 3) orders.push(await (await server.addUser('customer')).createOrder({body: {lines}}));
  await manager.createRound({
    body: {name: 'North', driverId: driver.user.id, partyIds: orders.map(order => order.partyId)},
  });
  const page = await openCheck({server, openAs}, orders[2]);
  await expect(shown(page, /Expected 5/)).toHaveText([/^A-2/, /^A-10/]);

  for (const stop of [3, 2, 1]) {
    await expect(shown(page, `Stop ${stop}`)).toBeVisible();
    await button(page, 'Set all to expected').click();
    if (stop === 1) await counted(page, 'Beef').fill('5.12');
    await button(page, 'Confirm').click();
  }

  await expect(shown(page, `${driver.user.displayName} has everything`)).toBeVisible();
  expect((await driver.listDeliveries()).items.map(order => order.total).sort()).toEqual([
    '125.00',
    '125.00',
    '126.50',
  ]);
});
