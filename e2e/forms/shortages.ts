import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Share a short product',
    files: ['ShareRow'],
    edits: true,
    async open({page, server: {manager, customer}, shop, product, visit}) {
      const {lines, code, partyName} = await shop.order(customer, [[product, '2500']]);
      const params = {productId: product.id};
      await visit(`shortages/${product.id}`);
      return {
        number: field(page, `Share of ${partyName}, ${code}`),
        save: button(page, 'Save shares'),
        rival: {
          change: () => manager.fixShares({params, body: {shares: [{lineId: lines[0]!.id, qty: '900'}]}}),
          read: async () => (await manager.getShortage({params})).lines[0]!.fixed,
        },
      };
    },
  },
];
