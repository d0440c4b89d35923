import {button, field, sheet} from '../support';
import type {Form} from '../support/formWalk';
import {counted, orderFromSupplier} from '../support/scanning';

export const forms: Form[] = [
  {
    name: 'Order check',
    files: ['CheckLines'],
    async open({page, server, product, visit}) {
      await visit(`orders/${(await orderFromSupplier(server, [[product, '2000']])).id}/check`);
      const finish = () => button(page, 'Confirm receipt').click();
      return {number: counted(page, product.name), save: button(page, /^Confirm/), finish};
    },
  },
  {
    name: "A receipt's line",
    files: ['ReceiptLineSheet'],
    async open({page, server, product, visit}) {
      await visit(`orders/${(await orderFromSupplier(server, [[product, '2000']])).id}/check`);
      await button(page, /^Rejects and price/).click();
      async function finish() {
        await button(page, /^Confirm/).click();
        await button(page, 'Confirm receipt').click();
      }
      return {number: sheet(page).getByRole('textbox').first(), save: button(page, 'Done'), finish};
    },
  },
  {
    name: 'Attach a code',
    files: ['AttachCodeSheet', 'CodeKindFields'],
    async open({page, product, visit}) {
      await visit('scan');
      await page.getByRole('textbox').fill('96385074');
      await button(page, 'Use this code').click();
      await button(page, 'Attach to a product').click();
      await sheet(page).getByRole('searchbox').fill(product.sku);
      await button(sheet(page), new RegExp(`${product.sku}$`)).click();
      return {number: field(page, 'One scan counts'), save: button(page, 'Attach code')};
    },
  },
];
