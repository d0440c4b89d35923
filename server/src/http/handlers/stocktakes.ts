import type {stocktakeRoutes} from '@wdm/domain';
import {discardStocktake} from '../../modules/stocktakes';
import {describeStocktake, listStocktakeCounts, listStocktakes} from '../../views/stocktakes/queries';
import {reviewStocktake} from '../../views/stocktakes/review';
import {readWholeStocktake} from '../../views/stocktakes/wholeReads';
import {postStocktake, saveCount, saveCounts, startStocktake} from '../../workflows/stocktake';
import type {Handlers} from './types';

export const stocktakeHandlers: Handlers<typeof stocktakeRoutes> = {
  listStocktakes: (ctx, {query}) => listStocktakes(ctx, query),
  startStocktake: async (ctx, {body}) => describeStocktake(ctx, await startStocktake(ctx, body)),
  getStocktake: (ctx, {params}) => readWholeStocktake(ctx, 'review', params.id, undefined),
  getStocktakeSheet: (ctx, {params}) => readWholeStocktake(ctx, 'sheet', params.id, undefined),
  listStocktakeCounts: (ctx, {params, query}) => listStocktakeCounts(ctx, params.id, query.after),
  saveStocktakeCount: async (ctx, {params, body}) => {
    await saveCount(ctx, params.id, params.productId, body);
    return describeStocktake(ctx, params.id);
  },
  saveStocktakeCounts: (ctx, {params, body}) => saveCounts(ctx, params.id, body),
  listStocktakeLines: (ctx, {params, query}) => readWholeStocktake(ctx, 'lines', params.id, query),
  postStocktake: async (ctx, {params, body}) => {
    await postStocktake(ctx, params.id, body.revision);
    return reviewStocktake(ctx, params.id);
  },
  discardStocktake: async (ctx, {params}) => {
    await discardStocktake(ctx, params.id);
    return {ok: true};
  },
  exportStocktake: (ctx, {params, query}) => readWholeStocktake(ctx, 'file', params.id, query),
};
