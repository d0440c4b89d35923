import type {Page} from '@playwright/test';
import type {Order} from '@wdm/domain';
import type {TestServer} from '../../server/test/harness';
import {signaturePng} from '../../server/test/harness/shop';
import {button, sheet} from './screen';

/** A filter chip, whatever count follows its name. */
export const chip = (page: Page, name: string) => page.getByRole('radio', {name: new RegExp(`^${name}( \\d+)?$`)});

export async function chooseAction(page: Page, name: string) {
  await button(page, /^More actions/).click();
  await button(sheet(page), name).click();
}

/** Signs for the same quantity of every line. */
export function signFor({driver, runtime}: TestServer, order: Order, qtyDelivered: string) {
  const lines = order.lines.map(line => ({lineId: line.id, qtyDelivered, reason: 'damaged' as const}));
  return driver.signDelivery({
    params: {id: order.id},
    body: {signerName: 'Lan Pham', signedAt: runtime.clock().toISOString(), revision: order.revision, lines},
    image: signaturePng(),
  });
}
