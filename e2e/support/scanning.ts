import {expect, type Page} from '@playwright/test';
import type {TestServer} from '../../server/test/harness';
import {button, field, shown} from './screen';

export const counted = (page: Page, name: string) => field(page, `Counted ${name}`);

/** What a keyboard-style scanner sends. Like a real one, it does not wait for the page. */
export async function scanWithHardware(page: Page, code: string) {
  const keys = [...code, 'Enter'];
  await Promise.all(keys.map(key => page.keyboard.down(key)));
  await Promise.all([...new Set(keys)].map(key => page.keyboard.up(key)));
}

export async function tapPad(page: Page, digits: string) {
  for (const digit of digits) await button(page, digit).click();
}

export const expectCounting = (page: Page) => expect(shown(page, /^\d+ of \d+ lines? match/)).toBeVisible();

/** An acknowledged purchase from the server's supplier, at 2.00 a unit. */
export async function orderFromSupplier({manager, supplier}: TestServer, lines: [{id: string}, string][]) {
  const {id} = await manager.createOrder({
    body: {
      type: 'purchase',
      partyId: supplier.user.partyId!,
      lines: lines.map(([product, qty]) => ({productId: product.id, qty, unitPrice: '2.00'})),
    },
  });
  return manager.acknowledgeOrder({params: {id}, body: {}});
}
