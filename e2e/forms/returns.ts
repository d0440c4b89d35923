import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'New return',
    files: ['ReturnFormScreen', 'SignatureSheet'],
    async open({page, server, shop, product, visit}) {
      const order = await shop.deliver(await shop.order(server.customer, [[product, '2000']]));
      await visit(`orders/${order.id}/return`);
      await button(page, `More ${product.name}`).click();
      await page.getByRole('radio').first().click();
      return {number: field(page, `Returned quantity of ${product.name}`), save: button(page, 'Save return')};
    },
  },
];
