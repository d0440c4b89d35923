import {dayAfterVisit, dayIn, isFollowUp, type OutstandingOutcome} from '@wdm/domain';
import type {Context} from '../../context';
import {inBatches, insertRows, newId} from '../../db';
import {notifyAbout} from '../orders/announce';
import {insertOrder} from '../orders/insertOrder';
import {goodsOf, newLine, type LooseLine} from '../orders/lines';
import type {OrderLineRow, OrderRow} from '../orders/tables';
import type {OutstandingRow} from './tables';

type SettledLine = OrderLineRow & {qtyDelivered: bigint; shortfallReason?: string | null};

export const resolution = (ctx: Context, outcome: OutstandingOutcome, resolutionReason: string | null = null) => ({
  outcome,
  resolutionReason,
  resolvedAt: ctx.now.toISOString(),
  resolvedBy: ctx.user.id,
});

type OutstandingContent = Pick<OutstandingRow, 'kind' | 'qty' | 'amount' | 'reason'> & Partial<OutstandingRow>;

export async function insertOutstanding(
  ctx: Context,
  order: OrderRow,
  at: Date,
  entries: readonly [LooseLine, OutstandingContent][],
): Promise<void> {
  const day = dayIn(at, ctx.settings.timeZone);
  const rows = entries.map(([line, content]) => ({
    id: newId(),
    orderId: order.id,
    orderLineId: line.id,
    rootLineId: line.rootLineId,
    partyId: order.partyId,
    productId: line.productId,
    shortfallNumber: 0n,
    day,
    createdAt: at.toISOString(),
    ...content,
  }));
  await insertRows(ctx.db, 'outstanding', rows);
}

/** Resolves the remainders that a follow-up carried. Returns how many shortfalls its chain has had. */
export async function settleFollowUp(
  ctx: Context,
  order: OrderRow,
  lines: readonly SettledLine[],
  whenShort: 'carried' | 'closed',
): Promise<bigint> {
  if (!isFollowUp(order)) return 0n;
  let shortfalls = 0n;
  const settle = (settled: SettledLine[], outcome: OutstandingOutcome) =>
    inBatches(settled, async batch => {
      const [row] = await ctx.db
        .updateTable('outstanding')
        .set(resolution(ctx, outcome))
        .where('followUpOrderId', '=', order.id)
        .where(
          'followUpLineId',
          'in',
          batch.map(line => line.id),
        )
        .returning('shortfallNumber')
        .execute();
      shortfalls = row?.shortfallNumber ?? shortfalls;
    });
  await settle(
    lines.filter(line => line.qtyDelivered >= line.qtyOrdered),
    'delivered',
  );
  await settle(
    lines.filter(line => line.qtyDelivered < line.qtyOrdered),
    whenShort,
  );
  return shortfalls;
}

/** Places one follow-up order for all that is short, with a remainder for each of its lines. */
export async function carryShortfall(
  ctx: Context,
  order: OrderRow,
  short: readonly SettledLine[],
  {at, earlierShortfalls}: {at: Date; earlierShortfalls: bigint},
): Promise<OrderRow | null> {
  if (short.length === 0) return null;
  const pairs = short.map(line => {
    const rest = {qtyOrdered: line.qtyOrdered - line.qtyDelivered, qtyBefore: line.qtyBefore + line.qtyDelivered};
    return {line, next: newLine(ctx, {...goodsOf(line), ...rest})};
  });
  const followUp = await insertOrder(
    ctx,
    {
      type: order.type,
      partyId: order.partyId,
      parentOrderId: order.id,
      rootOrderId: order.rootOrderId,
      plannedDriverId: order.driverId,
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

export async function closeRemaindersOn(ctx: Context, followUp: OrderRow, reason: string | null): Promise<void> {
  await ctx.db
    .updateTable('outstanding')
    .set(resolution(ctx, 'closed', reason))
    .where('followUpOrderId', '=', followUp.id)
    .where('outcome', 'is', null)
    .execute();
}
