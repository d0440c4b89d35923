import {dayAfterVisit, statusAfter, type VisitInput} from '@wdm/domain';
import type {Context} from '../context';
import {reportedTime} from '../modules/delivery';
import {changeOrder, lockForStep, notifyAbout, type OrderRow} from '../modules/orders';
import {moveDueDate} from './rescheduleOrder';

const whenAndWhere = (ctx: Context, order: OrderRow, {at, lat, lng}: VisitInput) => ({
  at: reportedTime(order, at, ctx.now).at.toISOString(),
  lat: lat ?? null,
  lng: lng ?? null,
});

export async function acceptDelivery(ctx: Context, id: string, visit: VisitInput): Promise<OrderRow> {
  const order = await lockForStep(ctx, id, 'accept');
  const point = whenAndWhere(ctx, order, visit);
  const status = statusAfter('accept', order);
  return changeOrder(ctx, order, {status, acceptedAt: point.at}, [
    {kind: status === order.status ? 'driver_accepted' : 'status', ...point},
  ]);
}

export async function startDelivery(ctx: Context, id: string, visit: VisitInput): Promise<OrderRow> {
  const order = await lockForStep(ctx, id, 'start');
  return changeOrder(ctx, order, {status: 'in_transit'}, [{kind: 'status', ...whenAndWhere(ctx, order, visit)}]);
}

export async function recordAttempt(ctx: Context, id: string, attempt: {at?: string; reason: string}) {
  const before = await lockForStep(ctx, id, 'attempt');
  const {at} = reportedTime(before, attempt.at, ctx.now);
  const order = await changeOrder(ctx, before, {failedAttempts: before.failedAttempts + 1n}, [
    {kind: 'attempt_failed', at: at.toISOString(), reason: attempt.reason},
  ]);
  // An early try must not bring forward a later date that was promised.
  const nextDay = dayAfterVisit(at, ctx.now, ctx.settings);
  const day = nextDay > order.dueDate ? nextDay : order.dueDate;
  await notifyAbout(ctx, order, {managers: true}, 'attempt_failed', {day, reason: attempt.reason});
  return moveDueDate(ctx, order, day);
}
