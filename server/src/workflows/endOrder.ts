import {isFollowUp, type StopCause} from '@wdm/domain';
import type {Context} from '../context';
import {closeRemaindersOn} from '../modules/delivery';
import {
  allLines,
  changeOrder,
  isLive,
  liveLines,
  lockForStep,
  nextRevision,
  notifyAbout,
  type OrderRow,
  partyAndDriver,
  saveLines,
  summariseLines,
} from '../modules/orders';
import {expectBack} from './vanItems';

async function cancel(ctx: Context, order: OrderRow): Promise<OrderRow> {
  if (isFollowUp(order)) await closeRemaindersOn(ctx, order, null);
  return changeOrder(ctx, order, {status: 'cancelled', creditHeldAt: null}, [{kind: 'status'}]);
}

async function stop(ctx: Context, before: OrderRow, reason: string | null, stopCause: StopCause): Promise<OrderRow> {
  if (isFollowUp(before)) await closeRemaindersOn(ctx, before, reason);
  await expectBack(ctx, before, await liveLines(ctx.db, before.id));
  const changes = {stoppedAt: ctx.now.toISOString(), stopCause, creditHeldAt: null, ...nextRevision(before)};
  const order = await changeOrder(ctx, before, changes, [{kind: 'stopped', reason}]);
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
  const removed = lines
    .filter(line => line.id === lineId)
    .map(line => ({...line, removedAt: ctx.now.toISOString(), pending: null}));
  await saveLines(ctx.db, removed, ['removedAt', 'pending']);
  await expectBack(ctx, before, removed);
  const order = await changeOrder(ctx, before, {...summariseLines(ctx, rest), ...nextRevision(before)}, [
    {kind: 'lines_changed', reason},
  ]);
  if (rest.length > 0) await notifyAbout(ctx, order, partyAndDriver(order), 'lines_changed');
  else if (order.status === 'placed') await cancel(ctx, order);
  else await stop(ctx, order, reason, 'other');
}
