import type {orderRoutes} from '@wdm/domain';
import {listDrivers} from '../../views/drivers';
import {countOrders} from '../../views/orders/counts';
import {asOrder, getOrder} from '../../views/orders/getOrder';
import {listOrders} from '../../views/orders/list';
import {acknowledgeOrder} from '../../workflows/acknowledgeOrder';
import {amendOrder} from '../../workflows/amendOrder';
import {assignOrder, assignOrders} from '../../workflows/assignOrder';
import {approveOrders, rescheduleOrders} from '../../workflows/changeSeveralOrders';
import {checkOrder} from '../../workflows/checkOrder';
import {cancelOrder, stopOrder} from '../../workflows/endOrder';
import {createOrder, editDraft, placeDraft} from '../../workflows/placeOrder';
import {rescheduleOrder} from '../../workflows/rescheduleOrder';
import type {Handlers} from './types';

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
  approveOrders: (ctx, {body}) => approveOrders(ctx, body.orderIds, body.overLimit),
  rescheduleOrders: (ctx, {body}) => rescheduleOrders(ctx, body.orderIds, body.dueDate),
  listDrivers: async ctx => ({items: await listDrivers(ctx), nextCursor: null}),
};
