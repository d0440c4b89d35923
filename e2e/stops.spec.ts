import {at, shopOf} from '../server/test/harness/shop';
import {townOf} from '../server/test/harness/vans';
import {
  button,
  drawSignature,
  expect,
  expectAccessible,
  field,
  heading,
  orderTile,
  sheet,
  shown,
  signAndSubmit,
  test,
} from './support';

const HERE = {permissions: ['geolocation'], geolocation: {latitude: 10.77, longitude: 106.7}};
const today = () => new Date().toISOString().slice(0, 10);
const choose = (page, name) => page.getByRole('radio', {name, exact: true}).click();
const reconcile = (page, {code}) => button(orderTile(page, code), 'Reconcile and deliver').click();

/** One order of 10 for each name, on the driver's van. */
async function loadVan(server, names) {
  const shop = await shopOf(server);
  const town = await townOf(server, shop);
  const orders = [];
  for (const order of await town.order(names, today())) orders.push(await shop.check(order));
  return {...town, shop, orders};
}

test("a driver's day with no signal: stops in order, a clean drop in three taps, and what to bring back", async ({
  server,
  openAs,
}) => {
  const {
    shop,
    customers,
    orders: [earlier, c, b, a],
  } = await loadVan(server, 'ACBA');
  const rest = await shop.followUp(await shop.sign(earlier, ['8'], {signerName: 'Lan'}));
  await server.manager.rescheduleOrder({...at(rest), body: {dueDate: today()}});
  await shop.check(rest);
  const page = await openAs(server.driver, '', HERE);
  await expect(orderTile(page, a.code)).toContainText(`remainder ${rest.code}`);
  await page.context().setOffline(true);
  await button(page, 'Accept all 4').click();

  await test.step('two orders take three taps and one signature', async () => {
    await reconcile(page, a);
    await button(page, 'Get signature').click();
    // As dense as a long name, to show that a full van of these fits in a browser's 5 MB beside its lists.
    await drawSignature(
      page,
      Array.from({length: 40}, (_, turn) => [0.1 + turn / 52 + Math.cos(turn * 2) / 20, 0.5 + Math.sin(turn * 2) / 4]),
    );
    await button(page, 'Submit delivery').click();
    await expect(orderTile(page, b.code)).toContainText('Next · stop 2');
    await expect(orderTile(page, rest.code)).toContainText('Pending sync');
    await expectAccessible(page);
    const entrySizes = await page.evaluate(() =>
      Object.keys(localStorage).flatMap(key => (key.startsWith('queue.') ? localStorage[key].length : [])),
    );
    expect(Math.max(...entrySizes) * 60).toBeLessThan(2_000_000);
  });

  await test.step('a closed door goes to the end of the day', async () => {
    await orderTile(page, b.code).getByRole('button').first().click();
    await button(page, 'Could not deliver').click();
    await choose(page, 'Closed');
    await choose(page, 'Later today');
    await button(sheet(page), 'Move to the end of today').click();
    await expect(orderTile(page, c.code)).toContainText('Next');
  });

  await test.step('what is refused is not wanted, and the signer sees that', async () => {
    await reconcile(page, c);
    await field(page, /^Delivered quantity/).fill('6');
    await choose(page, 'Refused');
    await button(page, 'Get signature').click();
    await expect(shown(page, 'Its rest is not wanted')).toBeVisible();
    await signAndSubmit(page, 'Minh');
  });

  await test.step('a signature for nothing is no delivery, and the day ends with the goods', async () => {
    await reconcile(page, b);
    await field(page, /^Delivered quantity/).fill('0');
    await button(page, 'Get signature').click();
    await signAndSubmit(page, 'Hoa');
    await expect(orderTile(page, b.code)).toContainText('Nothing delivered');
    await expect(heading(page, 'No stops left today')).toBeVisible();
    await expect(shown(page, /^Not delivered · [BC]$/)).toHaveCount(2);
  });

  await page.context().setOffline(false);
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await expect(shown(orderTile(page, b.code), /^Delivered$/)).toHaveCount(0);
  await expect(heading(page, 'To bring back · 2')).toBeVisible();
  for (const order of [a, rest]) expect((await shop.read(order)).signature).toMatchObject({signerName: 'Lan'});
  expect([await shop.debt(customers.A), await shop.open(customers.C)]).toEqual(['200.00', []]);
  expect((await shop.notices(customers.B, b)).map(notice => notice.kind)).toContain('visit_failed');
});

test('a driver at the door is told when an order is stopped or goes to another van', async ({server, openAs}) => {
  const {
    shop,
    spare,
    orders: [first, second],
  } = await loadVan(server, 'AA');
  const page = await openAs(server.driver, `deliveries/${first.id}/reconcile`);
  await expect(field(page, /^Delivered quantity/)).toHaveCount(2);
  await server.manager.stopOrder({...at(second), body: {reason: 'Called off'}});
  await expect(shown(page, `The warehouse stopped ${second.code}. Bring the goods back.`)).toBeVisible();
  await expect(field(page, /^Delivered quantity/)).toHaveCount(1);

  await button(page, 'Get signature').click();
  await shop.assign(first, spare);
  await expect(shown(page, `${first.code} went to another driver`)).toBeVisible();
  await button(page, 'Look').click();
  await button(page, 'My deliveries').click();
  await expect(orderTile(page, second.code)).toContainText('Bring the goods back');
});
