import {addDays, dayIn} from '@wdm/domain';
import {at, shopOf} from '../server/test/harness/shop';
import {addProduct, button, chip, expect, expectAccessible, field, sheet, shown, test} from './support';

const OIL = 'Olive oil';
const today = () => dayIn(new Date(), 'UTC');

test('a short product is shared out before the van leaves, and bought in one step', async ({server, openAs}) => {
  const {manager, customer, supplier} = server;
  const shop = await shopOf(server);
  const oil = await addProduct(server, {name: OIL, stock: '9'});
  await manager.updateProduct({...at(oil), body: {wholeUnits: true}});
  await supplier.createPriceListItem({body: {productId: oil.id, unitPrice: '2', effectiveFrom: today()}});
  const large = await shop.order(await server.addUser('customer'), [[oil, '12']], {dueDate: today()});
  const order = await shop.order(customer, [[oil, '6']], {dueDate: today()});
  const page = await openAs(manager, 'vans');
  const shareOf = ({partyName, code}) => field(page, `Share of ${partyName}, ${code}`);

  await test.step('the manager shares it evenly', async () => {
    await button(page.getByRole('alert').filter({hasText: '1 product is short'}), 'Share').click();
    await button(page, /^Olive oil.*Short by 9/).click();
    await shareOf(order).fill('1');
    await expect(shown(page, '1 more than there is')).toBeVisible();
    await chip(page, 'Share evenly').click();
    await expect(shareOf(large)).toHaveValue('6');
    await expect(shareOf(order)).toHaveValue('3');
    await expectAccessible(page);
    await button(page, 'Save shares').click();
    await expect(shown(page, 'Shares saved')).toBeVisible();
  });

  await test.step('a purchase is drafted, once', async () => {
    await button(page, 'Buy what is short and low').click();
    await button(page, 'Draft 1 purchase').click();
    await expect(shown(page, 'Drafts to place · 1')).toBeVisible();
    await expect(button(page, 'Draft 1 purchase')).toHaveCount(0);
  });

  await test.step('the stop, the check and the customer show the share', async () => {
    await page.goto(`${server.url}/app/vans/${today()}/none`);
    await expect(shown(page, `${OIL}: 3 of 6`)).toBeVisible();
    await page.goto(`${server.url}/app/orders/${order.id}/check`);
    await expect(shown(page, /Expected 3.*its share of 6 ordered/)).toBeVisible();
    const shopper = await openAs(customer, `orders/${order.id}`);
    await expect(shown(shopper, '3 of 6 in this delivery, 3 to follow')).toBeVisible();
    await shopper.goto(`${server.url}/app/catalogue`);
    await shopper.getByRole('searchbox').fill('olive');
    await expect(shown(shopper, 'May follow later')).toBeVisible();
  });
});

test('remainders are read by product, sent with the next order, and closed together', async ({server, openAs}) => {
  const shop = await shopOf(server);
  const oil = await addProduct(server, {name: OIL, stock: '10'});
  for (const customer of [server.customer, await server.addUser('customer')]) {
    await shop.sign(await shop.dispatch(await shop.order(customer, [[oil, '6']]), ['0']), ['0']);
  }
  const next = await shop.order(server.customer, [[await shop.product('1', '5'), '1']], {dueDate: addDays(today(), 3)});
  const page = await openAs(server.manager, 'outstanding');

  const offer = button(page, new RegExp(`^Send with ${next.code}`));
  await offer.click();
  await expect(offer).toHaveCount(0);
  await page.getByRole('checkbox', {name: 'By product'}).click();
  await expect(page.getByTestId(`outstanding-${OIL}`)).toContainText(
    /12.*to follow, 10 in stock.*In stock.*4 of 6 in stock/,
  );

  await page.getByRole('checkbox', {name: 'Close several'}).click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await button(page, 'Resolve: don’t deliver').click();
  await chip(sheet(page), 'No longer sold').click();
  await expectAccessible(page);
  await button(sheet(page), 'Close 2 remainders').click();
  await expect(shown(page, 'No remainders')).toBeVisible();
});
