import {formatAmount, formatPrice, formatQty, type OrderLine} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, inBatches, prepared, type Slots} from '../../db';
import {chainTotals, type OrderLineRow, pendingQuantities} from '../../modules/orders';
import type {DetailRow} from './detail';

const formatOptional = (qty: bigint | null): string | null => (qty === null ? null : formatQty(qty));

/** Where each chain has got to, by its first line. */
async function latestRemainders(db: Db, lines: OrderLineRow[]) {
  const latest = new Map<string, OrderLine['remainder']>();
  await inBatches(lines, async batch => {
    const rows = await db
      .selectFrom('outstanding')
      .innerJoin('orders', 'orders.id', 'outstanding.followUpOrderId')
      .select(['rootLineId', 'qty', 'outcome', 'followUpOrderId', 'orders.dueDate'])
      .where(
        'rootLineId',
        'in',
        batch.map(line => line.rootLineId),
      )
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

const stockLevels = prepared((db, productIds: Slots<string[]>) =>
  db.selectFrom('stock_levels').select(['productId', 'onHand']).where('productId', 'in', productIds),
);

async function stockFigures(db: Db, productIds: string[]) {
  const onHand = new Map<string, bigint>();
  const [pending] = await Promise.all([
    pendingQuantities(db, productIds),
    inBatches(productIds, async batch => {
      for (const level of await stockLevels(db, batch)) onHand.set(level.productId, level.onHand);
    }),
  ]);
  return (productId: string) => {
    const stock = onHand.get(productId) ?? 0n;
    return {stockOnHand: formatQty(stock), stockAvailable: formatQty(stock - (pending.get(productId)?.reserved ?? 0n))};
  };
}

/** Fetches what the lines of these orders show beyond their own row, and only where their state calls for it. */
export async function lineViewer(ctx: Context, orders: DetailRow[], linesOf: (orderId: string) => OrderLineRow[]) {
  const {currency} = ctx.settings;
  const isManager = ctx.user.role === 'manager';
  const isShort = (line: OrderLineRow) => line.qtyDelivered !== null && line.qtyDelivered < line.qtyOrdered;
  const isReturnable = (order: DetailRow) => order.status === 'delivered';
  const needsStock = (order: DetailRow) =>
    isManager && order.type === 'sales' && (order.stage !== null || order.status === 'draft');
  const linesWhere = (test: (order: DetailRow) => boolean) => orders.filter(test).flatMap(order => linesOf(order.id));

  const remainders = await latestRemainders(ctx.db, linesWhere(order => order.shortLines > 0n).filter(isShort));
  const totalsOf = await chainTotals(ctx.db, linesWhere(isReturnable));
  const stockOf = await stockFigures(
    ctx.db,
    linesWhere(needsStock).map(line => line.productId),
  );

  return (line: OrderLineRow, order: DetailRow): OrderLine => ({
    id: line.id,
    orderId: line.orderId,
    productId: line.productId,
    sku: line.sku,
    name: line.name,
    unit: line.unit,
    qtyOrdered: formatQty(line.qtyOrdered),
    qtyCounted: formatOptional(line.qtyCounted),
    qtyDelivered: formatOptional(line.qtyDelivered),
    qtyBefore: formatQty(line.qtyBefore),
    unitPrice: formatPrice(line.unitPrice, currency),
    amount: formatAmount(line.amount, currency),
    reason: line.reason,
    remainder: (isShort(line) && remainders.get(line.rootLineId)) || null,
    qtyReturnable: isReturnable(order) ? formatQty(totalsOf(line).delivered - totalsOf(line).returned) : undefined,
    priceOverridden: isManager ? line.priceOverriddenAt !== null : undefined,
    ...(needsStock(order) && stockOf(line.productId)),
  });
}
