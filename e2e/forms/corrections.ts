import type {Page} from '@playwright/test';
import {at} from '../../server/test/harness/shop';
import {button, chip, chooseAction, field, sheet} from '../support';
import type {Form} from '../support/formWalk';

const reason = 'mistyped';

async function giveReason(page: Page) {
  await chip(page, 'Mistyped').click();
  return button(page, 'Save correction');
}

export const forms: Form[] = [
  {
    name: 'Correct a delivery',
    files: ['CorrectionSheet', 'CorrectableRow'],
    edits: true,
    async open({page, server: {manager, customer}, shop, product, visit}) {
      const order = await shop.deliver(await shop.order(customer, [[product, '2000']]));
      await visit(`orders/${order.id}`);
      await chooseAction(page, 'Correct');
      const lines = [{lineId: order.lines[0]!.id, qtyDelivered: '1800'}];
      const change = () => manager.correctOrder({...at(order), body: {reason, lines}});
      const read = async () => (await shop.read(order)).lines[0]!.qtyDelivered;
      return {number: field(page, 'Delivered'), save: await giveReason(page), rival: {change, read}};
    },
  },
  {
    name: 'Correct a finished run',
    files: ['CorrectionSheet'],
    edits: true,
    async open({page, server: {manager}, product, visit}) {
      const plan = {productId: product.id, plannedQty: '2000', dueDate: '2100-01-01', managerName: 'Hoa'};
      const run = await manager.startProductionOrder(at(await manager.createProductionOrder({body: plan})));
      await manager.completeProductionOrder({...at(run), body: {producedQty: '2000'}});
      await visit(`production/${run.id}`);
      await chooseAction(page, 'Correct');
      const change = () => manager.correctRun({...at(run), body: {reason, producedQty: '1800'}});
      const read = async () => (await manager.getProductionOrder(at(run))).producedQty;
      return {number: field(page, 'Made'), save: await giveReason(page), rival: {change, read}};
    },
  },
  {
    name: "Correct a return's outcome at a desk",
    files: ['CorrectionSheet'],
    desk: true,
    async open({page, server: {manager, addUser}, shop, product, visit}) {
      const customer = await addUser('customer');
      const order = await shop.deliver(await shop.order(customer, [[product, '10']]));
      await manager.createReturn({...at(order), body: {lines: [{lineId: order.lines[0]!.id, qty: '2', reason}]}});
      await manager.resolveOutstanding({...at((await shop.open(customer))[0]!), body: {outcome: 'restock'}});
      await visit('outstanding?list=returns');
      await chip(page, 'History').click();
      await button(page, `More for ${product.name}`).click();
      await button(sheet(page), 'Correct').click();
      await chip(page, 'Written off').click();
      return {save: await giveReason(page)};
    },
  },
];
