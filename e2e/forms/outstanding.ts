import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Close a remainder',
    files: ['ResolveSheet'],
    async open({page, server, shop, product, visit}) {
      await shop.deliver(await shop.order(server.customer, [[product, '10']]), ['8']);
      await visit('outstanding');
      await button(page, `Resolved: ${product.name}`).click();
      await field(page, 'Reason').fill('Bought elsewhere');
      return {save: button(page, 'Close the remainder')};
    },
  },
];
