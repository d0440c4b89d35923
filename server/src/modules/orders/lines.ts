import {abs, assertAmountFits, lineAmount, partAmount, previewLines, sum} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, insertRows, newId, prepared, type Slots} from '../../db';
import type {OrderLineRow, OrderRow} from './tables';

export type LineContent = Pick<OrderLineRow, 'productId' | 'sku' | 'name' | 'unit' | 'qtyOrdered' | 'unitPrice'> &
  Partial<Pick<OrderLineRow, 'rootLineId' | 'qtyBefore' | 'amount' | 'reason' | 'priceOverriddenAt'>>;

/** A line that is not yet on an order. */
export type LooseLine = Omit<OrderLineRow, 'orderId' | 'position' | 'pending'>;

export function newLine({settings}: Context, content: LineContent): LooseLine {
  const id = newId();
  return {
    id,
    rootLineId: id,
    qtyCounted: null,
    qtyDelivered: null,
    qtyBefore: 0n,
    amount: partAmount(content.qtyBefore ?? 0n, content.qtyOrdered, content.unitPrice, settings.currency),
    deliveredAmount: null,
    reason: null,
    priceOverriddenAt: null,
    removedAt: null,
    ...content,
  };
}

/** What a follow-up's or a return's line takes over from the line it comes from. */
export const goodsOf = ({productId, sku, name, unit, unitPrice, rootLineId}: OrderLineRow) => ({
  productId,
  sku,
  name,
  unit,
  unitPrice,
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

type LineSummary = Pick<OrderRow, 'total' | 'lineCount' | 'previewLines'>;

export function summariseLines({settings: {currency}}: Context, lines: readonly LooseLine[]): LineSummary {
  const live = lines.filter(isLive);
  const total = sum(live.map(line => line.amount));
  assertAmountFits(total, currency);
  return {total, lineCount: BigInt(live.length), previewLines: JSON.stringify(previewLines(live, currency))};
}

export const placeLines = (lines: readonly LooseLine[], orderId: string, pending: OrderLineRow['pending']) =>
  lines.map((line, index): OrderLineRow => {
    return Object.assign({}, line, {orderId, position: BigInt(index), pending: isLive(line) ? pending : null});
  });

/** Writes the named columns of lines, and inserts those that are new. */
export const saveLines = (db: Db, lines: readonly OrderLineRow[], columns: readonly (keyof OrderLineRow)[]) =>
  insertRows(db, 'order_lines', lines, columns);

export function discrepancyOf(line: OrderLineRow, currency: string) {
  const difference = (line.qtyCounted ?? line.qtyOrdered) - line.qtyOrdered;
  return {difference, amount: lineAmount(abs(difference), line.unitPrice, currency)};
}
