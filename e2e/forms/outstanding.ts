import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Close a remainder',
    files: ['CloseRemaindersSheet'],
    async open({page, server, shop, product, visit}) {
      await shop.deliver(await shop.order(server.customer, [[product, '10']]), ['8']);
      await visit('outstanding?list=remainders');
      await button(page, `Resolve: don’t deliver: ${product.name}`).click();
      await field(page, 'Reason').fill('Bought elsewhere');
      return {save: button(page, 'Close the remainder')};
    },
  },
  {
    name: 'Resolve a returned line',
    files: ['ResolveSheet'],
    async open({page, server, shop, product, visit}) {
      const {id, lines} = await shop.deliver(await shop.order(server.customer, [[product, '10']]));
      await server.driver.createReturn({
        params: {id},
        body: {lines: [{lineId: lines[0]!.id, qty: '2', reason: 'expired'}]},
      });
      await visit('outstanding?list=returns');
      await button(page, `Resolved: ${product.name}`).click();
      return {save: button(page, 'Restock and credit')};
    },
  },
];
