import {
  assertAmountFits,
  formatQty,
  netOf,
  previewLines,
  priceDiscrepancies,
  priceGoods,
  requestedQty,
  sum,
} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, newId, prepared, type Slots} from '../../db';
import type {OrderLineRow, OrderRow} from './tables';

export type LineContent = Pick<OrderLineRow, 'productId' | 'sku' | 'name' | 'unit' | 'qtyOrdered' | 'unitPrice'> &
  Partial<Pick<OrderLineRow, 'rootLineId' | 'qtyBefore' | 'amount' | 'reason' | 'priceOverriddenAt' | 'taxRate'>>;

/** A line that is not yet on an order. */
export type LooseLine = Omit<OrderLineRow, 'orderId' | 'orderType' | 'position' | 'pending'>;

export function newLine({settings}: AnyContext, content: LineContent): LooseLine {
  const id = newId();
  return {
    id,
    rootLineId: id,
    qtyRequested: null,
    qtyRejected: null,
    rejectReason: null,
    orderedPrice: null,
    fixedShare: null,
    qtyLoaded: null,
    qtyCredited: null,
    qtyDelivered: null,
    qtyBefore: 0n,
    taxRate: 0n,
    amount: netOf(
      {qty: content.qtyOrdered, unitPrice: content.unitPrice, qtyBefore: content.qtyBefore},
      settings.currency,
    ),
    deliveredAmount: null,
    reason: null,
    priceOverriddenAt: null,
    removedAt: null,
    ...content,
  };
}

/** What a follow-up's or a return's line takes over from the line it comes from. */
export const goodsOf = ({productId, sku, name, unit, unitPrice, orderedPrice, taxRate, rootLineId}: OrderLineRow) => ({
  productId,
  sku,
  name,
  unit,
  unitPrice: orderedPrice ?? unitPrice,
  taxRate,
  rootLineId,
});

export const isLive = (line: Pick<OrderLineRow, 'removedAt'>): boolean => line.removedAt === null;

/** Removed lines too. */
export const linesOfOrders = prepared((db, orderIds: Slots<string[]>) =>
  db.selectFrom('order_lines').selectAll().where('orderId', 'in', orderIds).orderBy('position'),
);

export const allLines = (db: Db, orderId: string): Promise<OrderLineRow[]> => linesOfOrders(db, [orderId]);

export const liveLines = async (db: Db, orderId: string): Promise<OrderLineRow[]> =>
  (await allLines(db, orderId)).filter(isLive);

/** The data model's `qtyCounted`: whatever the manager confirmed on a line of that type. */
export const countedOf = (line: OrderLineRow): bigint | null =>
  ({sales: line.qtyLoaded, purchase: line.qtyDelivered, return: line.qtyCredited})[line.orderType];

const isWeighed = (line: OrderLineRow): boolean => line.qtyRequested !== null;

export const discrepanciesOf = (lines: readonly OrderLineRow[], currency: string) =>
  priceDiscrepancies(
    lines.map(line => ({
      id: line.id,
      unitPrice: line.unitPrice,
      difference: (countedOf(line) ?? line.qtyOrdered) - requestedQty(line),
      isWeighed: isWeighed(line),
    })),
    currency,
  );

function rejectsOf(lines: readonly OrderLineRow[]): string | null {
  const rejects = lines.flatMap(({name, unit, qtyRejected, rejectReason: reason}) =>
    qtyRejected ? {name, unit, qty: formatQty(qtyRejected), reason} : [],
  );
  return rejects.length > 0 ? JSON.stringify({count: rejects.length, first: rejects.slice(0, 3)}) : null;
}

type LineFigures = Pick<
  OrderRow,
  'total' | 'tax' | 'lineCount' | 'previewLines' | 'rejects' | 'discrepancyTotal' | 'deliveredTotal' | 'shortLines'
>;

const totalOf = (lines: readonly LooseLine[]): bigint => sum(lines.map(line => line.amount));

const taxOn = (lines: readonly LooseLine[], currency: string): bigint =>
  priceGoods(
    lines.flatMap(({qtyOrdered: qty, qtyBefore, unitPrice, taxRate}) =>
      taxRate > 0n ? {qty, qtyBefore, unitPrice, taxRate} : [],
    ),
    currency,
  ).tax;

export const totalWithTax = ({settings}: AnyContext, lines: readonly LooseLine[]): bigint =>
  totalOf(lines) + taxOn(lines, settings.currency);

/** All that an order's row repeats from its lines, so that a list reads one table. */
export function figuresOf(
  {settings: {currency}}: AnyContext,
  order: Pick<OrderRow, 'type' | 'checkedAt' | 'deliveredAt'>,
  lines: readonly OrderLineRow[],
): LineFigures {
  const live = lines.filter(isLive);
  const total = totalOf(live);
  const tax = taxOn(live, currency);
  const discrepancyTotal =
    order.checkedAt === null || order.type === 'return'
      ? null
      : discrepanciesOf(
          live.filter(line => !isWeighed(line)),
          currency,
        ).net;
  const deliveredTotal = order.deliveredAt === null ? null : sum(live.map(line => line.deliveredAmount ?? 0n));
  for (const amount of [total + tax, discrepancyTotal, deliveredTotal]) assertAmountFits(amount ?? 0n, currency);
  return {
    total,
    tax,
    lineCount: BigInt(live.length),
    previewLines: JSON.stringify(previewLines(live, currency)),
    rejects: rejectsOf(live),
    discrepancyTotal,
    deliveredTotal,
    shortLines: BigInt(live.filter(line => (line.qtyDelivered ?? line.qtyOrdered) < line.qtyOrdered).length),
  };
}

export const pendingOf = (order: Pick<OrderRow, 'type' | 'stage'>): OrderLineRow['pending'] =>
  order.stage === null || order.type === 'return' ? null : order.type;

export const placeLines = (lines: readonly LooseLine[], order: Pick<OrderRow, 'id' | 'type' | 'stage'>) =>
  lines.map((line, index): OrderLineRow =>
    Object.assign({}, line, {
      orderId: order.id,
      orderType: order.type,
      position: BigInt(index),
      pending: isLive(line) ? pendingOf(order) : null,
    }),
  );
