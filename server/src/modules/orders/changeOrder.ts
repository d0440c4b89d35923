import {stageOf, type OrderEventKind} from '@wdm/domain';
import type {Context} from '../../context';
import {newId} from '../../db';
import {announceOrder} from './announce';
import type {OrderEventRow, OrderRow} from './tables';

export type EventInput = {kind: OrderEventKind} & Partial<
  Pick<OrderEventRow, 'at' | 'userId' | 'lat' | 'lng' | 'dueDate' | 'reason'>
>;

export const pendingOf = (order: Pick<OrderRow, 'type' | 'stage'>) =>
  order.stage === null || order.type === 'return' ? null : order.type;

export const nextRevision = (order: OrderRow) => ({revision: order.revision + 1n});

export async function recordEvents(ctx: Context, order: OrderRow, events: readonly EventInput[]): Promise<void> {
  if (events.length === 0) return;
  const defaults = {userId: ctx.user.id, at: ctx.now.toISOString(), lat: null, lng: null, dueDate: null, reason: null};
  const state = {orderId: order.id, status: order.status, driverId: order.driverId};
  await ctx.db
    .insertInto('order_events')
    .values(events.map(event => ({id: newId(), ...state, ...defaults, ...event})))
    .execute();
}

/** Every change to an order goes through here, so its working list, reserved stock, events and notices stay in step. */
export async function changeOrder(
  ctx: Context,
  before: OrderRow,
  changes: Partial<OrderRow>,
  events: readonly EventInput[],
): Promise<OrderRow> {
  const stage = stageOf({...before, ...changes});
  const order = {...before, ...changes, stage};
  await ctx.db
    .updateTable('orders')
    .set({...changes, stage})
    .where('id', '=', order.id)
    .execute();
  if (pendingOf(order) !== pendingOf(before)) {
    await ctx.db
      .updateTable('order_lines')
      .set({pending: pendingOf(order)})
      .where('orderId', '=', order.id)
      .where('removedAt', 'is', null)
      .execute();
  }
  await recordEvents(ctx, order, events);
  await announceOrder(ctx, order, before);
  return order;
}
