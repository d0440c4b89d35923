import {at} from '../../server/test/harness/shop';
import {button, field} from '../support';
import type {Form} from '../support/formWalk';

const PLAN = {plannedQty: '2000', dueDate: '2100-01-01', managerName: 'Hoa'};

export const forms: Form[] = [
  {
    name: 'New production run',
    files: ['PlanForm'],
    async open({page, product, visit}) {
      await visit(`production-form?productId=${product.id}`);
      await field(page, 'Manager name').fill('Hoa');
      return {number: field(page, 'Planned quantity'), save: button(page, 'Save draft')};
    },
  },
  {
    name: 'Edit a production run',
    files: ['MaterialFields'],
    edits: true,
    async open({page, server: {manager}, shop, product, visit}) {
      const plan = {...PLAN, productId: (await shop.product()).id, materials: [{productId: product.id, qty: '5'}]};
      const run = await manager.createProductionOrder({body: plan});
      await visit(`production-form?runId=${run.id}`);
      const change = () => manager.updateProductionOrder({...at(run), body: {...plan, plannedQty: '3000'}});
      const read = async () => (await manager.getProductionOrder(at(run))).plannedQty;
      return {number: field(page, product.name), save: button(page, 'Save'), rival: {change, read}};
    },
  },
  {
    name: 'Finish production',
    files: ['FinishProductionScreen'],
    edits: true,
    async open({page, server: {manager}, shop, product, visit}) {
      const plan = {...PLAN, productId: (await shop.product()).id};
      const run = await manager.startProductionOrder(at(await manager.createProductionOrder({body: plan})));
      await visit(`production/${run.id}/finish`);
      const materials = [{productId: product.id, qty: '5'}];
      const change = () => manager.updateProductionOrder({...at(run), body: {...plan, materials}});
      const read = async () => (await manager.getProductionOrder(at(run))).materials;
      return {number: field(page, 'Quantity made'), save: button(page, /^Finish and/), rival: {change, read}};
    },
  },
];
