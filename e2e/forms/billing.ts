import {button, field, sheet, tab} from '../support';
import type {Form, Scene} from '../support/formWalk';

const deliver = async ({server, shop, product}: Scene) =>
  shop.deliver(await shop.order(server.customer, [[product, '2000', '1']]));

/** Leaves the driver holding what the walk will type. */
async function holdCash(scene: Scene) {
  const {manager, driver} = scene.server;
  await manager.handInCash({body: {driverId: driver.user.id, amount: '0'}});
  await driver.takePayment({params: {id: (await deliver(scene)).id}, body: {amount: '1500', method: 'cash'}});
}

async function typeCount({page}: Scene) {
  const number = field(page, 'Cash counted');
  await number.fill('1500');
  return {number, kind: 'amount'} as const;
}

export const forms: Form[] = [
  {
    name: 'Payment at the door',
    files: ['TakePaymentSheet'],
    as: 'driver',
    async open(scene) {
      const {page, visit} = scene;
      await visit(`deliveries/${(await deliver(scene)).id}`);
      await button(page, 'Take payment').click();
      return {number: field(page, 'Amount'), kind: 'amount', save: button(page, 'Save payment'), queued: true};
    },
  },
  {
    name: 'Hand in cash payments',
    files: ['HandInSheet'],
    async open(scene) {
      const {page, visit} = scene;
      await holdCash(scene);
      await visit('payments');
      await tab(page, 'Drivers’ cash').click();
      await button(page, 'Count cash').click();
      return {...(await typeCount(scene)), save: button(page, 'Save count')};
    },
  },
  {
    name: 'Close a van with cash payments',
    files: ['CloseVanScreen'],
    async open(scene) {
      await holdCash(scene);
      await scene.visit(`close-van/${scene.server.driver.user.id}`);
      return {...(await typeCount(scene)), save: button(scene.page, 'Confirm and close')};
    },
  },
  {
    name: 'Correct a payment',
    files: ['CorrectPaymentSheet'],
    async open({page, server: {manager, addUser}, visit}) {
      const partyId = (await addUser('customer')).user.partyId!;
      await manager.recordPayment({body: {partyId, amount: '15'}});
      await visit(`payments/${partyId}`);
      await tab(page, 'Payments').click();
      await button(page, 'Correct payment of $15.00').click();
      return {number: field(page, 'Amount'), kind: 'amount', save: button(page, 'Save correction')};
    },
  },
  {
    name: 'Record a payment',
    files: ['PaymentSheet', 'PaymentFields'],
    async open(scene) {
      const {page, visit} = scene;
      await visit(`payments/${(await deliver(scene)).partyId}`);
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
