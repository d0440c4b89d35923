import {button, field, sheet} from '../support';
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
  {
    name: 'Resolve a whole return',
    files: ['ReturnSheet'],
    async open({page, server, shop, product, visit}) {
      const order = await shop.deliver(await shop.order(server.customer, [[product, '5']]));
      const lines = order.lines.map(({id}) => ({lineId: id, qty: '1', reason: 'damaged'}));
      await visit(`orders/${(await server.manager.createReturn({params: {id: order.id}, body: {lines}})).id}`);
      await button(page, /^Resolve/).click();
      return {save: button(sheet(page), /^Resolve/)};
    },
  },
];
