import {dayAfterVisit, stillOwed} from '@wdm/domain';
import type {Context} from '../context';
import {insertOutstanding, type SettledLine} from '../modules/delivery';
import {
  goodsOf,
  insertOrder,
  liveLines,
  type LooseLine,
  newLine,
  notifyAbout,
  type OrderRow,
  placeLines,
} from '../modules/orders';
import {changeFollowUp} from './endOrder';

/** Adds lines to an order's follow-up, if it has one that is not loaded yet. */
async function joinFollowUp(
  ctx: Context,
  order: OrderRow,
  added: LooseLine[],
  reason: string,
): Promise<OrderRow | undefined> {
  const children = await ctx.db.selectFrom('orders').selectAll().where('parentOrderId', '=', order.id).execute();
  const followUp = children.find(child => child.stage === 'to_check');
  if (!followUp) return undefined;
  const before = await liveLines(ctx.db, followUp.id);
  await changeFollowUp(ctx, followUp, {before, lines: placeLines([...before, ...added], followUp), reason});
  return followUp;
}

/** Places one follow-up order for all that is short, with a remainder for each of its lines. */
export async function carryShortfall(
  ctx: Context,
  order: OrderRow,
  short: readonly SettledLine[],
  {at, earlierShortfalls, joinFor}: {at: Date; earlierShortfalls: bigint; joinFor?: string},
): Promise<OrderRow | null> {
  if (short.length === 0) return null;
  const pairs = short.map(line => {
    const {qty, qtyBefore} = stillOwed(line);
    return {line, next: newLine(ctx, {...goodsOf(line), qtyOrdered: qty, qtyBefore})};
  });
  const lines = pairs.map(pair => pair.next);
  const {type, partyId, note} = order;
  const followUp =
    (joinFor && (await joinFollowUp(ctx, order, lines, joinFor))) ||
    (await insertOrder(
      ctx,
      {type, partyId, note, parent: order, dueDate: dayAfterVisit(at, ctx.now, ctx.settings)},
      lines,
    ));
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
