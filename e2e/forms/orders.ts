import {addDays} from '@wdm/domain';
import {at} from '../../server/test/harness/shop';
import {button, chooseAction, field, sheet} from '../support';
import type {Form, Scene} from '../support/formWalk';

const orderOne = ({server, shop, product}: Scene) => shop.order(server.customer, [[product, '1']]);

export const forms: Form[] = [
  {
    name: 'Add products to an order',
    files: ['ProductRow', 'useOrderForm'],
    async open({page, server, product, visit}) {
      await visit(`order-form?partyId=${server.customer.user.partyId}`);
      await button(page, 'Add products').click();
      await page.getByRole('searchbox').fill(product.sku);
      await button(page, `Add ${product.name}`).click();
      const finish = () => button(page, 'Place order').click();
      return {number: field(sheet(page), `Quantity of ${product.name}`), save: button(page, 'Done'), finish};
    },
  },
  {
    name: 'A line by keyboard at a desk',
    files: ['QuickLine'],
    desk: true,
    async open({page, server, product, visit}) {
      await visit(`order-form?partyId=${server.customer.user.partyId}`);
      await field(page, 'Add a product').fill(product.sku);
      const [number, save] = [field(page, 'Quantity'), button(page, 'Place order')];
      async function finish() {
        await number.press('Enter');
        await button(page, /^Price of/).waitFor();
        await save.click();
      }
      await page.keyboard.press('Enter');
      return {number, save, finish};
    },
  },
  {
    name: "A line's price on an order",
    files: ['PriceSheet'],
    async open(scene) {
      const {page, visit} = scene;
      await visit(`order-form?mode=repeat&orderId=${(await orderOne(scene)).id}`);
      await button(page, /^Price of/).click();
      const finish = () => button(page, 'Place order').click();
      return {number: field(page, 'Unit price'), save: button(page, 'Save'), finish};
    },
  },
  {
    name: "Change an order's lines",
    files: ['FormLineRow'],
    edits: true,
    async open(scene) {
      const {page, server, shop, product, visit} = scene;
      const order = await orderOne(scene);
      await visit(`order-form?mode=amend&orderId=${order.id}`);
      const change = () =>
        server.manager.amendOrder({...at(order), body: {lines: [{productId: product.id, qty: '5'}]}});
      const rival = {change, read: async () => (await shop.read(order)).total};
      return {number: field(page, `Quantity of ${product.name}`), save: button(page, 'Save changes'), rival};
    },
  },
  {
    name: "Change an order's date",
    files: ['DaySheet'],
    edits: true,
    async open(scene) {
      const {page, server, shop, visit} = scene;
      const order = await orderOne(scene);
      await visit(`orders/${order.id}`);
      await chooseAction(page, 'Change date');
      await sheet(page).getByRole('radio').last().click();
      const change = () => server.manager.rescheduleOrder({...at(order), body: {dueDate: addDays(order.dueDate, 9)}});
      return {save: button(page, 'Save'), rival: {change, read: async () => (await shop.read(order)).dueDate}};
    },
  },
  {
    name: 'Stop an order',
    files: ['StopSheet'],
    async open(scene) {
      const {page, shop, visit} = scene;
      await visit(`orders/${(await shop.check(await orderOne(scene))).id}`);
      await chooseAction(page, 'Stop order');
      await field(page, 'Reason').fill('Shop closed');
      return {save: button(sheet(page), 'Stop order')};
    },
  },
];
