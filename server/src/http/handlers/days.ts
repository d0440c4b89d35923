import type {closingRoutes, dayRoutes, roundRoutes} from '@wdm/domain';
import {getVanClosing} from '../../views/days/closing';
import {getDay, getDaySummary} from '../../views/days/day';
import {readOffThreadIfLong} from '../../views/longReads';
import {getRound, listRounds} from '../../views/rounds';
import {closeVan} from '../../workflows/closeVan';
import {moveToVan, planVan} from '../../workflows/moveStops';
import {createRound, deleteRound, saveVanAsRound, updateRound} from '../../workflows/saveRound';
import {type Handlers, ok} from './types';

export const dayHandlers: Handlers<typeof roundRoutes & typeof dayRoutes & typeof closingRoutes> = {
  listRounds,
  getRound: (ctx, {params}) => getRound(ctx, params.id),
  createRound: async (ctx, {body}) => getRound(ctx, await createRound(ctx, body)),
  updateRound: async (ctx, {params, body}) => getRound(ctx, await updateRound(ctx, params.id, body)),
  deleteRound: (ctx, {params}) => deleteRound(ctx, params.id).then(ok),

  getDay: (ctx, {params, query}) => readOffThreadIfLong(ctx, 'day', params.day, query.driverId),
  getDaySummary: (ctx, {params}) => getDaySummary(ctx, params.day),
  planVan: (ctx, {params, body}) => planVan(ctx, params, body).then(() => getDay(ctx, params.day, params.driverId)),
  moveToVan: (ctx, {body}) => moveToVan(ctx, body.driverId, body.orderIds),
  saveVanAsRound: async (ctx, {params, body}) => getRound(ctx, await saveVanAsRound(ctx, params, body)),

  getVanClosing: (ctx, {params}) => getVanClosing(ctx, params.driverId),
  closeVan: (ctx, {params: {driverId}, body}) => closeVan(ctx, driverId, body).then(() => getVanClosing(ctx, driverId)),
};
