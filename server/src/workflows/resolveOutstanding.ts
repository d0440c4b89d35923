import {DomainError, groupBy, type outstandingRoutes, type RouteRequest} from '@wdm/domain';
import type {Context} from '../context';
import {closeItems, type OutstandingRow, readOutstanding} from '../modules/delivery';
import {liveLines, readOrder} from '../modules/orders';
import {changeFollowUp} from './endOrder';
import {resolveReturn} from './returns';

type Decision = RouteRequest<typeof outstandingRoutes.resolveOutstanding>['body'];

export async function resolveOutstanding(ctx: Context, id: string, {outcome, reason}: Decision): Promise<void> {
  const item = await readOutstanding(ctx.db, id);
  if ((outcome === 'closed') !== (item.kind === 'remainder_next_day')) throw new DomainError('wrong_outcome');

  if (outcome !== 'closed') {
    await resolveReturn(ctx, item.orderId, {lines: [{lineId: item.orderLineId, outcome}], reason});
    return;
  }

  await closeOpenRemainders(ctx, [item], reason);
}

/** Each follow-up changes once, however many of its remainders are closed. */
export async function closeOpenRemainders(
  ctx: Context,
  remainders: readonly OutstandingRow[],
  reason: string | undefined,
): Promise<void> {
  for (const [followUpId, own] of groupBy(remainders, remainder => remainder.followUpOrderId)) {
    await closeItems(ctx, own, reason);
    if (followUpId === null) throw new Error(`Remainder ${own[0].id} has no follow-up`);
    const lines = await liveLines(ctx.db, followUpId);
    const removing = new Set(own.flatMap(remainder => remainder.followUpLineId ?? []));
    await changeFollowUp(ctx, await readOrder(ctx.db, followUpId), {
      before: lines,
      lines,
      removing,
      reason: reason ?? null,
    });
  }
}

export async function closeRemainders(ctx: Context, ids: readonly string[], reason: string): Promise<{closed: number}> {
  const items = await Promise.all([...new Set(ids)].sort().map(id => readOutstanding(ctx.db, id)));
  if (items.some(item => item.kind !== 'remainder_next_day')) throw new DomainError('wrong_outcome');
  const open = items.filter(item => item.outcome === null);
  await closeOpenRemainders(ctx, open, reason);
  return {closed: open.length};
}
