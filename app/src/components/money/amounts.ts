import {currencyDecimals, formatAmount, parseAmount, parsePrice, tryParseDecimal} from '@wdm/domain';
import type {z} from 'zod';

export const isZero = (amount: string) => parsePrice(amount) === 0n;

/** Adds the rule that the route's schema cannot know: no more decimals than the business's currency has. */
export const inCurrency = <Schema extends z.ZodType<{amount: string}>>(schema: Schema, currency: string) =>
  schema.refine(({amount}) => tryParseDecimal(amount, currencyDecimals(currency)) !== null, {
    path: ['amount'],
    error: 'currency_decimals',
  });

/** Null while `typed` is not an amount. */
export function typedLess(typed: string, other: string, currency: string): string | null {
  const amount = tryParseDecimal(typed, currencyDecimals(currency));
  return amount === null ? null : formatAmount(amount - parseAmount(other, currency), currency);
}

/** Null unless `typed` is more than is owed. */
export function excessOver(typed: string, owed: string, currency: string): string | null {
  const excess = typedLess(typed, owed, currency);
  return excess !== null && parsePrice(excess) > 0n ? excess : null;
}
