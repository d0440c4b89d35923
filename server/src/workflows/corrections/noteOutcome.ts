import type {Change} from '@wdm/domain';
import type {Context} from '../../context';
import {noteOnOrder, readOrder} from '../../modules/orders';

/** Puts a corrected outcome on the timeline of the order that the goods belong to. */
export async function noteOutcome(
  ctx: Context,
  {orderId, orderLineId}: {orderId: string; orderLineId: string},
  outcomes: Pick<Change, 'from' | 'to'>,
  reason: string,
): Promise<void> {
  const goods = await ctx.db
    .selectFrom('order_lines')
    .select(['name', 'unit'])
    .where('id', '=', orderLineId)
    .executeTakeFirstOrThrow();
  const changes: Change[] = [{...goods, figure: 'outcome', ...outcomes}];
  await noteOnOrder(ctx, await readOrder(ctx.db, orderId), {kind: 'corrected', reason, changes});
}
