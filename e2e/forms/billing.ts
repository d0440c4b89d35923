import {button, field, sheet} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Record a payment',
    files: ['PaymentSheet', 'AmountField'],
    async open({page, server, visit}) {
      await visit(`payments/${server.customer.user.partyId}`);
      await button(page, 'Record payment').click();
      return {number: field(page, 'Amount'), kind: 'amount', save: button(sheet(page), 'Record payment')};
    },
  },
  {
    name: 'Opening balance',
    files: ['OpeningBalanceSheet'],
    edits: true,
    async open({page, server: {manager, addUser}, visit}) {
      const partyId = (await addUser('customer')).user.partyId!;
      const dueOn = (dueDate: string) =>
        manager.setOpeningBalance({params: {id: partyId}, body: {amount: '40', dueDate}});
      await dueOn('2030-01-01');
      await visit(`payments/${partyId}`);
      await button(page, 'Opening balance').click();
      const read = async () => (await manager.getDebt({query: {partyId}})).openingBalance?.dueDate;
      const rival = {change: () => dueOn('2030-02-02'), read};
      return {number: field(page, 'Amount'), kind: 'amount', save: button(page, 'Save'), rival};
    },
  },
];
