import {at} from '../../server/test/harness/shop';
import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: "A supplier's price",
    files: ['PriceFormScreen'],
    as: 'supplier',
    edits: true,
    async open({page, server: {supplier}, product, visit}) {
      const body = {productId: product.id, unitPrice: '4', effectiveFrom: '2100-01-01'};
      const price = await supplier.createPriceListItem({body});
      await visit(`price-form?priceId=${price.id}`);
      const change = () => supplier.updatePriceListItem({...at(price), body: {effectiveFrom: '2100-02-02'}});
      const read = async () => (await supplier.getPriceListItem(at(price))).effectiveFrom;
      return {number: field(page, 'Unit price'), save: button(page, 'Save'), rival: {change, read}};
    },
  },
];
