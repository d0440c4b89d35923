import type {Page} from '@playwright/test';
import {addProduct, button, expect, expectAccessible, field, sheet, shown, tab, test} from './support';

async function chooseProduct(page: Page, opener: string | RegExp, name: string) {
  await button(page, opener).click();
  await button(sheet(page), new RegExp(`^${name}`)).click();
}

test('Acceptance 11: Free-text production manager', async ({server, openAs}) => {
  await addProduct(server, {name: 'Chilli paste'});
  const page = await openAs(server.manager);
  await tab(page, 'Production').click();
  await button(page, 'New run').click();
  await chooseProduct(page, /^Product:/, 'Chilli paste');
  await field(page, 'Planned quantity').fill('40');
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alert').filter({hasText: 'Required'})).toHaveCount(1);
  await expectAccessible(page);

  await field(page, 'Manager name').fill('Cô Tư from the night shift');
  await button(page, 'Save draft').click();
  await expect(button(page, 'Start production')).toBeVisible();
  const {items} = await server.manager.listProductionOrders();
  expect(items).toMatchObject([{managerName: 'Cô Tư from the night shift', plannedQty: '40', status: 'draft'}]);

  await button(page, 'Back').click();
  await shown(page, 'Cô Tư from the night shift').click();
  await button(page, 'More actions').click();
  await button(sheet(page), 'Delete draft').click();
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'Nothing is planned')).toBeVisible();
});

test('a run scales the last one, shows its shortage, and moves what was really made and used', async ({
  server,
  openAs,
}) => {
  const {manager} = server;
  const paste = await addProduct(server, {name: 'Chilli paste', unit: 'jar'});
  const chilli = await addProduct(server, {name: 'Red chilli', unit: 'kg', stock: '20'});
  await addProduct(server, {name: 'Salt', unit: 'kg', stock: '5'});
  const plan = {productId: paste.id, plannedQty: '40', dueDate: '2027-01-01', managerName: 'Lan'};
  const {id} = await manager.createProductionOrder({body: {...plan, materials: [{productId: chilli.id, qty: '8'}]}});
  await manager.startProductionOrder({params: {id}});
  await manager.completeProductionOrder({params: {id}, body: {producedQty: '40'}});

  const page = await openAs(manager, 'production');
  await button(page, 'New run').click();
  await chooseProduct(page, /^Product:/, 'Chilli paste');
  await expect(field(page, 'Red chilli')).toHaveValue('8');
  await chooseProduct(page, 'Add material', 'Salt');
  await field(page, 'Salt').fill('0,5');
  await field(page, 'Planned quantity').fill('75');
  await expect(field(page, 'Red chilli')).toHaveValue('15');
  await page.getByRole('radio', {name: 'Lan'}).click();
  await button(page, 'Save draft').click();

  await button(page, 'Buy Red chilli').click();
  await expect(field(page, 'Quantity of Red chilli')).toHaveValue('3');
  await button(page, 'Back').click();
  await button(page, 'Start production').click();
  await expect(sheet(page)).toContainText('Red chilli: 3 kg short');
  await button(sheet(page), 'Start anyway').click();
  await expectAccessible(page);
  await button(page, 'Finish production').click();
  await field(page, 'Quantity made').fill('58');
  await field(page, 'Red chilli').fill('11.5');
  await button(page, 'Finish and update stock').click();
  await expect(shown(page, 'Made 58 of 75 jars')).toBeVisible();
  const {items} = await manager.listProducts();
  expect(items.map(product => product.stockOnHand)).toEqual(['98', '0.5', '4.5']);

  await button(page, 'More actions').click();
  await expect(button(sheet(page), 'Edit')).toBeHidden();
  const saved = page.waitForEvent('download');
  await button(sheet(page), 'Print slip').click();
  expect((await saved).suggestedFilename()).toMatch(/MO-0002\.pdf$/);
});
