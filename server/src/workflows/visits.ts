import {dayAfterVisit, type VisitInput} from '@wdm/domain';
import type {Context} from '../context';
import {reportedTime} from '../modules/delivery';
import {lockForStep, notifyAbout, type OrderRow, partyAndDriver, stepOrder} from '../modules/orders';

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

export async function recordAttempt(ctx: Context, id: string, attempt: {at?: string; reason: string}) {
  const before = await lockForStep(ctx, id, 'attempt');
  const {at} = reportedTime(before, attempt.at, ctx.now);
  const {reason} = attempt;
  const nextDay = dayAfterVisit(at, ctx.now, ctx.settings);
  const order = await stepOrder(ctx, before, {action: 'attempt', nextDay, at: at.toISOString(), reason});
  await notifyAbout(ctx, order, {managers: true}, 'attempt_failed', {reason});
  if (order.dueDate !== before.dueDate) await notifyAbout(ctx, order, partyAndDriver(order), 'date_changed');
  return order;
}
