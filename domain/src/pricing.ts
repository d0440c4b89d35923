import {divideRounded, PRICE_DECIMALS, QTY_DECIMALS, sum} from './decimal';
import {currencyDecimals} from './money';
import {HUNDRED_PERCENT} from './percent';

export interface GoodsToPrice {
  qty: bigint;
  unitPrice: bigint;
  /** What its chain has already billed, or credited. The parts then add up to the whole. */
  qtyBefore?: bigint;
  taxRate?: bigint;
}

export interface TaxAtRate {
  rate: bigint;
  net: bigint;
  tax: bigint;
}

export interface Priced<Line> {
  lines: (Line & {net: bigint})[];
  net: bigint;
  /** Lowest rate first. */
  taxes: TaxAtRate[];
  tax: bigint;
  total: bigint;
}

const lineAmount = (qty: bigint, unitPrice: bigint, currency: string): bigint =>
  divideRounded(qty * unitPrice, BigInt(10 ** (QTY_DECIMALS + PRICE_DECIMALS - currencyDecimals(currency))));

/** One line's amount before tax. */
export const netOf = ({qty, unitPrice, qtyBefore = 0n}: GoodsToPrice, currency: string): bigint =>
  lineAmount(qtyBefore + qty, unitPrice, currency) - lineAmount(qtyBefore, unitPrice, currency);

/** Prices any set of lines: a cart, an order, a count's differences, a delivery or a return. */
export function priceGoods<Line extends GoodsToPrice>(goods: readonly Line[], currency: string): Priced<Line> {
  const lines = goods.map(line => Object.assign({}, line, {net: netOf(line, currency)}));
  const netByRate = new Map<bigint, bigint>();
  for (const {taxRate = 0n, net} of lines) netByRate.set(taxRate, (netByRate.get(taxRate) ?? 0n) + net);
  // Tax is rounded once for each rate, and not on each line (EN 16931, BR-CO-17).
  const taxes = [...netByRate]
    .map(([rate, net]) => ({rate, net, tax: divideRounded(net * rate, HUNDRED_PERCENT)}))
    .sort((a, b) => Number(a.rate - b.rate));
  const [net, tax] = [sum(taxes.map(each => each.net)), sum(taxes.map(each => each.tax))];
  return {lines, net, taxes, tax, total: net + tax};
}
