import {canDo, DomainError} from '@wdm/domain';
import type {Context} from '../context';
import {isActiveDriver} from '../modules/accounts';
import {notify} from '../modules/notifications';
import {assertStep, lockOrder, notifyAbout, type OrderRow, stepOrder} from '../modules/orders';

/** The notice has no order behind it, since the driver may no longer open that. */
export const notifyFormerDriver = (ctx: Context, before: OrderRow): Promise<void> =>
  notify(ctx, {to: {userIds: [before.driverId]}, kind: 'driver_released', params: {code: before.code}, orderId: null});

export async function giveToDriver(ctx: Context, before: OrderRow, driverId: string): Promise<OrderRow> {
  const isFirst = before.driverId === null;
  const order = await stepOrder(ctx, before, {action: 'assign', driverId});
  if (!isFirst) {
    await notifyAbout(ctx, order, {userIds: [driverId]}, 'status_changed', {status: 'assigned'});
    await notifyFormerDriver(ctx, before);
  }
  return order;
}

export async function assignOrder(
  ctx: Context,
  id: string,
  {driverId, revision}: {driverId: string; revision?: number},
) {
  const order = await lockOrder(ctx, id);
  const action = canDo('planDriver', order, ctx.user.role) ? 'planDriver' : 'assign';
  assertStep(ctx, order, action, revision);
  if (!(await isActiveDriver(ctx.db, driverId))) throw new DomainError('not_a_driver');
  if (order.driverId === driverId) throw new DomainError('order_changed');
  if (action === 'assign') return giveToDriver(ctx, order, driverId);
  return stepOrder(ctx, order, {action, driverId});
}

export async function assignOrders(ctx: Context, driverId: string, orders: {id: string; revision?: number}[]) {
  const inLockOrder = orders.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  for (const {id, revision} of inLockOrder) await assignOrder(ctx, id, {driverId, revision});
  return {assigned: orders.length};
}
