import type {scanningRoutes} from '@wdm/domain';
import {lookUpCode} from '../../views/scanning/lookUpCode';
import {getUnorderedProduct, listOrderCodes} from '../../views/scanning/orderCodes';
import type {Handlers} from './types';

export const scanningHandlers: Handlers<typeof scanningRoutes> = {
  scan: (ctx, {body}) => lookUpCode(ctx, body.code),
  listOrderCodes: (ctx, {params}) => listOrderCodes(ctx, params.id),
  getUnorderedProduct: (ctx, {params}) => getUnorderedProduct(ctx, params.id, params.productId),
};
