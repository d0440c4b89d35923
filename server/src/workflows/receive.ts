import {netOf} from '@wdm/domain';
import type {Context} from '../context';
import {settleFollowUp} from '../modules/delivery';
import {type OrderLineRow, type OrderRow, stepOrder} from '../modules/orders';
import type {Movement} from '../modules/stock';
import {carryShortfall} from './carryShortfall';
import {bookStock} from './stockArrivals';

export interface LineCount {
  line: OrderLineRow;
  qty: bigint;
}

export const receiptOf = (order: OrderRow, {line, qty}: LineCount, value: bigint): Movement => ({
  productId: line.productId,
  kind: 'receipt',
  qty,
  value,
  orderId: order.id,
  orderLineId: line.id,
  partyId: order.partyId,
  at: order.deliveredAt ?? undefined,
});

export async function receive(
  ctx: Context,
  before: OrderRow,
  counts: readonly LineCount[],
  expectRest: boolean,
): Promise<OrderRow> {
  const lines = counts.map(({line, qty}) => ({
    ...line,
    qtyDelivered: qty,
    deliveredAmount: netOf({...line, qty}, ctx.settings.currency),
  }));
  const short = lines.filter(line => line.qtyDelivered < line.qtyOrdered);
  const order = await stepOrder(ctx, before, {action: 'check', at: ctx.now.toISOString(), lines});
  const earlierShortfalls = await settleFollowUp(ctx, order, lines, expectRest ? 'carried' : 'closed');
  if (expectRest) await carryShortfall(ctx, order, short, {at: ctx.now, earlierShortfalls});
  await bookStock(
    ctx,
    lines.map(line => receiptOf(order, {line, qty: line.qtyDelivered}, line.deliveredAmount)),
  );
  return order;
}
