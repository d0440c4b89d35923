import {dayIn} from '@wdm/domain';
import {at, shopOf} from '../server/test/harness/shop';
import {townOf} from '../server/test/harness/vans';
import {button, expect, field, heading, sheet, shown, test} from './support';

test('a van is reordered, saved to its round, handed over and closed', async ({server, openAs}) => {
  const {manager, driver} = server;
  const shop = await shopOf(server);
  const town = await townOf(server, shop);
  const day = dayIn(new Date(), 'UTC');
  const [a, c, d] = await town.order('ACD', day);
  const expectRound = (names: string) =>
    expect.poll(async () => (await manager.getRound(at(town.round))).partyIds).toEqual(town.ids(names));

  const page = await openAs(manager, `company-form?partyId=${town.ids('D')}`);
  await page.getByRole('radio', {name: 'North'}).click();
  await button(page, 'Save').click();
  await expectRound('ABCD');

  await page.goto(`${server.url}/app/vans/${day}/${driver.user.id}`);
  await page.getByTestId('drag-handle').last().dragTo(page.getByTestId('drag-handle').first());
  await expect.poll(() => town.stops(driver, day)).toBe('DAC');
  await button(page, /^3 C /).click();
  await button(sheet(page), 'Earlier').click();
  await expect.poll(() => town.stops(driver, day)).toBe('DCA');
  await button(sheet(page), 'Close').click();

  const fromMenu = (name: string) =>
    button(page, 'More actions')
      .click()
      .then(() => button(sheet(page), name).click());
  await fromMenu('Save as a round');
  await button(sheet(page), 'Save').click();
  await expectRound('DBCA');

  await shop.sign(await shop.check(a), [], {lines: [{lineId: a.lines[0].id, qtyDelivered: '7', reason: 'damaged'}]});
  await driver.createReturn({...at(a), body: {lines: [{lineId: a.lines[0].id, qty: '2', reason: 'wrong_item'}]}});
  await driver.recordAttempt({...at(await shop.check(c)), body: {reason: 'nobody_there'}});
  await expect(shown(page, '1 of 2 stops delivered')).toBeVisible();
  await fromMenu('Hand over to another driver');
  await button(sheet(page), new RegExp(town.spare.user.displayName)).click();
  await expect(heading(page, `North · ${town.spare.user.displayName}`)).toBeVisible();
  expect((await shop.read(d)).plannedDriverId).toBe(town.spare.user.id);

  await page.goto(`${server.url}/app/vans`);
  await button(page, /To close/).click();
  await button(page, 'Close van').click();
  await expect(page.getByRole('radio', {checked: true, name: /Shelf|Write off/})).toHaveText(['Write off', 'Shelf']);
  await expect(shown(page, `Nobody there · ${c.code}`)).toBeVisible();
  await button(page, 'Confirm and close').dblclick();
  await expect(button(page, /Done/)).toBeVisible();
  expect([await shop.stock(town.product), await shop.debt(town.customers.A)]).toEqual(['492', '50.00']);

  await button(page, /^Rounds/).click();
  await button(page, 'New round').click();
  await field(page, 'Name').fill('South');
  await page.getByRole('radio', {name: town.spare.user.displayName}).click();
  await button(page, 'Add customers').click();
  for (const name of 'CA') await button(sheet(page), `${name} 1 ${name} Street · Now on North`).click();
  await button(sheet(page), 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, /^South .* 2 customers/)).toBeVisible();
  await expectRound('DB');
  expect(await shop.audit()).toEqual([]);
});
