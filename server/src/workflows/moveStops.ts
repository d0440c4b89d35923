import {dayOf, DomainError, groupBy, isDelivered} from '@wdm/domain';
import type {Context} from '../context';
import {lockOrder, type OrderRow, stepOrder} from '../modules/orders';
import {lockVan, plannedDriverOf, saveStopOrder, usualCustomersOf, type VanKey} from '../modules/rounds';
import {layOutDay, stopsOfVan} from '../views/days/layout';
import {giveToDriver} from './assignOrder';
import {assertCustomers, assertDriver} from './saveRound';

/** Locks the orders, and gives those that are unfinished and on another van, in the order asked for. */
async function lockToMove(ctx: Context, orderIds: readonly string[], driverId: string): Promise<OrderRow[]> {
  const ids = [...new Set(orderIds)];
  const toMove = new Map<string, OrderRow>();
  for (const id of ids.toSorted()) {
    const order = await lockOrder(ctx, id);
    if (order.type !== 'sales') throw new DomainError('order_changed');
    if (order.stage !== null && (await plannedDriverOf(ctx.db, id)) !== driverId) toMove.set(id, order);
  }
  return ids.flatMap(id => toMove.get(id) ?? []);
}

async function putOnVan(ctx: Context, orders: readonly OrderRow[], driverId: string): Promise<void> {
  for (const order of orders) {
    if (order.stage === 'to_check') await stepOrder(ctx, order, {action: 'planDriver', driverId});
    else await giveToDriver(ctx, order, driverId);
  }
}

/** Writes the van's whole order, so that what is not named keeps its place. */
async function rearrange(ctx: Context, van: VanKey, arrange: (partyIds: string[]) => string[]): Promise<void> {
  await lockVan(ctx.db, van);
  const partyIds = (await stopsOfVan(ctx, van.day, van.driverId)).map(stop => stop.partyId);
  await saveStopOrder(ctx, van, [...new Set(arrange(partyIds))]);
}

export async function planVan(
  ctx: Context,
  van: VanKey,
  {partyIds, orderOnly}: {partyIds: string[]; orderOnly?: boolean},
): Promise<void> {
  if (van.day < ctx.today) throw new DomainError('day_is_over');
  await assertDriver(ctx.db, van.driverId);
  await assertCustomers(ctx.db, partyIds);
  if (!orderOnly) {
    const named = new Set(partyIds);
    const orderIds = (await layOutDay(ctx, van.day))
      .flatMap(({driverId, stops}) => (driverId === van.driverId ? [] : stops))
      .flatMap(stop => (named.has(stop.partyId) ? stop.orders : []))
      .flatMap(order => (isDelivered(order) ? [] : order.id));
    await putOnVan(ctx, await lockToMove(ctx, orderIds, van.driverId), van.driverId);
  }
  await rearrange(ctx, van, others => [...partyIds, ...others]);
}

/** The stops come after the van's own, in the order given. One that returns to its round takes its usual place. */
export async function moveToVan(ctx: Context, driverId: string, orderIds: string[]): Promise<{moved: number}> {
  await assertDriver(ctx.db, driverId);
  const orders = await lockToMove(ctx, orderIds, driverId);
  const usual = await usualCustomersOf(ctx.db, driverId);
  for (const [day, moving] of groupBy(orders, order => dayOf(order, ctx.today))) {
    const coming = moving.map(order => order.partyId);
    const guests = coming.filter(partyId => !usual.has(partyId));
    await rearrange(ctx, {day, driverId}, own => (own.length === 0 ? coming : [...own, ...guests]));
  }
  await putOnVan(ctx, orders, driverId);
  return {moved: orders.length};
}

/** "Later today": the order's stop becomes the last of its van. */
export async function moveStopToEnd(ctx: Context, order: Pick<OrderRow, 'partyId' | 'driverId' | 'dueDate'>) {
  const {partyId, driverId} = order;
  if (driverId === null) return;
  const van = {day: dayOf(order, ctx.today), driverId};
  await rearrange(ctx, van, stops => [...stops.filter(id => id !== partyId), partyId]);
}
