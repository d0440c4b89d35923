import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {addFullDay} from '../server/test/harness/fullDay';
import {pdfPages} from '../server/test/harness/pdf';
import {shopOf} from '../server/test/harness/shop';
import {button, drawSignature, expect, orderTile, sheet, shown, test} from './support';

/** How often a finger comes down on the page during `work`, as the page itself hears it. */
async function tapsOf(page: Page, work: () => Promise<unknown>) {
  const taps = await page.evaluateHandle(() => {
    const heard = {count: 0};
    window.addEventListener('pointerdown', () => heard.count++, true);
    return heard;
  });
  await work();
  return (await taps.jsonValue()).count;
}

test('a full morning is planned and printed in 10 taps, each check takes 2, and a drop 3 and a signature', async ({
  server,
  openAs,
}) => {
  test.slow();
  const {manager, driver} = server;
  const shop = await shopOf(server);
  const {day, drivers, products} = await addFullDay(server);
  const stopsOf = async ({user}) => (await manager.getDay({params: {day}, query: {driverId: user.id}})).vans[0].stops;
  const orderFor = (partyId: string, dueDate?: string) =>
    shop.order({user: {role: 'customer', partyId}}, [[products[0], '2']], {dueDate});

  // The driver has been to the first stop before. One customer is on no round, and one is on two vans.
  const [firstStop] = await stopsOf(driver);
  server.setClock(new Date(Date.now() - 3 * 86_400_000));
  await shop.deliver(await orderFor(firstStop.partyId));
  server.setClock();
  await orderFor(server.customer.user.partyId, day);
  const stray = await orderFor((await stopsOf(drivers[1]))[0].partyId, day);
  await manager.moveToVan({body: {driverId: drivers[2].user.id, orderIds: [stray.id]}});

  const office = await openAs(manager);
  const download = office.waitForEvent('download', {timeout: 60_000});
  const planning = await tapsOf(office, async () => {
    await button(office, 'Vans today · 0 of 122 orders loaded').click();
    await button(office, 'Join').click();
    await expect(button(office, 'Join')).toBeHidden();
    await button(office, /^No van/).click();
    await office.getByRole('checkbox', {name: 'Select all'}).click();
    await button(office, 'Move 1 stop').click();
    await button(sheet(office), /^Westfield/).click();
    await button(office, 'Back to the vans').click();
    await button(office, 'Print the day').click();
  });
  expect(planning).toBeLessThanOrEqual(10);
  const pages = await pdfPages(readFileSync(await (await download).path()));
  const papers = (title: string) => pages.filter(page => new RegExp(`${title} .* 1/\\d+$`).test(page)).length;
  expect(['Picking totals', 'Picking slip', 'Run sheet'].map(papers)).toEqual([4, 122, 4]);

  const toLoad = (await stopsOf(driver)).toReversed().flatMap(stop => stop.orders);
  await button(office, /^Harbour/).click();
  await button(office, /^Check next/).click();
  for (const order of toLoad.splice(0, 3)) {
    await expect(shown(office, `${order.code} · `)).toBeVisible();
    const checking = await tapsOf(office, async () => {
      await button(office, 'Set all to expected').click();
      await button(office, 'Confirm').click();
      await expect.poll(async () => (await shop.read(order)).driverId).toBe(driver.user.id);
    });
    expect(checking).toBe(2);
  }
  await office.goto(`${server.url}/app/vans`);
  for (const order of toLoad) await shop.check(await shop.read(order));

  const phone = await openAs(driver);
  await button(phone, /^Accept all/).click();
  const drop = await tapsOf(phone, async () => {
    await button(orderTile(phone, firstStop.orders[0].code), 'Reconcile and deliver').click();
    await button(phone, 'Get signature').click();
    await drawSignature(phone);
    await button(phone, 'Submit delivery').click();
    await expect(shown(phone, /next · stop 2/i)).toBeVisible();
  });
  expect(drop, 'three taps and one stroke').toBe(3 + 1);
  await expect(shown(office, /^1 of \d+ stops delivered/)).toBeVisible();
});
