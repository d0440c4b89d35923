import type {shortageRoutes} from '@wdm/domain';
import {readOffThreadIfLong} from '../../views/longReads';
import {getShortage} from '../../views/shortages/list';
import {draftPurchases, draftRuns} from '../../workflows/draftSupply';
import {fixShares} from '../../workflows/fixShares';
import type {Handlers} from './types';

export const shortageHandlers: Handlers<typeof shortageRoutes> = {
  listShortages: (ctx, {query}) => readOffThreadIfLong(ctx, 'shortages', query),
  countShortages: (ctx, {query}) => readOffThreadIfLong(ctx, 'shortageCounts', query.day),
  getShortage: (ctx, {params}) => getShortage(ctx, params.productId),
  fixShares: (ctx, {params: {productId}, body}) =>
    fixShares(ctx, productId, body).then(() => getShortage(ctx, productId)),
  getSupplyPlan: ctx => readOffThreadIfLong(ctx, 'supplyPlan'),
  draftPurchases: (ctx, {body}) => draftPurchases(ctx, body.productIds),
  draftRuns: (ctx, {body}) => draftRuns(ctx, body.productIds),
};
