import type {productionRoutes} from '@wdm/domain';
import {
  createProductionOrder,
  deleteProductionOrder,
  lastRunOf,
  recentManagerNames,
  startProductionOrder,
  updateProductionOrder,
} from '../../modules/production';
import {countProductionOrders, getProductionOrder, listProductionOrders} from '../../views/production/queries';
import {printProductionSlip} from '../../views/production/slip';
import {finishRun} from '../../workflows/finishRun';
import {type Handlers, ok} from './types';

export const productionHandlers: Handlers<typeof productionRoutes> = {
  listProductionOrders: (ctx, {query}) => listProductionOrders(ctx, query),
  productionCounts: countProductionOrders,
  productionSuggestions: async ({db}, {query}) => ({
    managerNames: await recentManagerNames(db),
    lastRun: query.productId ? await lastRunOf(db, query.productId) : null,
  }),
  getProductionOrder: (ctx, {params}) => getProductionOrder(ctx, params.id),
  createProductionOrder: async (ctx, {body}) => getProductionOrder(ctx, await createProductionOrder(ctx, body)),
  updateProductionOrder: async (ctx, {params, body}) => {
    await updateProductionOrder(ctx, params.id, body);
    return getProductionOrder(ctx, params.id);
  },
  deleteProductionOrder: (ctx, {params}) => deleteProductionOrder(ctx, params.id).then(ok),
  startProductionOrder: async (ctx, {params}) => {
    await startProductionOrder(ctx, params.id);
    return getProductionOrder(ctx, params.id);
  },
  completeProductionOrder: async (ctx, {params, body}) => {
    await finishRun(ctx, params.id, body);
    return getProductionOrder(ctx, params.id);
  },
  productionSlip: async (ctx, {params}) => printProductionSlip(ctx, await getProductionOrder(ctx, params.id)),
};
