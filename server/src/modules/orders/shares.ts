import {formatQty, groupBy, min} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {notify} from '../notifications';
import {readOrder} from './access';
import type {OrderLineRow, OrderRow} from './tables';

type SharedLine = Pick<OrderLineRow, 'qtyOrdered' | 'qtyLoaded' | 'fixedShare'>;

/** How much of an open sales line its customer can expect with this delivery. */
export const comingOf = (line: SharedLine): bigint =>
  min(line.qtyOrdered, line.qtyLoaded ?? line.fixedShare ?? line.qtyOrdered);

const restOf = (line: SharedLine): bigint => line.qtyOrdered - comingOf(line);

/** Tells the customer, in one notice, of each line on which more or less will follow than before. */
export async function announceWhatFollows(
  ctx: AnyContext,
  order: OrderRow,
  changes: readonly (readonly [before: SharedLine, after: OrderLineRow])[],
): Promise<void> {
  const changed = changes.flatMap(([before, after]) => (restOf(before) === restOf(after) ? [] : after));
  const short = changed.filter(line => restOf(line) > 0n);
  const [line, ...others] = short.length > 0 ? short : changed;
  if (!line) return;
  await notify(ctx, {
    to: {partyId: order.partyId},
    kind: short.length > 0 ? 'part_follows' : 'nothing_follows',
    orderId: order.id,
    params: {
      code: order.code,
      day: order.dueDate < ctx.today ? ctx.today : order.dueDate,
      product: line.name,
      ordered: formatQty(line.qtyOrdered),
      coming: formatQty(comingOf(line)),
      rest: formatQty(restOf(line)),
      ...(others.length > 0 && {context: 'several', others: others.length}),
    },
  });
}

/** Gives lines of an unchecked order a fixed share, or with null takes it away. The order itself does not change. */
export async function fixLineShares(
  ctx: AnyContext,
  shares: readonly {orderId: string; lineId: string; fixed: bigint | null}[],
): Promise<void> {
  for (const [orderId, own] of groupBy(shares, share => share.orderId)) {
    const changes: [OrderLineRow, OrderLineRow][] = [];
    for (const {lineId, fixed: fixedShare} of own) {
      const line = await ctx.db
        .selectFrom('order_lines')
        .selectAll()
        .where('id', '=', lineId)
        .executeTakeFirstOrThrow();
      await ctx.db.updateTable('order_lines').set({fixedShare}).where('id', '=', lineId).execute();
      changes.push([line, {...line, fixedShare}]);
    }
    const order = await readOrder(ctx.db, orderId);
    ctx.emit({to: {managers: true, partyId: order.partyId}, event: 'order.changed', payload: {orderId}});
    await announceWhatFollows(ctx, order, changes);
  }
}
