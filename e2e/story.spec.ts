import {
  addProduct,
  button,
  chip,
  expect,
  expectAccessible,
  field,
  orderTile,
  RICE,
  sheet,
  shown,
  signAndSubmit,
  tab,
  test,
} from './support';

test('a customer orders 10, signs for 8, is invoiced for 8, and gets the other 2 tomorrow', async ({
  server,
  openAs,
}) => {
  await addProduct(server, {name: RICE, stock: '40'});
  const customer = await openAs(server.customer);
  const manager = await openAs(server.manager);
  const driver = await openAs(server.driver, '', {
    permissions: ['geolocation'],
    geolocation: {latitude: 50.81, longitude: -1.09},
  });
  // No page is ever reloaded: each change has to reach the others by itself.
  await expect(shown(manager, 'No outgoing orders yet')).toBeVisible();
  await expect(shown(driver, 'No deliveries for you yet')).toBeVisible();

  await test.step('the customer orders', async () => {
    await button(customer, /^Groceries/).click();
    await button(customer, `Add ${RICE}`).click();
    await field(customer, `Quantity of ${RICE}`).fill('10');
    await tab(customer, 'Cart').click();
    await button(customer, 'Place order').click();
    await expect(chip(manager, 'To check')).toHaveText('To check 1');
  });
  const [order] = (await server.manager.listOrders()).items;
  await orderTile(customer, order.code).getByRole('button').first().click();

  await test.step('the manager checks and assigns', async () => {
    await orderTile(manager, order.code).click();
    await button(manager, 'Check and load').click();
    await button(manager, 'Set all to expected').click();
    await button(manager, 'Confirm').click();
    await button(manager, 'Assign a driver').click();
    await button(sheet(manager), new RegExp(server.driver.user.displayName)).click();
    await expect(shown(customer, /^Assigned$/).first()).toBeVisible();
  });

  await test.step('the driver delivers 8 against a signature', async () => {
    await button(driver, 'Accept').click();
    await expect(shown(manager, /^Accepted$/).first()).toBeVisible();
    await orderTile(driver, order.code).getByRole('button').first().click();
    await button(driver, 'Start delivery').click();
    await expect(shown(customer, /^In transit$/).first()).toBeVisible();
    await button(driver, 'Reconcile and deliver').click();
    await field(driver, `Delivered quantity of ${RICE}`).fill('8');
    await button(driver, 'Get signature').click();
    await signAndSubmit(driver, 'Lan Pham');
  });

  await test.step('the customer owes for 8 and expects 2', async () => {
    await expect(shown(customer, '8 of 10 delivered, 2 coming tomorrow')).toBeVisible();
    await expect(customer.getByRole('img', {name: 'Signature of Lan Pham'}).first()).toBeVisible();
    await expect(shown(customer, /^At /)).toHaveCount(0);
    await expectAccessible(customer);
    await button(customer, 'Back').click();
    await tab(customer, 'Debt').click();
    await expect(shown(customer, '$100.00').first()).toBeVisible();
    expect((await server.customer.getDebt()).total).toBe('100.00');
  });

  await test.step('one loading check puts the remainder back on the same van', async () => {
    await expect(shown(manager, 'At 50.81000, -1.09000')).toHaveCount(3);
    await expectAccessible(manager);
    await button(manager, 'Back').click();
    await tab(manager, 'Outstanding').click();
    await expect(shown(manager, 'Due tomorrow').last()).toBeVisible();
    await button(manager, 'Check and load').click();
    await button(manager, 'Set all to expected').click();
    await button(manager, 'Confirm').click();
    await expect(shown(driver, 'remainder SO-1002')).toBeVisible();
  });
});
