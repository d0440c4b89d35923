import {canDo, type Day, parseAmount} from '@wdm/domain';
import type {Context} from '../context';
import {dueDateProblem, lockOrder, type OrderRow} from '../modules/orders';
import {acknowledgeOrder} from './acknowledgeOrder';
import {moveDueDate} from './rescheduleOrder';

/** A selection is made over time, so an order that the change no longer applies to is left, and named. */
async function changeEach(ctx: Context, orderIds: string[], change: (order: OrderRow) => Promise<unknown> | false) {
  const outcome = {changed: 0, left: [] as string[]};
  for (const id of [...new Set(orderIds)].sort()) {
    const order = await lockOrder(ctx, id);
    if ((await change(order)) === false) outcome.left.push(order.code);
    else outcome.changed++;
  }
  return outcome;
}

export const approveOrders = (ctx: Context, orderIds: string[], overLimit: Record<string, string> = {}) =>
  changeEach(ctx, orderIds, async order => {
    const isNew = order.type === 'sales' && canDo('acknowledge', order, ctx.user.role);
    const seen = overLimit[order.id];
    const isSeen = seen !== undefined && order.total <= parseAmount(seen, ctx.settings.currency);
    if (!(order.creditHeldAt === null ? isNew : isSeen)) return false;
    return acknowledgeOrder(ctx, order.id, {approveOverLimit: isSeen});
  });

export async function rescheduleOrders(ctx: Context, orderIds: string[], dueDate: Day) {
  const problem = dueDateProblem(ctx, dueDate);
  if (problem) throw problem;
  return changeEach(
    ctx,
    orderIds,
    order => canDo('reschedule', order, ctx.user.role) && moveDueDate(ctx, order, dueDate),
  );
}
