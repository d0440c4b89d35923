import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Count the shelf',
    files: ['StockSheets'],
    async open({page, product, visit}) {
      await visit(`stock/${product.id}`);
      await button(page, 'Count the shelf').click();
      return {number: field(page, 'On the shelf'), save: button(page, 'Save count')};
    },
  },
  {
    name: 'Adjust stock',
    files: ['StockSheets'],
    async open({page, product, visit}) {
      await visit(`stock/${product.id}`);
      await button(page, 'Adjust stock').click();
      await field(page, 'Reason').fill('Found');
      return {number: field(page, 'Change in stock'), save: button(page, 'Save adjustment')};
    },
  },
];
