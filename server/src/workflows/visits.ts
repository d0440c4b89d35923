import {
  canDo,
  dayAfterVisit,
  dayIn,
  dayOf,
  type deliveryRoutes,
  DomainError,
  type Order,
  type RouteRequest,
  type VisitInput,
} from '@wdm/domain';
import type {Context} from '../context';
import type {JsonText} from '../jsonText';
import {reportedTime} from '../modules/delivery';
import {lockForStep, lockOrder, noteOnOrder, notifyAbout, type OrderRow, stepOrder} from '../modules/orders';
import {getOrder} from '../views/orders/getOrder';
import {moveStopToEnd} from './moveStops';

const whenAndWhere = (ctx: Context, order: OrderRow, {at, lat, lng}: VisitInput) => ({
  at: reportedTime(order, at, ctx.now).at.toISOString(),
  lat: lat ?? null,
  lng: lng ?? null,
});

export async function acceptDelivery(ctx: Context, id: string, visit: VisitInput): Promise<OrderRow> {
  const order = await lockForStep(ctx, id, 'accept');
  return stepOrder(ctx, order, {action: 'accept', ...whenAndWhere(ctx, order, visit)});
}

export async function startDelivery(ctx: Context, id: string, visit: VisitInput): Promise<OrderRow> {
  const order = await lockForStep(ctx, id, 'start');
  return stepOrder(ctx, order, {action: 'start', ...whenAndWhere(ctx, order, visit)});
}

type Attempt = RouteRequest<typeof deliveryRoutes.recordAttempt>['body'];

/** The order was given away, stopped or delivered meanwhile. It stays as it is, and the office hears of the visit. */
async function noteLateAttempt(ctx: Context, order: OrderRow, {reason, ...attempt}: Attempt): Promise<void> {
  const {at, flagged} = reportedTime(order, attempt.at, ctx.now);
  const event = {kind: 'attempt_failed', userId: ctx.user.id, reason} as const;
  // A refusal uses up no key, so a repeat is known by what it says.
  const noted = await ctx.db
    .selectFrom('order_events')
    .select('at')
    .where(eb => eb.and({orderId: order.id, ...event}))
    .execute();
  if (noted.some(earlier => flagged || earlier.at === at.toISOString())) return;
  await noteOnOrder(ctx, order, {...event, at: at.toISOString()});
  await notifyAbout(ctx, order, {managers: true}, 'attempt_failed', {
    reason,
    context: 'noted',
    driver: ctx.user.displayName,
  });
}

/** The refusal is returned and not thrown, so that what the office is told is committed. */
export async function recordAttempt(
  ctx: Context,
  id: string,
  attempt: Attempt,
): Promise<JsonText<Order> | DomainError> {
  const before = await lockOrder(ctx, id);
  if (before.type !== 'sales') throw new DomainError('order_changed');
  if (before.driverId !== ctx.user.id || !canDo('attempt', before, 'driver')) {
    await noteLateAttempt(ctx, before, attempt);
    return new DomainError('attempt_noted');
  }
  const {at} = reportedTime(before, attempt.at, ctx.now);
  const {reason, laterToday} = attempt;
  const nextDay = laterToday ? before.dueDate : dayAfterVisit(at, ctx.now, ctx.settings);
  const order = await stepOrder(ctx, before, {action: 'attempt', nextDay, at: at.toISOString(), reason});
  // Sent on a later day, it must not move a stop of that day's van.
  const movesLast = laterToday && dayIn(at, ctx.settings.timeZone) === dayOf(order, ctx.today);
  if (movesLast) await moveStopToEnd(ctx, order);
  const next = {day: dayOf(order, ctx.today), ...(movesLast && {context: 'later'})};
  await notifyAbout(ctx, order, {managers: true}, 'attempt_failed', {...next, reason});
  await notifyAbout(ctx, order, {partyId: order.partyId}, 'visit_failed', next);
  return getOrder(ctx, id);
}
