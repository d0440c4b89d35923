import {button, field, sheet} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Edit a customer',
    files: ['PartyFormScreen'],
    edits: true,
    async open({page, server: {manager, addUser}, visit}) {
      const params = {id: (await addUser('customer')).user.partyId!};
      await visit(`company-form?partyId=${params.id}`);
      const change = () => manager.updateParty({params, body: {address: '9 New Street'}});
      const rival = {change, read: async () => (await manager.getParty({params})).address};
      return {number: field(page, /^Credit limit/), kind: 'amount', save: button(page, 'Save'), rival};
    },
  },
  {
    name: "A customer's own price",
    files: ['OwnPriceSheet'],
    edits: true,
    async open({page, server: {manager, customer}, product, visit}) {
      const params = {id: customer.user.partyId!, productId: product.id};
      const setPrice = (price: string) => manager.setCustomerPrice({params, body: {price}});
      await setPrice('9');
      await visit(`companies/${params.id}/prices`);
      await button(page, new RegExp(product.name)).click();
      const read = async () => (await manager.listPartyProducts({params, query: {ids: product.id}})).items[0]?.price;
      const rival = {change: () => setPrice('8'), read};
      return {number: field(page, 'Price per kg'), save: button(sheet(page), 'Save'), rival};
    },
  },
];
