import {expect, type Page} from '@playwright/test';
import type {Order} from '@wdm/domain';
import type {TestServer} from '../../server/test/harness';
import {button, field, heading} from './screen';
import {addProduct, checkAndAssign, placeOrder} from './seed';

type Point = [x: number, y: number];

const SCRAWL: Point[] = [
  [0.15, 0.7],
  [0.25, 0.25],
  [0.35, 0.75],
  [0.5, 0.4],
  [0.6, 0.7],
  [0.85, 0.35],
];

export const signaturePad = (page: Page) => page.getByRole('img', {name: 'Signature pad'});

/** Draws one stroke through points given as fractions of the pad. */
export async function drawSignature(page: Page, points = SCRAWL) {
  await signaturePad(page).hover();
  const box = (await signaturePad(page).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, {steps: 3});
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** On the signature screen. */
export async function signAndSubmit(page: Page, signerName: string, points?: Point[]) {
  await field(page, 'Signer’s name').fill(signerName);
  await drawSignature(page, points);
  await button(page, 'Submit delivery').click();
}

export const RICE = 'Jasmine rice 5 kg';

/** Orders of 10 bags of rice at 12.50, on the driver's van. Each after the first is another customer's. */
export async function assignRice(server: TestServer, count = 1) {
  const {id: productId} = await addProduct(server, {name: RICE, stock: '100'});
  const orders: Order[] = [];
  while (orders.length < count) {
    const customer = orders.length === 0 ? server.customer : await server.addUser('customer');
    orders.push(await checkAndAssign(server, await placeOrder({...server, customer}, [{productId, qty: '10'}])));
  }
  return orders;
}

/** An order in a list. A driver's stop stands for each of its orders. */
export const orderTile = (page: Page, code: string) =>
  page.locator(`[data-testid~="order-${code}"]`).filter({visible: true});

/** From My deliveries and back to it. */
export async function deliverRice(page: Page, code: string, qty: string, signerName: string, points?: Point[]) {
  await button(orderTile(page, code), 'Reconcile and deliver').click();
  await field(page, `Delivered quantity of ${RICE}`).fill(qty);
  await button(page, 'Get signature').click();
  await signAndSubmit(page, signerName, points);
  await expect(heading(page, 'My deliveries')).toBeVisible();
}
