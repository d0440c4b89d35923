import {
  assertFitsUnits,
  type CountInput,
  DomainError,
  groupedBy,
  MAX_LINES,
  netOf,
  orderRoutes,
  parsePrice,
  parseQty,
  type RouteRequest,
} from '@wdm/domain';
import type {Context} from '../context';
import {pricedProducts} from '../modules/catalogue';
import {settleFollowUp} from '../modules/delivery';
import {newLine, type OrderLineRow, type OrderRow, placeLines, stepOrder} from '../modules/orders';
import type {Movement} from '../modules/stock';
import {carryShortfall} from './carryShortfall';
import {bookStock} from './stockArrivals';

export type CheckInput = RouteRequest<typeof orderRoutes.checkOrder>['body'];

export interface LineCount {
  line: OrderLineRow;
  qty: bigint;
}

export const receiptOf = (order: OrderRow, {line, qty}: LineCount, value: bigint, at?: string): Movement => ({
  productId: line.productId,
  kind: 'receipt',
  qty,
  value,
  orderId: order.id,
  orderLineId: line.id,
  partyId: order.partyId,
  at,
});

function received({settings}: Context, line: OrderLineRow, entry: CountInput & {unitPrice?: string}) {
  const qtyDelivered = parseQty(entry.qtyCounted);
  const qtyRejected = parseQty(entry.qtyRejected ?? '0') || null;
  const unitPrice = entry.unitPrice === undefined ? line.unitPrice : parsePrice(entry.unitPrice);
  const worth = (qty: bigint) => netOf({qty, unitPrice, qtyBefore: line.qtyBefore}, settings.currency);
  return Object.assign({}, line, {
    qtyDelivered,
    qtyRejected,
    rejectReason: qtyRejected === null ? null : (entry.rejectReason ?? null),
    unitPrice,
    orderedPrice: unitPrice === line.unitPrice ? null : line.unitPrice,
    amount: worth(line.qtyOrdered),
    deliveredAmount: worth(qtyDelivered),
  });
}

/** Goods that were not ordered become lines of 0, of which all is an excess. */
async function receivedExtras(ctx: Context, order: OrderRow, {lines, extraLines = []}: CheckInput) {
  if (lines.length + extraLines.length > MAX_LINES) throw new DomainError('too_large', {limit: `${MAX_LINES} lines`});
  const came = extraLines.filter(entry => parseQty(entry.qtyCounted) + parseQty(entry.qtyRejected ?? '0') > 0n);
  const products = await pricedProducts(
    ctx,
    {id: order.partyId, kind: 'supplier'},
    came.map(entry => entry.productId),
  );
  return came.flatMap(entry => {
    const product = products.get(entry.productId);
    if (!product) throw new DomainError('unknown_product');
    assertFitsUnits(parseQty(entry.qtyCounted), product);
    const {sku, name, unit} = product;
    const content = {
      productId: entry.productId,
      sku,
      name,
      unit,
      qtyOrdered: 0n,
      unitPrice: parsePrice(entry.unitPrice),
    };
    return placeLines([newLine(ctx, content)], order).map(line => received(ctx, line, entry));
  });
}

export async function receive(
  ctx: Context,
  before: OrderRow,
  counts: readonly {line: OrderLineRow; entry: CheckInput['lines'][number]}[],
  input: CheckInput,
): Promise<OrderRow> {
  const ordered = counts.map(({line, entry}) => received(ctx, line, entry));
  const lines = [...ordered, ...(await receivedExtras(ctx, before, input))];
  const order = await stepOrder(ctx, before, {action: 'check', at: ctx.now.toISOString(), lines});

  const awaited = new Set(input.lines.filter(entry => entry.expectRest ?? input.expectRest).map(entry => entry.lineId));
  const linesWhoseRestIs = groupedBy(ordered, line => (awaited.has(line.id) ? 'carried' : 'closed'));
  await settleFollowUp(ctx, order, linesWhoseRestIs('closed'), 'closed');
  const earlierShortfalls = await settleFollowUp(ctx, order, linesWhoseRestIs('carried'), 'carried');
  const short = linesWhoseRestIs('carried')
    .filter(line => line.qtyDelivered < line.qtyOrdered)
    .map(line => ({...line, shortfallReason: line.rejectReason}));
  await carryShortfall(ctx, order, short, {at: ctx.now, earlierShortfalls});

  await bookStock(
    ctx,
    lines.map(line => receiptOf(order, {line, qty: line.qtyDelivered}, line.deliveredAmount)),
  );
  return order;
}
