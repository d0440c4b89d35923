import {abs} from './decimal';
import {HUNDRED_PERCENT} from './percent';

export interface WeighedQuantities {
  qtyOrdered: bigint;
  /** What was asked for, where weighing has put another quantity in its place. */
  qtyRequested: bigint | null;
}

export const requestedQty = (line: WeighedQuantities): bigint => line.qtyRequested ?? line.qtyOrdered;

/** `tolerance` is a percent of `wanted`. With none, only the very quantity will do. */
export const isWithinTolerance = (qty: bigint, wanted: bigint, tolerance: bigint): boolean =>
  abs(qty - wanted) * HUNDRED_PERCENT <= wanted * tolerance;

/**
 * A line's quantities after a count or a recount. Within the tolerance of the request, the count becomes what is ordered,
 * so it is billed in full and leaves no remainder. Outside it, the request stands.
 */
export function weigh(line: WeighedQuantities, qtyCounted: bigint, tolerance: bigint): WeighedQuantities {
  const requested = requestedQty(line);
  return qtyCounted !== requested && isWithinTolerance(qtyCounted, requested, tolerance)
    ? {qtyOrdered: qtyCounted, qtyRequested: requested}
    : {qtyOrdered: requested, qtyRequested: null};
}
