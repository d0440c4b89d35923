import type {stocktakeRoutes} from '@wdm/domain';
import {discardStocktake} from '../../modules/stocktakes';
import {readOffThread, readOffThreadIfLong} from '../../views/longReads';
import {describeStocktake, listStocktakes} from '../../views/stocktakes/queries';
import {postStocktake} from '../../workflows/postStocktake';
import {saveCount, saveCounts, startStocktake} from '../../workflows/stocktake';
import type {Handlers} from './types';

export const stocktakeHandlers: Handlers<typeof stocktakeRoutes> = {
  listStocktakes: (ctx, {query}) => listStocktakes(ctx, query),
  startStocktake: async (ctx, {body}) => describeStocktake(ctx, await startStocktake(ctx, body)),
  getStocktake: (ctx, {params}) => readOffThread(ctx, 'stocktakeReview', params.id),
  getStocktakeSheet: (ctx, {params}) => readOffThread(ctx, 'stocktakeSheet', params.id),
  listStocktakeCounts: (ctx, {params, query}) => readOffThreadIfLong(ctx, 'stocktakeCounts', params.id, query.after),
  saveStocktakeCount: async (ctx, {params, body}) => {
    await saveCount(ctx, params.id, params.productId, body);
    return describeStocktake(ctx, params.id);
  },
  saveStocktakeCounts: (ctx, {params, body}) => saveCounts(ctx, params.id, body),
  listStocktakeLines: (ctx, {params, query}) => readOffThread(ctx, 'stocktakeLines', params.id, query),
  postStocktake: {
    inSteps: ({runtime, session}, {params, body}, keepAnswer) =>
      postStocktake(runtime, session.user, {...params, ...body}, keepAnswer),
  },
  discardStocktake: async (ctx, {params}) => {
    await discardStocktake(ctx, params.id);
    return {ok: true};
  },
  exportStocktake: (ctx, {params, query}) => readOffThread(ctx, 'stocktakeFile', params.id, query.format),
};
