import {abs, AMOUNT_DIGITS, formatDecimal, parseDecimal, PRICE_DECIMALS, tryParseDecimal} from './decimal';
import {DomainError} from './errors';

// ISO 4217 minor units. Intl is not asked: its answers differ between engines, and the books must not.
const WHOLE_UNITS = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THOUSANDTHS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function currencyDecimals(currency: string): number {
  if (WHOLE_UNITS.has(currency)) return 0;
  return THOUSANDTHS.has(currency) ? 3 : 2;
}

export const parsePrice = (text: string): bigint => parseDecimal(text, PRICE_DECIMALS);

export const formatPrice = (price: bigint, currency: string): string =>
  formatDecimal(price, PRICE_DECIMALS, currencyDecimals(currency));

/** In the currency's minor unit. More decimals than the currency has are refused. */
export function parseAmount(text: string, currency: string): bigint {
  const decimals = currencyDecimals(currency);
  const amount = tryParseDecimal(text, decimals);
  if (amount === null) throw new DomainError('amount_decimals', {currency, decimals});
  return amount;
}

export function formatAmount(amount: bigint, currency: string): string {
  const decimals = currencyDecimals(currency);
  return formatDecimal(amount, decimals, decimals);
}

export function assertAmountFits(amount: bigint, currency: string): void {
  if (abs(amount) >= BigInt(10 ** (AMOUNT_DIGITS + currencyDecimals(currency)))) {
    throw new DomainError('total_too_large');
  }
}
