import {isFollowUp, type StopCause} from '@wdm/domain';
import type {Context} from '../context';
import {closeRemaindersOn} from '../modules/delivery';
import {fileReceiptSlip} from '../modules/documents';
import {
  allLines,
  isLive,
  liveLines,
  lockForStep,
  notifyAbout,
  type OrderRow,
  partyAndDriver,
  stepOrder,
} from '../modules/orders';
import {expectBack} from '../modules/stock';

async function cancel(ctx: Context, order: OrderRow): Promise<OrderRow> {
  if (isFollowUp(order)) await closeRemaindersOn(ctx, order, null);
  return stepOrder(ctx, order, {action: 'cancel'});
}

async function stop(ctx: Context, before: OrderRow, reason: string | null, cause: StopCause): Promise<OrderRow> {
  if (isFollowUp(before)) await closeRemaindersOn(ctx, before, reason);
  await expectBack(ctx, before, await liveLines(ctx.db, before.id));
  const order = await stepOrder(ctx, before, {action: 'stop', at: ctx.now.toISOString(), cause, reason});
  await notifyAbout(ctx, order, partyAndDriver(order), 'order_stopped');
  return order;
}

export const cancelOrder = async (ctx: Context, id: string, revision?: number): Promise<OrderRow> =>
  cancel(ctx, await lockForStep(ctx, id, 'cancel', revision));

export async function stopOrder(
  ctx: Context,
  id: string,
  input: {reason: string; cause: StopCause; revision?: number},
) {
  return stop(ctx, await lockForStep(ctx, id, 'stop', input.revision), input.reason, input.cause);
}

/** Takes a closed remainder off its follow-up, and ends a follow-up that is left empty. */
export async function removeFollowUpLine(ctx: Context, before: OrderRow, lineId: string, reason: string | null) {
  const lines = await allLines(ctx.db, before.id);
  const rest = lines.filter(line => isLive(line) && line.id !== lineId);
  const removed = lines.filter(line => line.id === lineId).map(line => ({...line, removedAt: ctx.now.toISOString()}));

  await expectBack(ctx, before, removed);
  const order = await stepOrder(ctx, before, {action: 'amend', lines: [...rest, ...removed], reason});
  if (rest.length > 0 && order.type === 'purchase') await fileReceiptSlip(ctx, order);
  if (rest.length > 0) await notifyAbout(ctx, order, partyAndDriver(order), 'lines_changed');
  else if (order.status === 'placed') await cancel(ctx, order);
  else await stop(ctx, order, reason, 'other');
}
