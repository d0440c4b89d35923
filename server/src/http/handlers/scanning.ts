import type {scanningRoutes} from '@wdm/domain';
import {lookUpCode} from '../../views/scanning/lookUpCode';
import {listOrderCodes} from '../../views/scanning/orderCodes';
import type {Handlers} from './types';

export const scanningHandlers: Handlers<typeof scanningRoutes> = {
  scan: (ctx, {body}) => lookUpCode(ctx, body.code),
  listOrderCodes: async (ctx, {params}) => ({codes: await listOrderCodes(ctx, params.id)}),
};
