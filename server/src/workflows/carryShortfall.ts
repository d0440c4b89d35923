import {dayAfterVisit, stillOwed} from '@wdm/domain';
import type {Context} from '../context';
import {insertOutstanding, type SettledLine} from '../modules/delivery';
import {goodsOf, insertOrder, newLine, notifyAbout, type OrderRow} from '../modules/orders';

/** Places one follow-up order for all that is short, with a remainder for each of its lines. */
export async function carryShortfall(
  ctx: Context,
  order: OrderRow,
  short: readonly SettledLine[],
  {at, earlierShortfalls}: {at: Date; earlierShortfalls: bigint},
): Promise<OrderRow | null> {
  if (short.length === 0) return null;
  const pairs = short.map(line => {
    const {qty, qtyBefore} = stillOwed(line);
    return {line, next: newLine(ctx, {...goodsOf(line), qtyOrdered: qty, qtyBefore})};
  });
  const followUp = await insertOrder(
    ctx,
    {
      type: order.type,
      partyId: order.partyId,
      parent: order,
      note: order.note,
      dueDate: dayAfterVisit(at, ctx.now, ctx.settings),
    },
    pairs.map(pair => pair.next),
  );
  await insertOutstanding(
    ctx,
    order,
    at,
    pairs.map(({line, next}) => [
      line,
      {
        kind: 'remainder_next_day',
        qty: next.qtyOrdered,
        amount: next.amount,
        reason: line.shortfallReason ?? null,
        shortfallNumber: earlierShortfalls + 1n,
        followUpOrderId: followUp.id,
        followUpLineId: next.id,
      },
    ]),
  );
  await notifyAbout(ctx, order, {managers: true}, 'shortfall', {day: followUp.dueDate});
  return followUp;
}
