import type {orderRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {amendOrder, rescheduleOrder} from './amendOrder';
import {assignOrder, assignOrders, listDrivers} from './assignOrder';
import {acknowledgeOrder, checkOrder} from './checkOrder';
import {cancelOrder, stopOrder} from './endOrder';
import {listOrders} from './list';
import {createOrder, editDraft, placeDraft} from './placeOrder';
import {asOrder, countOrders, getOrder} from './queries';

export const orderHandlers: Handlers<typeof orderRoutes> = {
  listOrders: (ctx, {query}) => listOrders(ctx, query),
  countOrders: (ctx, {query}) => countOrders(ctx, query.type),
  getOrder: (ctx, {params}) => getOrder(ctx, params.id),
  createOrder: (ctx, {body}) => asOrder(ctx, createOrder(ctx, body)),
  editDraft: (ctx, {params, body}) => asOrder(ctx, editDraft(ctx, params.id, body)),
  placeDraft: (ctx, {params, body}) => asOrder(ctx, placeDraft(ctx, params.id, body)),
  amendOrder: (ctx, {params, body}) => asOrder(ctx, amendOrder(ctx, params.id, body)),
  acknowledgeOrder: (ctx, {params, body}) => asOrder(ctx, acknowledgeOrder(ctx, params.id, body)),
  cancelOrder: (ctx, {params, body}) => asOrder(ctx, cancelOrder(ctx, params.id, body.revision)),
  stopOrder: (ctx, {params, body}) => asOrder(ctx, stopOrder(ctx, params.id, body)),
  checkOrder: (ctx, {params, body}) => asOrder(ctx, checkOrder(ctx, params.id, body)),
  assignOrder: (ctx, {params, body}) => asOrder(ctx, assignOrder(ctx, params.id, body)),
  assignOrders: (ctx, {body}) => assignOrders(ctx, body.driverId, body.orders),
  rescheduleOrder: (ctx, {params, body}) => asOrder(ctx, rescheduleOrder(ctx, params.id, body)),
  listDrivers: async ctx => ({items: await listDrivers(ctx), nextCursor: null}),
};
