import {readFileSync} from 'node:fs';
import {pdfPages} from '../server/test/harness/pdf';
import {shopOf} from '../server/test/harness/shop';
import {
  button,
  expect,
  expectAccessible,
  field,
  openFromMenu,
  orderTile,
  sheet,
  shown,
  signAndSubmit,
  tab,
  test,
} from './support';

const today = () => new Date().toISOString().slice(0, 10);

test('tax and cash at a door with no signal reach the van, the statement and the accountant', async ({
  server,
  openAs,
}) => {
  const shop = await shopOf(server);
  await server.manager.updateSettings({body: {taxRate: '15', paymentTermsDays: 0}});
  const lines = [[await shop.product('10.10', '9'), '3']];
  const order = await shop.dispatch(await shop.order(server.customer, lines, {dueDate: today()}));

  const driver = await openAs(server.driver);
  await expect(orderTile(driver, order.code)).toContainText('Collect $34.85');
  await driver.context().setOffline(true);
  await button(driver, 'Reconcile and deliver').click();
  await button(driver, 'Get signature').click();
  await expect(shown(driver, '$30.30 + $4.55 tax').last()).toBeVisible();
  await signAndSubmit(driver, 'Lan');
  await button(driver, 'Take payment').click();
  await expect(field(driver, 'Amount')).toHaveValue('34.85');
  await field(driver, 'Amount').fill('30');
  await button(driver, 'Save payment').click();
  await expect(orderTile(driver, order.code)).toContainText('Collect $4.85');
  await expect(shown(driver, '$30.00 in cash')).toBeVisible();
  await expectAccessible(driver);
  await driver.context().setOffline(false);

  const manager = await openAs(server.manager, 'vans');
  await button(manager, /\$30\.00 in cash/).click();
  await button(manager, /^Close/).click();
  await field(manager, 'Cash counted').fill('25');
  await button(manager, 'Confirm and close').click();
  await button(manager, 'The count is right').click();
  await expect(shown(driver, '$30.00 in cash')).toBeHidden();
  await expect(orderTile(driver, order.code)).toContainText('Collect $4.85');

  await openFromMenu(manager, 'Payments');
  await tab(manager, 'Drivers’ cash').click();
  await expect(shown(manager, '$5.00 short')).toBeVisible();
  await tab(manager, 'Payments').click();
  await button(manager, 'Correct payment of $30.00').click();
  await field(manager, 'Amount').fill('25');
  await button(manager, 'Save correction').click();
  await tab(manager, 'Drivers’ cash').click();
  await expect(shown(manager, 'The cash agrees')).toBeVisible();

  await button(manager, 'Export for the accountant').click();
  await manager.getByRole('radio', {name: 'This month'}).click();
  const [workbook] = await Promise.all([manager.waitForEvent('download'), button(sheet(manager), 'Export').click()]);
  expect(workbook.suggestedFilename()).toBe(`accounts-${today().slice(0, 8)}01-${today()}.xlsx`);

  const customer = await openAs(server.customer, 'debt');
  await tab(customer, 'Statement').click();
  await expect(customer.getByTestId('statement')).toContainText('$9.85');
  await expectAccessible(customer);
  const [pdf] = await Promise.all([customer.waitForEvent('download'), button(customer, 'Download Statement').click()]);
  expect((await pdfPages(readFileSync(await pdf.path())))[0]).toContain('Balance USD 9.85');
});
