import {addProduct, button, expect, expectAccessible, sheet, shown, test} from './support';
import {scanWithHardware, tapPad} from './support/scanning';

test('two people take stock, one through a lost signal and a restart, and post the differences', async ({
  server,
  openAs,
}) => {
  const goods = [];
  for (const name of ['Beans', 'Oil', 'Rice', 'Salt', 'Tea'])
    goods.push(await addProduct(server, {name, stock: '100'}));
  const page = await openAs(server.manager, 'stocktakes');
  await button(page, 'New stocktake').click();
  await button(page, 'Start counting').click();
  await expect(shown(page, '0 of 5 counted')).toBeVisible();

  await page.route('**/counts*', route => route.abort());
  await scanWithHardware(page, 'RICE');
  // A camera can see the code again at any moment.
  await scanWithHardware(page, 'RICE');
  await tapPad(page, '9');
  await scanWithHardware(page, 'RICE');
  await tapPad(page, '7');
  await scanWithHardware(page, 'BEANS');
  await page.keyboard.type('100', {delay: 80});
  await page.keyboard.press('Enter');
  await expect(shown(page, 'How many in all (bag)?')).toBeVisible();
  await tapPad(page, '0');
  await expect(shown(page, /^3 counts are kept on this phone/)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(shown(page, '3 of 5 counted')).toBeVisible();

  const [stocktake] = (await server.manager.listStocktakes()).items;
  const lan = await server.addUser('manager', {displayName: 'Lan'});
  await lan.saveStocktakeCount({params: {id: stocktake.id, productId: goods[3].id}, body: {qtyCounted: '90'}});
  await lan.adjustStock({body: {productId: goods[2].id, qty: '-30', reason: 'Taken after the count'}});
  await page.unrouteAll();
  await expect(shown(page, '4 of 5 counted')).toBeVisible();
  await scanWithHardware(page, 'SALT');
  await expect(shown(page, /^Lan counted 90.bags. Your count replaces that/)).toBeVisible();
  await tapPad(page, '102');
  await button(page, 'Done').click();

  await button(page, 'Review').click();
  await expect(shown(page, 'Differences 3')).toBeVisible();
  await expect(button(page, /^(Oil|Rice|Salt)/)).toHaveText([
    /−\$1,250.00/,
    /−\$37.50/,
    /\+\$25.00.*Lan had counted 90/s,
  ]);
  await button(page, 'Post stocktake').click();
  await expect(sheet(page)).toContainText('1 product was not counted');
  await button(sheet(page), 'Post stocktake').click();
  await expect(shown(page, /^Posted by/)).toBeVisible();
  const stock = (await server.manager.listProducts()).items.map(product => product.stockOnHand);
  expect(stock).toEqual(['100', '0', '67', '102', '100']);
});

test('a count that comes after the posting goes into a new stocktake, which can be exported', async ({
  server,
  openAs,
}) => {
  await addProduct(server, {name: 'Rice', stock: '100'});
  const {id} = await server.manager.startStocktake({body: {}});
  const page = await openAs(server.manager, `stocktakes/${id}/count`);
  await page.route('**/counts', route => route.abort());
  await button(page, /^Rice/).click();
  await tapPad(page, '96');
  await server.manager.postStocktake({params: {id}, body: {}});
  await page.unrouteAll();

  await button(page, 'Use in a new one').click();
  await expect(shown(page, /^Counted 96, expected 100/)).toBeVisible();
  await button(page, 'More actions').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, /XLSX/).click()]);
  expect(file.suggestedFilename()).toMatch(/^stocktake-.*\.xlsx$/);
});

// The pad has no text field, so the walks over all forms cannot fill it in.
test('the pad holds on to an unclear number, and a lost answer does not double its count', async ({server, openAs}) => {
  for (const name of ['Rice', 'Salt']) await addProduct(server, {name, stock: '2000'});
  const params = {id: (await server.manager.startStocktake({body: {}})).id};
  const page = await openAs(server.manager, `stocktakes/${params.id}/count`);
  await button(page, /^Rice/).click();

  await page.keyboard.type('1,500', {delay: 80});
  await expect(shown(page, 'Not a quantity')).toBeVisible();
  await button(page, 'Done').click();
  await scanWithHardware(page, 'SALT');
  await expect(shown(page, 'Not a quantity')).toBeVisible();
  await expect(shown(page, '0 of 2 counted')).toBeVisible();

  let sends = 0;
  await page.route('**/counts', async route => {
    if (!route.request().postData().includes('"1500"') || ++sends > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Delete the last digit').click({clickCount: 4});
  await tapPad(page, '500');
  await expect.poll(() => sends, {timeout: 20_000}).toBe(2);
  const {counts} = await server.manager.listStocktakeCounts({params});
  expect(counts.map(count => count.qtyCounted)).toEqual(['1500']);
});
