import type {TaxRow} from './api/billing';
import {divideRounded, max, min, sum} from './decimal';
import {formatAmount, parseAmount} from './money';
import {formatPercent, HUNDRED_PERCENT, parsePercent} from './percent';
import type {TaxAtRate} from './pricing';

/** A rate of 0 is left out of answers, so that a business without tax never meets one. */
export const formatTaxRate = (rate: bigint): string | undefined => (rate > 0n ? formatPercent(rate) : undefined);

export const parseTaxRate = (rate: string | undefined): bigint => (rate ? parsePercent(rate) : 0n);

export const formatTaxes = (taxes: readonly TaxAtRate[], currency: string): TaxRow[] =>
  taxes.map(({rate, net, tax}) => ({
    rate: formatPercent(rate),
    net: formatAmount(net, currency),
    tax: formatAmount(tax, currency),
  }));

export const parseTaxes = (rows: readonly TaxRow[], currency: string): TaxAtRate[] =>
  rows.map(({rate, net, tax}) => ({
    rate: parsePercent(rate),
    net: parseAmount(net, currency),
    tax: parseAmount(tax, currency),
  }));

export function totalAtRate(taxes: readonly TaxAtRate[], rate: bigint): TaxAtRate {
  const same = taxes.filter(each => each.rate === rate);
  return {rate, net: sum(same.map(each => each.net)), tax: sum(same.map(each => each.tax))};
}

/**
 * What a credit note gives back at one rate, after what was `charged` and `credited` for the same first order.
 * Each invoice was rounded by itself, so the note that credits the last goods takes whatever tax is left.
 */
export function taxToCredit(
  {rate, net}: TaxAtRate,
  charged: readonly TaxAtRate[],
  credited: readonly TaxAtRate[],
): TaxAtRate {
  const [billed, before] = [totalAtRate(charged, rate), totalAtRate(credited, rate)];
  const left = billed.tax - before.tax;
  if (before.net + net >= billed.net) return {rate, net, tax: left};
  const soFar = divideRounded((before.net + net) * rate, HUNDRED_PERCENT);
  return {rate, net, tax: min(left, max(0n, soFar - before.tax))};
}
