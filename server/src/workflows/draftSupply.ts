import {
  addDays,
  formatQty,
  MAX_LINES,
  MAX_MANAGER_NAME_LENGTH,
  parseQty,
  scaleMaterial,
  type StockProposal,
} from '@wdm/domain';
import type {Context} from '../context';
import {lockName} from '../db';
import {createProductionOrder, lastRunOf} from '../modules/production';
import {getShortage} from '../views/shortages/list';
import {getSupplyPlan} from '../views/shortages/supplyPlan';
import {createOrder} from './placeOrder';

/** The plan is worked out under a lock and leaves out what is drafted, so asking twice drafts once. */
async function holdPlan(ctx: Context, productIds: readonly string[] | undefined) {
  await lockName(ctx.db, 'supply plan');
  const chosen = productIds && new Set(productIds);
  return {plan: await getSupplyPlan(ctx), isChosen: ({productId}: StockProposal) => chosen?.has(productId) ?? true};
}

export async function draftPurchases(ctx: Context, productIds?: readonly string[]) {
  const {plan, isChosen} = await holdPlan(ctx, productIds);
  const drafts: {id: string}[] = [];
  for (const purchase of plan.toBuy) {
    const wanted = purchase.lines.filter(isChosen).map(({productId, qty}) => ({productId, qty}));
    while (wanted.length > 0) {
      const lines = wanted.splice(0, MAX_LINES);
      const {id} = await createOrder(ctx, {type: 'purchase', partyId: purchase.supplierId, lines, draft: true});
      drafts.push({id});
    }
  }
  return {drafts};
}

async function draftRun(ctx: Context, {productId, qty}: StockProposal): Promise<string> {
  const {producedQty = qty, materials = []} = (await lastRunOf(ctx.db, productId)) ?? {};
  const dueDate = (await getShortage(ctx, productId)).neededBy ?? addDays(ctx.today, 1);
  return createProductionOrder(ctx, {
    productId,
    plannedQty: qty,
    dueDate: dueDate < ctx.today ? ctx.today : dueDate,
    managerName: [...ctx.user.displayName].slice(0, MAX_MANAGER_NAME_LENGTH).join(''),
    materials: materials.map(material => ({
      productId: material.productId,
      qty: formatQty(scaleMaterial(parseQty(material.qty), parseQty(producedQty), parseQty(qty), material.wholeUnits)),
    })),
  });
}

export async function draftRuns(ctx: Context, productIds?: readonly string[]) {
  const {plan, isChosen} = await holdPlan(ctx, productIds);
  const drafts: {id: string}[] = [];
  for (const proposal of plan.toMake.filter(isChosen)) drafts.push({id: await draftRun(ctx, proposal)});
  ctx.emit({to: {managers: true}, event: 'stock.changed', payload: {}});
  return {drafts};
}
