import type {Change, OrderEventKind} from '@wdm/domain';
import type {Context} from '../../context';
import {insertRows, newId} from '../../db';
import {announceOrder} from './announce';
import type {OrderEventRow, OrderRow} from './tables';

/** Who, when, where and why, as far as they differ from the caller and now. */
export type EventDetails = Partial<Pick<OrderEventRow, 'at' | 'userId' | 'lat' | 'lng' | 'reason'>> & {
  changes?: readonly Change[];
};

export type EventInput = EventDetails & {kind: OrderEventKind};

export async function recordEvents(ctx: Context, order: OrderRow, events: readonly EventInput[]): Promise<void> {
  const rows = events.map((event): OrderEventRow => ({
    id: newId(),
    orderId: order.id,
    kind: event.kind,
    status: order.status,
    driverId: order.driverId,
    userId: event.userId ?? ctx.user.id,
    at: event.at ?? ctx.now.toISOString(),
    lat: event.lat ?? null,
    lng: event.lng ?? null,
    dueDate: event.kind === 'date_changed' ? order.dueDate : null,
    reason: event.reason ?? null,
    changes: event.changes ? JSON.stringify(event.changes) : null,
  }));
  await insertRows(ctx.db, 'order_events', rows);
}

/** Adds to an order's timeline what changes nothing else on it, and refreshes those who look at it. */
export async function noteOnOrder(ctx: Context, order: OrderRow, ...events: EventInput[]): Promise<OrderRow> {
  await recordEvents(ctx, order, events);
  await announceOrder(ctx, order, order);
  return order;
}
