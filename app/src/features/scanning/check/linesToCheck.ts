import {fitsUnits, inShelfOrder, parsePercent, parseQty, type CountedProduct, type OrderLine} from '@wdm/domain';
import type {TallyLine} from '../count/Tally';
import type {Extra} from './receiptNotes';

export interface LineToCheck extends TallyLine {
  expected: bigint;
  unitPrice: string;
  isExtra: boolean;
  /** What was ordered, where only a share of it is expected. */
  shareOf?: string;
}

/** What a line is counted against. Nothing else in Order check decides this. */
const expectedOf = (line: OrderLine): bigint => parseQty(line.qtyExpected ?? line.qtyOrdered);

export function lineToCheck(line: OrderLine, product?: CountedProduct): LineToCheck {
  const {shelf = '', tolerance = '0', wholeUnits = false} = product ?? {};
  const expected = expectedOf(line);
  return {
    ...line,
    shelf,
    expected,
    shareOf: expected < parseQty(line.qtyOrdered) ? line.qtyOrdered : undefined,
    tolerance: parsePercent(tolerance),
    wholeUnits: wholeUnits && fitsUnits(expected, {wholeUnits}),
    isExtra: parseQty(line.qtyOrdered) === 0n,
  };
}

export const extraLine = ({product, unitPrice}: Extra): LineToCheck => ({
  ...product,
  id: `extra-${product.id}`,
  productId: product.id,
  expected: 0n,
  tolerance: 0n,
  unitPrice,
  isExtra: true,
});

/** In shelf order, and then what was not ordered. */
export function linesToCheck(
  lines: readonly OrderLine[],
  products: readonly CountedProduct[] = [],
  extras: readonly Extra[] = [],
): LineToCheck[] {
  const byId = new Map(products.map(product => [product.id, product]));
  const ordered = lines.map(line => lineToCheck(line, byId.get(line.productId)));
  return [...inShelfOrder(ordered), ...extras.map(extraLine)];
}
