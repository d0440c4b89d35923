import {addProduct, button, expect, expectAccessible, field, sheet, shown, tab, test} from './support';

test('Acceptance 9: Price list editing', async ({server, openAs}) => {
  await addProduct(server, {name: 'Jasmine rice'});
  const page = await openAs(server.supplier);
  await tab(page, 'Price list').click();
  await expect(shown(page, 'No prices yet')).toBeVisible();

  await button(page, 'Add price').click();
  await button(page, 'Product: Choose').click();
  await button(sheet(page), /Jasmine rice/).click();
  await field(page, 'Unit price').fill('0');
  await button(page, 'Save').click();
  await expect(shown(page, 'Must be greater than 0')).toBeVisible();
  expect((await server.supplier.listPriceList()).items).toEqual([]);
  await expectAccessible(page);

  await field(page, 'Unit price').fill('15.5');
  await button(page, 'Save').click();
  await expect(button(page, /Jasmine rice.*In effect since.*\$15\.50/)).toBeVisible();
  await expectAccessible(page);
});

test('a price edited offline fails at once and keeps what was typed', async ({server, openAs}) => {
  const {id: productId} = await addProduct(server, {name: 'Limes'});
  await server.supplier.createPriceListItem({body: {productId, unitPrice: '2', effectiveFrom: '2020-01-01'}});
  const page = await openAs(server.supplier, 'prices');
  await button(page, /Limes/).click();
  await field(page, 'Unit price').fill('15,5');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(shown(page, 'There is no connection to the server')).toBeVisible();
  await expect(field(page, 'Unit price')).toHaveValue('15,5');

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await button(page, /Limes.*\$15\.50/).click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'No prices yet')).toBeVisible();
});
