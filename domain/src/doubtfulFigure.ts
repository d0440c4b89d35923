import {max, parseQty} from './decimal';

const SMALL_EXCESS = parseQty('10');

/** Over five times what was expected, and over 10 more: likelier a slip of the finger than a fact. */
export function isDoubtfulFigure(qty: bigint, expected: bigint): boolean {
  const base = max(0n, expected);
  return qty > 5n * base && qty - base > SMALL_EXCESS;
}
