import {
  assertAmountFits,
  isFollowUp,
  type orderRoutes,
  pairWithEntries,
  parseQty,
  partAmount,
  type RouteRequest,
  sum,
} from '@wdm/domain';
import type {Context} from '../context';
import {isActiveDriver} from '../modules/accounts';
import {settleFollowUp} from '../modules/delivery';
import {
  changeOrder,
  discrepancyOf,
  liveLines,
  lockForStep,
  type OrderLineRow,
  type OrderRow,
  saveLines,
  summariseLines,
} from '../modules/orders';
import {giveToDriver} from './assignOrder';
import {carryShortfall} from './carryShortfall';
import {releaseCreditHold} from './creditHold';
import {bookStock} from './stockArrivals';
import {markReloaded} from './vanItems';

type CheckInput = RouteRequest<typeof orderRoutes.checkOrder>['body'];
type CountedLine = OrderLineRow & {qtyCounted: bigint};

function markChecked(ctx: Context, order: OrderRow, lines: CountedLine[], changes: Partial<OrderRow> = {}) {
  const {currency} = ctx.settings;
  const discrepancyTotal = sum(lines.map(line => discrepancyOf(line, currency).amount));
  assertAmountFits(discrepancyTotal, currency);
  const checked = {status: 'checked', checkedAt: ctx.now.toISOString(), discrepancyTotal} as const;
  return changeOrder(ctx, order, {...checked, ...changes}, [{kind: 'status'}]);
}

async function load(ctx: Context, before: OrderRow, lines: CountedLine[]): Promise<OrderRow> {
  await saveLines(ctx.db, lines, ['qtyCounted']);
  const order = await markChecked(ctx, before, lines);
  if (!isFollowUp(order)) return order;
  await markReloaded(ctx, order, lines);
  const driverId = order.plannedDriverId;
  return driverId !== null && (await isActiveDriver(ctx.db, driverId)) ? giveToDriver(ctx, order, driverId) : order;
}

async function receive(ctx: Context, before: OrderRow, counted: CountedLine[], expectRest: boolean): Promise<OrderRow> {
  const lines = counted.map(line => ({
    ...line,
    qtyDelivered: line.qtyCounted,
    deliveredAmount: partAmount(line.qtyBefore, line.qtyCounted, line.unitPrice, ctx.settings.currency),
  }));
  const short = lines.filter(line => line.qtyDelivered < line.qtyOrdered);
  const order = await markChecked(ctx, before, lines, {
    ...summariseLines(ctx, lines),
    deliveredTotal: sum(lines.map(line => line.deliveredAmount)),
    deliveredAt: ctx.now.toISOString(),
    deliveredDay: ctx.today,
    shortLines: BigInt(short.length),
  });
  await saveLines(ctx.db, lines, ['qtyCounted', 'qtyDelivered', 'deliveredAmount']);
  const earlierShortfalls = await settleFollowUp(ctx, order, lines, expectRest ? 'carried' : 'closed');
  if (expectRest) await carryShortfall(ctx, order, short, {at: ctx.now, earlierShortfalls});
  await bookStock(
    ctx,
    lines
      .filter(line => line.qtyDelivered > 0n)
      .map(({productId, qtyDelivered, deliveredAmount}) => ({
        productId,
        kind: 'receipt',
        qty: qtyDelivered,
        value: deliveredAmount,
        orderId: order.id,
        partyId: order.partyId,
      })),
  );
  return order;
}

export async function checkOrder(ctx: Context, id: string, input: CheckInput): Promise<OrderRow> {
  const unchecked = await lockForStep(ctx, id, 'check', input.revision);
  const lines = pairWithEntries(await liveLines(ctx.db, id), input.lines).map(([line, entry]) => ({
    ...line,
    qtyCounted: parseQty(entry.qtyCounted),
  }));
  const order = await releaseCreditHold(ctx, unchecked, input.approveOverLimit);
  return order.type === 'purchase' ? receive(ctx, order, lines, input.expectRest) : load(ctx, order, lines);
}
