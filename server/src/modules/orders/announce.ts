import {statusName} from '@wdm/domain';
import type {Audience, Context} from '../../context';
import {prepared, type Slots} from '../../db';
import {selectActiveUsers} from '../accounts';
import {type Notice, notifyReaders} from '../notifications';
import type {OrderRow} from './tables';

export const partyAndDriver = (order: OrderRow): Audience => ({partyId: order.partyId, userIds: [order.driverId]});

const readersAndParty = prepared((db, {to, partyId}: Slots<{to: Audience; partyId: string}>) =>
  selectActiveUsers(db, to).select(db.selectFrom('parties').select('name').where('id', '=', partyId).as('party')),
);

export async function notifyAbout(
  ctx: Context,
  order: OrderRow,
  to: Audience,
  kind: Notice['kind'],
  params: Notice['params'] = {},
): Promise<void> {
  const readers = await readersAndParty(ctx.db, {to, partyId: order.partyId});
  const facts = {code: order.code, party: readers[0]?.party ?? '', day: order.dueDate, ...params};
  await notifyReaders(ctx, readers, {kind, params: facts, orderId: order.id, authorId: ctx.user.id});
}

function readersOf(order: OrderRow, formerDriverId: string | null): Audience {
  if (order.draftSide === 'manager') return {managers: true};
  if (order.draftSide === 'customer') return {partyId: order.partyId};
  return {managers: true, partyId: order.partyId, userIds: [order.driverId, formerDriverId]};
}

async function notifyOfStatus(ctx: Context, order: OrderRow): Promise<void> {
  const isNew = order.status === 'placed';
  // Managers hear of a follow-up as a shortfall, and of a return by its own notice.
  if (isNew && order.parentOrderId === null) await notifyAbout(ctx, order, {managers: true}, 'order_placed');
  if (isNew && order.type === 'purchase') return notifyAbout(ctx, order, partyAndDriver(order), 'order_placed');
  const managers = order.status === 'cancelled';
  await notifyAbout(ctx, order, {managers, ...partyAndDriver(order)}, 'status_changed', {status: statusName(order)});
}

/** Refreshes the open apps that show the order, and sends the notices of a new status. */
export async function announceOrder(ctx: Context, order: OrderRow, before: OrderRow | null): Promise<void> {
  const to = readersOf(order, before?.driverId ?? null);
  if (order.status === before?.status) return ctx.emit({to, event: 'order.changed', payload: {orderId: order.id}});
  ctx.emit({to, event: 'order.status_changed', payload: {orderId: order.id, status: order.status}});
  if (order.draftSide === null) await notifyOfStatus(ctx, order);
}
