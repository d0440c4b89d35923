import {stageOf, type OrderEventKind} from '@wdm/domain';
import type {Context} from '../../context';
import {insertRows, newId, preparedCommand, type Slots} from '../../db';
import {announceOrder} from './announce';
import type {OrderEventRow, OrderLineRow, OrderRow} from './tables';

export type EventInput = {kind: OrderEventKind} & Partial<
  Pick<OrderEventRow, 'at' | 'userId' | 'lat' | 'lng' | 'dueDate' | 'reason'>
>;

export const pendingOf = (order: Pick<OrderRow, 'type' | 'stage'>) =>
  order.stage === null || order.type === 'return' ? null : order.type;

export const nextRevision = (order: OrderRow) => ({revision: order.revision + 1n});

export async function recordEvents(ctx: Context, order: OrderRow, events: readonly EventInput[]): Promise<void> {
  const defaults = {userId: ctx.user.id, at: ctx.now.toISOString(), lat: null, lng: null, dueDate: null, reason: null};
  const state = {orderId: order.id, status: order.status, driverId: order.driverId};
  await insertRows(
    ctx.db,
    'order_events',
    events.map(event => ({id: newId(), ...state, ...defaults, ...event})),
  );
}

const updateOrder = preparedCommand((db, {id, changes}: Slots<{id: string; changes: Partial<OrderRow>}>) =>
  db.updateTable('orders').set(changes).where('id', '=', id),
);

const setPending = preparedCommand((db, {orderId, pending}: Slots<Pick<OrderLineRow, 'orderId' | 'pending'>>) =>
  db.updateTable('order_lines').set({pending}).where('orderId', '=', orderId).where('removedAt', 'is', null),
);

/** Every change to an order goes through here, so its working list, reserved stock, events and notices stay in step. */
export async function changeOrder(
  ctx: Context,
  before: OrderRow,
  changes: Partial<OrderRow>,
  events: readonly EventInput[],
): Promise<OrderRow> {
  const stage = stageOf({...before, ...changes});
  const order = {...before, ...changes, stage};
  await updateOrder(ctx.db, {id: order.id, changes: {...changes, stage}});
  if (pendingOf(order) !== pendingOf(before)) await setPending(ctx.db, {orderId: order.id, pending: pendingOf(order)});
  await recordEvents(ctx, order, events);
  await announceOrder(ctx, order, before);
  return order;
}
