import {DomainError, type outstandingRoutes, type RouteRequest} from '@wdm/domain';
import type {Context} from '../../context';
import {lockChain, readOrder} from '../orders/access';
import {removeFollowUpLine} from '../orders/endOrder';
import {resolution} from './remainders';
import {resolveReturn} from './returns';

type Decision = RouteRequest<typeof outstandingRoutes.resolveOutstanding>['body'];

export async function resolveOutstanding(ctx: Context, id: string, {outcome, reason}: Decision): Promise<void> {
  const item = await ctx.db.selectFrom('outstanding').selectAll().where('id', '=', id).executeTakeFirst();
  if (!item) throw new DomainError('not_found');
  if ((outcome === 'closed') !== (item.kind === 'remainder_next_day')) throw new DomainError('wrong_outcome');

  await lockChain(ctx.db, item.orderId);
  const {numUpdatedRows} = await ctx.db
    .updateTable('outstanding')
    .set(resolution(ctx, outcome, reason))
    .where('id', '=', id)
    .where('outcome', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new DomainError('already_resolved');

  if (outcome !== 'closed') return resolveReturn(ctx, item, outcome);
  if (item.followUpOrderId === null || item.followUpLineId === null)
    throw new Error(`Remainder ${id} has no follow-up`);
  await removeFollowUpLine(ctx, await readOrder(ctx.db, item.followUpOrderId), item.followUpLineId, reason ?? null);
}
