import {abs, min} from './decimal';
import {DomainError} from './errors';
import {netOf, priceGoods} from './pricing';

export const SHORTFALL_REASONS = ['out_of_stock', 'damaged', 'refused'] as const;
export type ShortfallReason = (typeof SHORTFALL_REASONS)[number];

export interface PricedLine {
  qtyOrdered: bigint;
  /** Delivered by earlier orders of the chain. */
  qtyBefore: bigint;
  unitPrice: bigint;
  taxRate?: bigint;
}

export type ReconciledLine<Line> = Line & {qtyShort: bigint; deliveredAmount: bigint};

export interface Reconciliation<Line> {
  lines: ReconciledLine<Line>[];
  /** With its tax. */
  invoiceTotal: bigint;
  invoiceTax: bigint;
  /** What follows on the next delivery day. It is never debt. */
  remainderTotal: bigint;
}

/** What the driver's field starts from. */
export const proposedDelivery = (qtyOrdered: bigint, qtyCounted: bigint | null): bigint =>
  min(qtyOrdered, qtyCounted ?? qtyOrdered);

type DeliveredLine = PricedLine & {qtyDelivered: bigint};

const handedOver = ({qtyDelivered, qtyBefore, unitPrice, taxRate}: DeliveredLine) => ({
  qty: qtyDelivered,
  qtyBefore,
  unitPrice,
  taxRate,
});

export const stillOwed = ({qtyOrdered, qtyDelivered, qtyBefore, unitPrice, taxRate}: DeliveredLine) => ({
  qty: qtyOrdered - qtyDelivered,
  qtyBefore: qtyBefore + qtyDelivered,
  unitPrice,
  taxRate,
});

export function reconcile<Line extends DeliveredLine>(
  delivered: readonly Line[],
  currency: string,
): Reconciliation<Line> {
  const lines = delivered.map(line => {
    if (line.qtyDelivered > line.qtyOrdered) throw new DomainError('over_delivery');
    const figures = {qtyShort: line.qtyOrdered - line.qtyDelivered, deliveredAmount: netOf(handedOver(line), currency)};
    return Object.assign({}, line, figures);
  });
  const invoice = priceGoods(lines.map(handedOver), currency);
  return {
    lines,
    invoiceTotal: invoice.total,
    invoiceTax: invoice.tax,
    remainderTotal: priceGoods(lines.map(stillOwed), currency).total,
  };
}

/** How far each line's count is from its order, and the value of those differences. */
export const priceDiscrepancies = <Line extends {difference: bigint; unitPrice: bigint}>(
  lines: readonly Line[],
  currency: string,
) =>
  priceGoods(
    lines.flatMap(line => (line.difference === 0n ? [] : {line, qty: abs(line.difference), unitPrice: line.unitPrice})),
    currency,
  );

/** Pairs each line with its entry, and insists on exactly one for each. */
export function pairWithEntries<Line extends {id: string}, Entry extends {lineId: string}>(
  lines: readonly Line[],
  entries: readonly Entry[],
): [Line, Entry][] {
  const byLine = new Map(entries.map(entry => [entry.lineId, entry]));
  if (entries.length !== lines.length) throw new DomainError('lines_mismatch');
  return lines.map(line => {
    const entry = byLine.get(line.id);
    if (!entry) throw new DomainError('lines_mismatch');
    return [line, entry];
  });
}
