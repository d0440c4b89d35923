import {isFollowUp, type StopCause} from '@wdm/domain';
import type {Context} from '../context';
import {closeRemaindersOn} from '../modules/delivery';
import {fileReceiptSlip} from '../modules/documents';
import {
  lineChanges,
  liveLines,
  lockForStep,
  notifyAbout,
  notifyOfChanges,
  type OrderLineRow,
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

interface FollowUpChange {
  before: readonly OrderLineRow[];
  lines: readonly OrderLineRow[];
  removing?: ReadonlySet<string>;
  reason: string | null;
}

/** Gives a follow-up the lines of its remainders as they now are, and ends it if none is left. */
export async function changeFollowUp(
  ctx: Context,
  followUp: OrderRow,
  {before, lines, removing, reason}: FollowUpChange,
): Promise<void> {
  const rest = lines.filter(line => !removing?.has(line.id));
  const removed = lines
    .filter(line => removing?.has(line.id))
    .map(line => ({...line, removedAt: ctx.now.toISOString()}));
  const changes = lineChanges(ctx, before, [...rest, ...removed]);

  await expectBack(ctx, followUp, removed);
  const order = await stepOrder(ctx, followUp, {action: 'amend', lines: [...rest, ...removed], reason, changes});
  if (rest.length > 0 && order.type === 'purchase') await fileReceiptSlip(ctx, order);
  if (rest.length > 0) await notifyOfChanges(ctx, order, 'lines_changed', changes);
  else if (order.status === 'placed') await cancel(ctx, order);
  else await stop(ctx, order, reason, 'other');
}
