import {DomainError, type outstandingRoutes, type RouteRequest} from '@wdm/domain';
import type {Context} from '../context';
import {readOutstanding, resolveItem} from '../modules/delivery';
import {readOrder} from '../modules/orders';
import {removeFollowUpLine} from './endOrder';
import {resolveReturn} from './returns';

type Decision = RouteRequest<typeof outstandingRoutes.resolveOutstanding>['body'];

export async function resolveOutstanding(ctx: Context, id: string, {outcome, reason}: Decision): Promise<void> {
  const item = await readOutstanding(ctx.db, id);
  if ((outcome === 'closed') !== (item.kind === 'remainder_next_day')) throw new DomainError('wrong_outcome');

  if (outcome !== 'closed') {
    await resolveReturn(ctx, item.orderId, {lines: [{lineId: item.orderLineId, outcome}], reason});
    return;
  }

  await resolveItem(ctx, item, outcome, reason);
  if (item.followUpOrderId === null || item.followUpLineId === null)
    throw new Error(`Remainder ${id} has no follow-up`);
  await removeFollowUpLine(ctx, await readOrder(ctx.db, item.followUpOrderId), item.followUpLineId, reason ?? null);
}
