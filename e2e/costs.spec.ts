import {at, shopOf} from '../server/test/harness/shop';
import {addProduct, button, expect, expectAccessible, field, shown, test} from './support';

test('costs appear with the first one, and each figure opens its lines', async ({server, openAs}) => {
  const {manager, customer, supplier} = server;
  const shop = await shopOf(server);
  const rice = await addProduct(server, {name: 'Rice', stock: '100'});
  const order = await shop.deliver(await shop.order(customer, [[rice, '10', '3']]));
  const page = await openAs(manager, 'reports');
  await expect(button(page, /^Outbound/)).toBeVisible();
  await expect(button(page, /^(Margin|Stock value|Losses)/)).toHaveCount(0);

  await manager.updateProduct({...at(rice), body: {openingCost: '4'}});
  await shop.check(await shop.order(supplier, [[rice, '10', '5']]));
  await manager.countShelf({body: {productId: rice.id, qtyCounted: '90'}});
  await button(page, /^Margin −\$10\.00/).click();
  await expect(button(page, /^Rice.*−33\.3%/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Rice/).click();
  await expect(button(page, new RegExp(`${order.code}.*Cost \\$40\\.00`))).toBeVisible();
  await page.goBack();
  await page.goBack();

  await button(page, /^Losses \$41\.00/).click();
  await expect(button(page, /^Rice \$41\.00.*Count differences/)).toBeVisible();
  await page.goBack();
  await button(page, /^Stock value \$369\.00/).click();
  await expect(button(page, /^Rice.*Unit cost \$4\.10/)).toBeVisible();
  await addProduct(server, {name: 'Tea', stock: '5'});
  await button(page, 'Show those').click();
  await expect(button(page, /^Rice/)).toHaveCount(0);
  await expect(button(page, /^Tea/)).toBeVisible();
  await page.reload();
  await field(page, 'At the end of').fill('2020-01-31');
  await expect(shown(page, 'Nothing was in stock on this day')).toBeVisible();

  const flour = await addProduct(server, {name: 'Rice flour'});
  const plan = {productId: flour.id, plannedQty: '8', dueDate: order.dueDate, managerName: 'Lan'};
  const run = await manager.createProductionOrder({body: {...plan, materials: [{productId: rice.id, qty: '10'}]}});
  await page.goto(`production/${run.id}`);
  await expect(shown(page, '$5.125')).toBeVisible();
});
