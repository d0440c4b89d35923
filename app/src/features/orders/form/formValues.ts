import {
  type Day,
  formatAmount,
  formatQty,
  type OrderLineInput,
  parsePrice,
  parseQty,
  parseTaxRate,
  priceGoods,
} from '@wdm/domain';

export interface FormLine {
  /** An order may hold one product at two prices, so the product does not name the line. */
  id: string;
  productId: string;
  name: string;
  unit: string;
  qty: string;
  /** What the server would charge. Null when the supplier has no price, or the product is off sale. */
  listPrice: string | null;
  /** The manager's own price, which replaces the list price. */
  unitPrice: string | null;
  taxRate?: string;
  wholeUnits?: boolean;
  /** What other orders leave of the stock. */
  available?: string;
  /** On an order that is loaded already. It follows the quantity until it is set. */
  loaded?: string;
}

export interface FormValues {
  partyId: string;
  partyName: string;
  /** Empty leaves it to the server: the next delivery day. */
  dueDate: Day | '';
  note: string;
  lines: FormLine[];
}

export type LineProduct = Pick<
  FormLine,
  'productId' | 'name' | 'unit' | 'listPrice' | 'taxRate' | 'wholeUnits' | 'available'
>;

export const emptyValues: FormValues = {partyId: '', partyName: '', dueDate: '', note: '', lines: []};

export const priceOf = (line: FormLine) => line.unitPrice ?? line.listPrice;

export const newLine = (
  {productId, name, unit, listPrice, taxRate, wholeUnits, available}: LineProduct,
  qty: string,
): FormLine => ({
  id: productId,
  productId,
  name,
  unit,
  qty,
  listPrice,
  unitPrice: null,
  taxRate,
  wholeUnits,
  available,
});

export const lineOf = (lines: FormLine[], productId: string) => lines.find(line => line.productId === productId);

/** Replaces a line, adds it if it is new, and drops it at a quantity of 0. */
export function withLine(lines: FormLine[], changed: FormLine): FormLine[] {
  if (parseQty(changed.qty) === 0n) return lines.filter(line => line.id !== changed.id);
  if (!lines.some(line => line.id === changed.id)) return [...lines, changed];
  return lines.map(line =>
    line.id === changed.id ? {...changed, loaded: line.qty === changed.qty ? changed.loaded : undefined} : line,
  );
}

export function withMore(lines: FormLine[], product: LineProduct, qty: string): FormLine[] {
  const line = lineOf(lines, product.productId) ?? newLine(product, '0');
  return withLine(lines, {...line, qty: formatQty(parseQty(line.qty) + parseQty(qty))});
}

export const priceLines = (lines: FormLine[], currency: string) =>
  priceGoods(
    lines.map(line => ({
      qty: parseQty(line.qty),
      unitPrice: parsePrice(priceOf(line) ?? '0'),
      taxRate: parseTaxRate(line.taxRate),
    })),
    currency,
  );

export const amountOf = (line: FormLine, currency: string): string =>
  formatAmount(priceLines([line], currency).net, currency);

/** The list price goes along as `expectedPrice`, so that nothing is placed at a price that the manager did not see. */
export function toLineInput({productId, qty, unitPrice, listPrice}: FormLine): OrderLineInput {
  if (unitPrice === null && listPrice !== null) return {productId, qty, expectedPrice: listPrice};
  return {productId, qty, unitPrice: unitPrice ?? ''};
}
