import type {shortageRoutes} from '@wdm/domain';
import {countShortages, getShortage, listShortages} from '../../views/shortages/list';
import {getSupplyPlan} from '../../views/shortages/supplyPlan';
import {draftPurchases, draftRuns} from '../../workflows/draftSupply';
import {fixShares} from '../../workflows/fixShares';
import type {Handlers} from './types';

export const shortageHandlers: Handlers<typeof shortageRoutes> = {
  listShortages: (ctx, {query}) => listShortages(ctx, query),
  countShortages: (ctx, {query}) => countShortages(ctx, query.day),
  getShortage: (ctx, {params}) => getShortage(ctx, params.productId),
  fixShares: (ctx, {params: {productId}, body}) =>
    fixShares(ctx, productId, body).then(() => getShortage(ctx, productId)),
  getSupplyPlan,
  draftPurchases: (ctx, {body}) => draftPurchases(ctx, body.productIds),
  draftRuns: (ctx, {body}) => draftRuns(ctx, body.productIds),
};
