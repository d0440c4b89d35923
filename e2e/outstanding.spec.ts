import {addDays} from '@wdm/domain';
import {
  addProduct,
  assignRice,
  button,
  checkAndAssign,
  chip,
  chooseAction,
  expect,
  expectAccessible,
  field,
  placeOrder,
  RICE,
  sheet,
  shown,
  signAndSubmit,
  signFor,
  tab,
  test,
} from './support';

test('Acceptance 6: Shortfall at reconcile', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  await server.driver.acceptDelivery({params: {id: order.id}});
  const manager = await openAs(server.manager, 'outstanding');
  await expect(shown(manager, 'No remainders')).toBeVisible();

  const driver = await openAs(server.driver, `deliveries/${order.id}`);
  await button(driver, 'Reconcile and deliver').click();
  await field(driver, `Delivered quantity of ${RICE}`).fill('8');
  await button(driver, 'Get signature').click();
  await signAndSubmit(driver, 'Lan Pham');

  const card = manager.getByTestId(`outstanding-${order.partyName}`);
  await expect(card).toContainText(`2${RICE}8 of 10 delivered`);
  await expect(card).toContainText('In stock');
  expect((await server.manager.listOutstanding()).items).toMatchObject([
    {kind: 'remainder_next_day', qty: '2', resolved: false},
  ]);
  await expectAccessible(manager);
});

test('an overdue remainder badges the tab, and can be given a driver and a day, or closed with a reason', async ({
  server,
  openAs,
}) => {
  server.setClock(new Date(Date.now() - 3 * 86_400_000));
  const rice = await addProduct(server, {name: RICE, stock: '10'});
  await signFor(server, await checkAndAssign(server, await placeOrder(server, [{productId: rice.id, qty: '10'}])), '8');
  server.setClock();
  await server.addUser('driver', {displayName: 'Rosa'});
  const page = await openAs(server.manager, 'outstanding');

  await expect(page.getByRole('tab', {name: 'Outstanding, 1'})).toBeVisible();
  await expect(shown(page, '2 days late')).toBeVisible();
  await expect(shown(page, 'None in stock · none on order')).toBeVisible();
  await chooseAction(page, `Buy ${RICE}`);
  await expect(field(page, `Quantity of ${RICE}`)).toHaveValue('2');
  await button(page, 'Back').click();
  await chooseAction(page, 'Change driver');
  await button(sheet(page), /^Rosa/).click();
  await expect(shown(page, /Placed · Rosa/)).toBeVisible();
  const [{followUp}] = (await server.manager.listOutstanding()).items;
  await button(page, 'Change date').click();
  await sheet(page).getByLabel('Due date').fill(addDays(followUp.dueDate, 3));
  await button(sheet(page), 'Save').click();
  await expect(chip(page, 'Overdue')).toHaveText('Overdue 0');

  await button(page, `Resolve: don’t deliver: ${RICE}`).click();
  await button(sheet(page), 'Close the remainder').click();
  await expect(shown(sheet(page), 'Required')).toBeVisible();
  await field(sheet(page), 'Reason').fill('Bought elsewhere');
  await button(sheet(page), 'Close the remainder').click();
  await expect(shown(page, 'No remainders')).toBeVisible();
  await chip(page, 'History').click();
  await expect(shown(page, /^Closed · .* · Bought elsewhere$/)).toBeVisible();
});

test('restocked returns are credited, and goods lost from a van leave stock', async ({server, openAs}) => {
  const order = await signFor(server, (await assignRice(server))[0], '8');
  const [{id: lineId, productId}] = order.lines;
  await server.driver.createReturn({
    params: {id: order.id},
    body: {lines: [{lineId, qty: '3', reason: 'Wrong grade'}]},
  });
  const page = await openAs(server.manager, 'outstanding');

  await tab(page, 'Returns').click();
  await button(page, `Resolved: ${RICE}`).click();
  await expectAccessible(page);
  await button(sheet(page), 'Restock and credit').click();
  await expect(shown(page, 'No returned goods')).toBeVisible();
  expect((await server.customer.getDebt()).total).toBe('62.50');

  await tab(page, 'In vans').click();
  await button(page, `Lost: ${RICE}`).click();
  await button(sheet(page), 'Take out of stock').click();
  await expect(shown(page, 'Nothing to come back')).toBeVisible();
  expect((await server.manager.getProduct({params: {id: productId}})).stockOnHand).toBe('93');

  for (const qty of ['5', '6']) {
    await signFor(server, await checkAndAssign(server, await placeOrder(server, [{productId, qty}])), '4');
  }
  const shelve = button(page, `Back on the shelf: ${RICE}`);
  await expect(shelve).toHaveCount(2);
  await shelve.first().dblclick();
  await expect(shelve).toHaveCount(1);
  expect((await server.manager.listVanItems()).items).toHaveLength(1);
});

test('a delivery signed after its order was stopped is reviewed, and accepting invoices it', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  await server.manager.stopOrder({params: {id: order.id}, body: {reason: 'Called off'}});
  await expect(signFor(server, order, '10')).rejects.toMatchObject({code: 'delivery_conflict'});
  const page = await openAs(server.manager, 'outstanding');

  await button(page, 'Review').click();
  await expect(shown(page, 'The order was stopped before this arrived')).toBeVisible();
  await expect(shown(page, 'Signed by Lan Pham')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect(shown(page, 'Nothing on this list')).toBeVisible();
  expect((await server.customer.getDebt()).total).toBe('125.00');
});
