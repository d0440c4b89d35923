import type {Page} from '@playwright/test';
import {addFullDay} from '../server/test/harness/fullDay';
import {at, shopOf} from '../server/test/harness/shop';
import {button, chip, expect, expectAccessible, field, heading, sheet, shown, tab, test} from './support';

const DESK = {viewport: {width: 1366, height: 800}};

const rows = (page: Page) => page.getByRole('rowgroup').getByRole('row');
const row = (page: Page, text: string) => rows(page).filter({hasText: text});
const openFromMenu = (page: Page, name: string) => button(page.getByRole('navigation'), new RegExp(`^${name}`)).click();
const expectFifteenRows = (page: Page) => expect(rows(page).nth(14)).toBeInViewport({ratio: 1});

test("a day's orders are found, selected and changed at a desk", async ({server, openAs}) => {
  const {day, orders, drivers} = await addFullDay(server);
  const listed = async query => (await server.manager.listOrders({query: {...query, limit: 200}})).items;
  const page = await openAs(server.manager, 'orders', DESK);
  const search = page.getByRole('searchbox');
  await expectFifteenRows(page);

  await test.step('ticks made from the keyboard hold across searches', async () => {
    for (const {code} of orders.slice(0, 2)) {
      await search.fill(code);
      await expect(rows(page)).toHaveText([new RegExp(code)]);
      await page.getByRole('checkbox', {name: 'Select all'}).press('Tab');
      await page.keyboard.press('Space');
    }
    await search.fill('');
    await button(page, 'Change date').press('Enter');
    await sheet(page).getByRole('radio', {name: 'Tomorrow'}).press('Space');
    await button(sheet(page), 'Save').press('Enter');
    await expect(shown(page, /^2 orders moved/)).toBeVisible();
    expect(await listed({day})).toHaveLength(118);
  });

  await test.step('Select all takes the pages that are not loaded', async () => {
    await button(page, 'Any day').click();
    await button(sheet(page), 'Today').click();
    await page.getByRole('checkbox', {name: 'Select all'}).click();
    await expect(shown(page, '118 selected')).toBeVisible();
    await button(page, 'Approve').click();
    await expect(shown(page, '118 orders approved.')).toBeVisible();
    await button(page, 'Clear the selection').click();
  });

  await test.step("a van's first stops are printed and moved", async () => {
    await button(page, 'All vans').click();
    await button(sheet(page), 'Van 2').click();
    await expect(rows(page).first()).toContainText(/Van 2\s· 1/);
    const chosen = (await listed({driverId: drivers[1].user.id})).slice(0, 2).map(order => order.code);
    await rows(page).first().press('Shift+ArrowDown');
    await expectAccessible(page);
    const [paper] = await Promise.all([page.waitForEvent('download'), button(page, 'Print').click()]);
    expect(paper.suggestedFilename()).toBe(`orders-${day}.pdf`);
    await button(page, 'Move to van').click();
    await button(sheet(page), /Van 3/).click();
    await expect(row(page, chosen[0])).toBeHidden();
    expect((await listed({driverId: drivers[2].user.id})).slice(-2).map(order => order.code)).toEqual(chosen);
  });

  await test.step('after a reload no hidden list is drawn, and Back returns to it as it was', async () => {
    await rows(page).first().press('End');
    await expect(rows(page).last()).toBeFocused();
    await page.keyboard.press('Enter');
    await button(page, 'Check and load').click();
    await expect(page).toHaveURL(/check/);
    await page.reload();
    await expect(button(page, 'Back')).toBeVisible();
    await expect(page.locator('[role=row]')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(button(page, 'Van 2')).toBeVisible();
    await expect(heading(page, 'Timeline')).toBeVisible();
    await rows(page).first().press('Escape');
    await expect(heading(page, 'Timeline')).toBeHidden();
  });

  for (const name of ['Products', 'Payments', 'Reports']) {
    await openFromMenu(page, name);
    await expect(heading(page, name)).toBeVisible();
    if (name === 'Reports') await tab(page, 'Stock').click();
    await expectFifteenRows(page);
  }

  await test.step("one period's figures never stand under another's dates", async () => {
    await page.route('**/reports/stock?*', () => {});
    await chip(page, 'Last month').click();
    await expect(rows(page)).toHaveCount(0);
  });
});

test('a whole return is resolved at once, and the customer reads what became of each order', async ({
  server,
  openAs,
}) => {
  const {manager, customer, supplier} = server;
  const shop = await shopOf(server);
  const [rice, tea] = [await shop.product('5'), await shop.product('7')];
  const order = () =>
    shop.order(
      customer,
      [rice, tea].map(product => [product, '10']),
    );
  const delivered = await shop.deliver(await order());
  const lines = delivered.lines.map(line => ({lineId: line.id, qty: '1', reason: 'damaged'}));
  const giveBack = () => manager.createReturn({...at(delivered), body: {lines}});
  const [credited, rejected] = [await giveBack(), await giveBack()];
  const refused = await shop.deliver(await order(), ['0', '0']);
  const purchase = await shop.order(supplier, [[rice, '1', '1']]);
  await manager.updateParty({params: {id: customer.user.partyId}, body: {creditLimit: '1'}});
  const held = await order();

  const page = await openAs(manager, 'orders', DESK);
  await page.getByRole('searchbox').fill(purchase.code);
  await expect(row(page, purchase.code)).toBeVisible();
  await openFromMenu(page, 'Outstanding');
  await tab(page, 'Returns').click();
  await button(page, `Resolve all: ${credited.code}`).first().click();
  await sheet(page).getByRole('radiogroup', {name: tea.name}).getByRole('radio', {name: 'Restock'}).click();
  await button(sheet(page), 'Resolve and credit').click();
  await expect(rows(page)).toHaveCount(2);
  const notes = (await customer.listDocuments({query: {kind: 'credit_note'}})).items;
  expect([notes.map(note => note.total), await shop.stock(rice), await shop.stock(tea)]).toEqual([
    ['12.00'],
    '-10',
    '-9',
  ]);

  await button(page, `Resolve all: ${rejected.code}`).first().click();
  await sheet(page).getByRole('radiogroup', {name: 'Every line'}).getByRole('radio', {name: 'Reject'}).click();
  await field(sheet(page), 'Reason (optional)').fill('The packs were opened');
  await button(sheet(page), 'Reject the return').click();
  await expect(shown(page, 'No returned goods')).toBeVisible();

  const phone = await openAs(customer, `orders/${rejected.id}`);
  await expect(shown(phone, 'Rejected, with no credit: The packs were opened')).toHaveCount(2);
  await button(phone, 'Back').click();
  await expect(phone.getByTestId(`order-${held.code}`)).toContainText('Waiting for approval');
  await expect(phone.getByTestId(`order-${refused.code}`)).toContainText('Nothing delivered');
});
