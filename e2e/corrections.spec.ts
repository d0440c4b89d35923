import {at, shopOf, signaturePng, signedBody} from '../server/test/harness/shop';
import {addProduct, button, chip, chooseAction, expect, expectAccessible, field, sheet, shown, test} from './support';

async function saveCorrection(page) {
  await chip(page, 'Mistyped').click();
  await button(sheet(page), 'Save correction').dblclick();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a delivery is corrected after seeing its effect, and the timeline keeps old and new', async ({
  server,
  openAs,
}) => {
  const shop = await shopOf(server);
  const rice = await addProduct(server, {name: 'Rice', stock: '30'});
  const flour = await addProduct(server, {name: 'Flour', salePrice: '2', stock: '30'});
  const order = await shop.deliver(
    await shop.order(server.customer, [
      [rice, '10'],
      [flour, '5'],
    ]),
    ['8', '5'],
  );
  const page = await openAs(server.manager, `orders/${order.id}`);

  await chooseAction(page, 'Correct');
  await button(sheet(page), /^Rice/).click();
  await field(sheet(page), 'Delivered').fill('12');
  await expect(shown(sheet(page), 'Delivered exceeds ordered')).toBeVisible();
  await field(sheet(page), 'Delivered').fill('9');
  await expect(sheet(page).getByRole('status')).toContainText(/22 → 21.*2 → 1.*\$110\.00 → \$122\.50/);
  await expectAccessible(page);
  await saveCorrection(page);

  await expect(shown(page, /Rice · Delivered: 8.bags → 9.bags/)).toHaveCount(1);
  expect(await shop.debt(server.customer)).toBe('122.50');
});

test('a loaded order is changed, and a second signature corrects its delivery', async ({server, openAs}) => {
  const shop = await shopOf(server);
  const rice = await addProduct(server, {name: 'Rice', stock: '30'});
  const loaded = await shop.dispatch(await shop.order(server.customer, [[rice, '8']]), ['7']);
  const page = await openAs(server.manager, `orders/${loaded.id}`);
  await chooseAction(page, 'Change lines');
  await expect(field(page, 'Quantity of Rice on the van'), 'a short load can be topped up').toHaveValue('7');
  await field(page, 'Quantity of Rice').fill('12');
  await field(page, 'Quantity of Rice on the van').fill('11');
  await server.manager.updateParty({params: {id: loaded.partyId}, body: {creditLimit: '120'}});
  await button(page, /^Save/).click();
  await button(page, 'Approve and save').click();
  await expect(shown(page, /Rice · Loaded: 7.bags → 11.bags/)).toHaveCount(1);

  const [order, second] = [await shop.read(loaded), await server.addUser('driver')];
  await shop.assign(order, second);
  const body = signedBody(order, ['0'], {signedAt: new Date().toISOString()});
  await second.signDelivery({...at(order), body, image: signaturePng()});
  await expect(shop.sign(order, ['10'])).rejects.toMatchObject({status: 409});
  await page.goto('outstanding');
  await button(page, 'Review').click();
  await expect(shown(page, 'In the books')).toBeVisible();
  await button(page, 'Correct the delivery to this signature').click();
  await expect.poll(() => shop.debt(server.customer)).toBe('125.00');

  await page.goto('outstanding');
  await page.getByRole('tab', {name: /^In vans/}).click();
  await button(page, 'Back on the shelf: Rice').click();
  await chip(page, 'Settled').click();
  await button(page, 'More for Rice').click();
  await button(sheet(page), 'Correct').click();
  await chip(page, 'Lost').click();
  await saveCorrection(page);
  expect(await shop.stock(rice)).toBe('19');
});
