import {fitsUnits, formatAmount, formatPrice, formatQty, formatTaxRate, type OrderLine} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, inBatches, prepared, type Slots} from '../../db';
import {chainTotals, comingOf, countedOf, type OrderLineRow} from '../../modules/orders';
import {availableStock} from '../../modules/stock';
import {expectedQuantities} from '../shortages/shares';
import type {DetailRow} from './detail';

const formatOptional = (qty: bigint | null): string | null => (qty === null ? null : formatQty(qty));

/** Where each chain has got to, by its first line. */
async function latestRemainders(db: Db, lines: OrderLineRow[]) {
  const latest = new Map<string, OrderLine['remainder']>();
  await inBatches(lines, async batch => {
    const rows = await db
      .selectFrom('outstanding')
      .leftJoin('orders', 'orders.id', 'outstanding.followUpOrderId')
      .select(['rootLineId', 'qty', 'outcome', 'followUpOrderId', 'orders.dueDate'])
      .where(
        'rootLineId',
        'in',
        batch.map(line => line.rootLineId),
      )
      .where('kind', '=', 'remainder_next_day')
      .orderBy('shortfallNumber')
      .execute();
    for (const {rootLineId, qty, outcome, followUpOrderId, dueDate} of rows) {
      const state = outcome === null ? 'coming' : outcome === 'delivered' ? 'delivered' : 'closed';
      latest.set(rootLineId, {
        qty: formatQty(qty),
        state,
        dueDate: state === 'coming' ? dueDate : null,
        followUpOrderId,
      });
    }
  });
  return latest;
}

async function rejectionsOf({db, user}: Context, returns: DetailRow[]) {
  if (returns.length === 0) return undefined;
  const ids = returns.map(order => order.id);
  const rows = await db
    .selectFrom('outstanding')
    .select(['orderLineId', 'resolutionReason', 'privateReason'])
    .where('orderId', 'in', ids)
    .where('outcome', '=', 'reject')
    .execute();
  return new Map(
    rows.map(row => [
      row.orderLineId,
      {reason: row.privateReason && user.role !== 'manager' ? null : row.resolutionReason},
    ]),
  );
}

const wholeAmong = prepared((db, productIds: Slots<string[]>) =>
  db.selectFrom('products').select('id').where('id', 'in', productIds).where('wholeUnits', '=', 1n),
);

async function wholeProducts(db: Db, lines: OrderLineRow[]): Promise<Set<string>> {
  const whole = new Set<string>();
  await inBatches([...new Set(lines.map(line => line.productId))], async ids => {
    for (const {id} of await wholeAmong(db, ids)) whole.add(id);
  });
  return whole;
}

/** Fetches what the lines of these orders show beyond their own row, and only where their state calls for it. */
export async function lineViewer(ctx: Context, orders: DetailRow[], linesOf: (orderId: string) => OrderLineRow[]) {
  const {currency} = ctx.settings;
  const isManager = ctx.user.role === 'manager';
  const isShort = (line: OrderLineRow) => line.qtyDelivered !== null && line.qtyDelivered < line.qtyOrdered;
  const isReturnable = (line: OrderLineRow) =>
    line.orderType === 'sales' && (line.qtyDelivered !== null || line.id !== line.rootLineId);
  const needsStock = (order: DetailRow) =>
    isManager && order.type === 'sales' && (order.stage !== null || order.status === 'draft');
  const linesWhere = (test: (order: DetailRow) => boolean) => orders.filter(test).flatMap(order => linesOf(order.id));

  const isHandedOver = (order: DetailRow) => ctx.user.role === 'driver' || (isManager && order.status === 'delivered');
  const whole = await wholeProducts(ctx.db, linesWhere(isHandedOver));
  const staysWhole = (line: OrderLineRow) =>
    whole.has(line.productId) &&
    [line.qtyOrdered, line.qtyLoaded, line.qtyDelivered].every(qty => fitsUnits(qty ?? 0n, {wholeUnits: true}));
  const remainders = await latestRemainders(ctx.db, linesWhere(order => order.shortLines > 0n).filter(isShort));
  const rejections = await rejectionsOf(
    ctx,
    orders.filter(order => order.type === 'return'),
  );
  const totalsOf = await chainTotals(ctx.db, linesWhere(() => true).filter(isReturnable));
  const stockOf = await availableStock(
    ctx.db,
    linesWhere(needsStock).map(line => line.productId),
  );
  const stockFor = (line: OrderLineRow, order: DetailRow, figure: 'onHand' | 'available') =>
    needsStock(order) && (line.qtyLoaded ?? 0n) < line.qtyOrdered
      ? formatQty(stockOf(line.productId)[figure])
      : undefined;
  const isToCheck = (order: DetailRow) => isManager && order.stage === 'to_check';
  const expectedOf = await expectedQuantities(ctx.db, linesWhere(isToCheck));
  function toFollow(line: OrderLineRow, order: DetailRow): string | undefined {
    if (line.pending !== 'sales' || ctx.user.role === 'driver') return undefined;
    const rest = line.qtyOrdered - (isToCheck(order) ? expectedOf(line) : comingOf(line));
    return rest > 0n ? formatQty(rest) : undefined;
  }

  return (line: OrderLineRow, order: DetailRow): OrderLine => ({
    id: line.id,
    orderId: line.orderId,
    rootLineId: line.rootLineId === line.id ? undefined : line.rootLineId,
    productId: line.productId,
    sku: line.sku,
    name: line.name,
    unit: line.unit,
    wholeUnits: staysWhole(line) || undefined,
    qtyOrdered: formatQty(line.qtyOrdered),
    qtyRequested: formatOptional(line.qtyRequested) ?? undefined,
    qtyExpected: isToCheck(order) ? formatQty(expectedOf(line)) : undefined,
    qtyToFollow: toFollow(line, order),
    qtyRejected: formatOptional(line.qtyRejected) ?? undefined,
    rejectReason: line.rejectReason ?? undefined,
    orderedPrice: line.orderedPrice === null ? undefined : formatPrice(line.orderedPrice, currency),
    qtyCounted: formatOptional(countedOf(line)),
    qtyDelivered: formatOptional(line.qtyDelivered),
    qtyBefore: formatQty(line.qtyBefore),
    unitPrice: formatPrice(line.unitPrice, currency),
    taxRate: formatTaxRate(line.taxRate),
    amount: formatAmount(line.amount, currency),
    reason: line.reason,
    rejection: rejections?.get(line.id),
    remainder: (isShort(line) && remainders.get(line.rootLineId)) || null,
    qtyReturnable: isReturnable(line) ? formatQty(totalsOf(line).delivered - totalsOf(line).returned) : undefined,
    priceOverridden: isManager ? line.priceOverriddenAt !== null : undefined,
    stockOnHand: stockFor(line, order, 'onHand'),
    stockAvailable: stockFor(line, order, 'available'),
  });
}
