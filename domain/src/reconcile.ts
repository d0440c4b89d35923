import {min, sum} from './decimal';
import {DomainError} from './errors';
import {partAmount} from './money';

export const SHORTFALL_REASONS = ['out_of_stock', 'damaged', 'refused'] as const;
export type ShortfallReason = (typeof SHORTFALL_REASONS)[number];

export interface PricedLine {
  qtyOrdered: bigint;
  /** Delivered by earlier orders of the chain. */
  qtyBefore: bigint;
  unitPrice: bigint;
}

export type ReconciledLine<Line> = Line & {qtyShort: bigint; deliveredAmount: bigint};

export interface Reconciliation<Line> {
  lines: ReconciledLine<Line>[];
  invoiceTotal: bigint;
  /** What follows on the next delivery day. It is never debt. */
  remainderTotal: bigint;
}

/** What the driver's field starts from. */
export const proposedDelivery = (qtyOrdered: bigint, qtyCounted: bigint | null): bigint =>
  min(qtyOrdered, qtyCounted ?? qtyOrdered);

export function reconcile<Line extends PricedLine & {qtyDelivered: bigint}>(
  delivered: readonly Line[],
  currency: string,
): Reconciliation<Line> {
  const lines = delivered.map(line => {
    if (line.qtyDelivered > line.qtyOrdered) throw new DomainError('over_delivery');
    return {
      ...line,
      qtyShort: line.qtyOrdered - line.qtyDelivered,
      deliveredAmount: partAmount(line.qtyBefore, line.qtyDelivered, line.unitPrice, currency),
    };
  });
  return {
    lines,
    invoiceTotal: sum(lines.map(line => line.deliveredAmount)),
    remainderTotal: sum(
      lines.map(line => partAmount(line.qtyBefore + line.qtyDelivered, line.qtyShort, line.unitPrice, currency)),
    ),
  };
}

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
