import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import type {TestServer} from '../server/test/harness';
import {pdfPages} from '../server/test/harness/pdf';
import {shopOf} from '../server/test/harness/shop';
import {button, expect, expectAccessible, field, openFromMenu, sheet, shown, tab, test} from './support';
import {orderTile} from './support/driver';

async function invoice100(server: TestServer) {
  const shop = await shopOf(server);
  await shop.deliver(await shop.order(server.customer, [[await shop.product('12.50'), '10']]), ['8']);
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return {name: file.suggestedFilename(), pages: await pdfPages(readFileSync(await file.path()))};
}

// A browser's download stands for saving and sharing. The phone's side of it is in DocumentsScreen.test.tsx.
test('Acceptance 10: Invoice download', async ({server, openAs}) => {
  await invoice100(server);
  const page = await openAs(server.customer);
  const fetched: string[] = [];
  page.on('request', request => request.url().endsWith('/pdf') && fetched.push(request.url()));
  await tab(page, 'Documents').click();
  await expect(shown(page, 'Invoice INV-000001')).toBeVisible();
  await expectAccessible(page);
  expect(fetched).toEqual([]);
  expect(await download(page, 'Download Invoice INV-000001')).toEqual({
    name: 'invoice-INV-000001.pdf',
    pages: [expect.stringContaining('Total USD 100.00')],
  });
  await tab(page, 'Debt').click();
  await expect(page.getByTestId('balance')).toContainText('$100.00');
  await expect(page.getByTestId('invoice-INV-000001')).toContainText('$100.00');
});

test('a payment, its reversal and an opening balance reach the debt screen without a refresh', async ({
  server,
  openAs,
}) => {
  await invoice100(server);
  const [manager, customer] = [await openAs(server.manager), await openAs(server.customer, 'debt')];
  await openFromMenu(manager, 'Payments');
  await expect(shown(manager, 'Owed by all customers')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, /\$100\.00/).click();
  await button(manager, 'Record payment').click();
  await field(sheet(manager), 'Amount').fill('0.005');
  await button(sheet(manager), 'Record payment').click();
  await expect(shown(manager, 'More decimals than this currency has')).toBeVisible();
  await field(sheet(manager), 'Amount').fill('20010');
  await expect(shown(sheet(manager), /^\$20,010.00 · /)).toBeVisible();
  await button(sheet(manager), 'Record payment').click();
  await expect(shown(manager, '$20,010.00 is more than the $100.00 due')).toBeVisible();
  await button(manager, 'Cancel').click();
  await field(sheet(manager), 'Amount').fill('20,01');
  await button(sheet(manager), 'Record payment').click();
  await expect(customer.getByTestId('invoice-INV-000001')).toContainText('$20.01 of $100.00 paid');
  await expect(customer.getByTestId('balance')).toContainText('$79.99');

  await tab(manager, 'Payments').click();
  await button(manager, 'Correct payment of $20.01').click();
  await button(manager, 'Not paid at all? Reverse it').click();
  await button(manager, 'Reverse').click();
  await expect(customer.getByTestId('balance')).toContainText('$100.00');

  await button(manager, 'Opening balance').click();
  await field(sheet(manager), 'Amount').fill('40');
  await sheet(manager).getByLabel('Due date').fill('2020-03-01');
  await button(sheet(manager), 'Save').click();
  await expect(customer.getByTestId('balance')).toContainText('$40.00 overdue');
  await expect(shown(customer, 'Overdue, was due 1 Mar 2020')).toBeVisible();
  await expectAccessible(customer);
});

test('a supplier sees a new order arrive, acknowledges it, gets its slip, and finds it in the history', async ({
  server,
  openAs,
}) => {
  const shop = await shopOf(server);
  const page = await openAs(server.supplier);
  await expect(shown(page, 'No orders waiting')).toBeVisible();
  const order = await shop.order(server.supplier, [[await shop.product(), '10', '3']]);
  await expect(orderTile(page, order.code)).toContainText('Placed');
  await button(page, 'Acknowledge').click();
  await expect(orderTile(page, order.code)).toContainText('Acknowledged');
  await expectAccessible(page);
  await orderTile(page, order.code).click();
  expect((await download(page, `Download Receipt slip ${order.code}`)).pages[0]).toContain('Goods-receipt slip');
  await button(page, 'Back').click();

  const lines = [{productId: order.lines[0].productId, qty: '300', unitPrice: '3'}];
  await server.manager.amendOrder({params: {id: order.id}, body: {lines}});
  await expect(page.getByRole('alert').filter({hasText: /changed/})).toContainText(order.code);
  await expect(orderTile(page, order.code)).toContainText('Changed');
  await button(page, 'Acknowledge').click();
  await expect(orderTile(page, order.code)).toContainText('Acknowledged');

  await shop.check(order, ['298'], {expectRest: false});
  await tab(page, 'Delivery history').click();
  await expect(shown(page, 'Discrepancy total $6.00')).toBeVisible();
});

test('a manager downloads labels, and a refusal is put into words', async ({server, openAs}) => {
  const page = await openAs(server.manager, 'products');
  await button(page, 'Barcode labels').click();
  await button(page, 'Download labels').click();
  await expect(shown(page, 'There are no products to label')).toBeVisible();
  await (await shopOf(server)).product();
  await field(page, 'Copies of each code').fill('25');
  expect((await download(page, 'Download labels')).pages).toHaveLength(2);
});
