import type {scanningRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {lookUpCode} from './lookUpCode';
import {listOrderCodes} from './orderCodes';

export const scanningHandlers: Handlers<typeof scanningRoutes> = {
  scan: (ctx, {body}) => lookUpCode(ctx, body.code),
  listOrderCodes: async (ctx, {params}) => ({codes: await listOrderCodes(ctx, params.id)}),
};
