import {currencyDecimals, parsePrice, tryParseDecimal} from '@wdm/domain';
import type {z} from 'zod';

export const isZero = (amount: string) => parsePrice(amount) === 0n;

/** Adds the rule that the route's schema cannot know: no more decimals than the business's currency has. */
export const inCurrency = <Schema extends z.ZodType<{amount: string}>>(schema: Schema, currency: string) =>
  schema.refine(({amount}) => tryParseDecimal(amount, currencyDecimals(currency)) !== null, {
    path: ['amount'],
    error: 'currency_decimals',
  });
