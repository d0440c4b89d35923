import type {FieldErrorCode} from './errors';

// Decimals are BigInts scaled by a power of ten, and strings on the wire. No float ever holds one.
export const QTY_DECIMALS = 3;
export const PRICE_DECIMALS = 4;
export const QTY_DIGITS = 9;
export const AMOUNT_DIGITS = 12;

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

export interface DecimalRule {
  decimals: number;
  /** Digits allowed before the point. */
  digits: number;
  sign: 'positive' | 'notNegative' | 'any';
}

/** Why `text` breaks the rule, or null when it fits. Trailing zeros are not counted as decimals. */
export function decimalProblem(text: string, rule: DecimalRule): FieldErrorCode | null {
  if (text === '') return 'required';
  const match = text.length <= 40 ? DECIMAL.exec(text) : null;
  if (!match) return 'not_a_number';
  const whole = (match[2] ?? '').replace(/^0+/, '');
  const fraction = (match[3] ?? '').replace(/0+$/, '');
  const isZero = whole === '' && fraction === '';
  const isNegative = match[1] === '-' && !isZero;
  if (rule.sign === 'positive' && (isNegative || isZero)) return 'not_positive';
  if (rule.sign === 'notNegative' && isNegative) return 'negative';
  if (fraction.length > rule.decimals) return rule.decimals === QTY_DECIMALS ? 'qty_decimals' : 'price_decimals';
  if (whole.length > rule.digits) return rule.digits === QTY_DIGITS ? 'qty_too_large' : 'amount_too_large';
  return null;
}

/** The scaled value, or null when `text` is no decimal or would need rounding. */
export function tryParseDecimal(text: string, decimals: number): bigint | null {
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const fraction = match[3] ?? '';
  if (/[1-9]/.test(fraction.slice(decimals))) return null;
  return BigInt(`${match[1]}${match[2]}${fraction.slice(0, decimals).padEnd(decimals, '0')}`);
}

export function parseDecimal(text: string, decimals: number): bigint {
  const value = tryParseDecimal(text, decimals);
  if (value === null) throw new RangeError(`"${text}" is not a number with at most ${decimals} decimals`);
  return value;
}

/** Drops trailing zeros, but keeps `minDecimals` of them. */
export function formatDecimal(value: bigint, decimals: number, minDecimals = 0): string {
  const digits = String(abs(value)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  let end = digits.length;
  while (end > point + minDecimals && digits[end - 1] === '0') end--;
  return `${value < 0n ? '-' : ''}${digits.slice(0, point)}${end > point ? `.${digits.slice(point, end)}` : ''}`;
}

export const parseQty = (text: string): bigint => parseDecimal(text, QTY_DECIMALS);
export const formatQty = (qty: bigint): string => formatDecimal(qty, QTY_DECIMALS);

export const abs = (value: bigint): bigint => (value < 0n ? -value : value);
export const min = (a: bigint, b: bigint): bigint => (a < b ? a : b);
export const max = (a: bigint, b: bigint): bigint => (a > b ? a : b);
export const sum = (values: readonly bigint[]): bigint => values.reduce((total, value) => total + value, 0n);

/** Halves round away from zero. `divisor` is positive. */
export function divideRounded(value: bigint, divisor: bigint): bigint {
  const rounded = (abs(value) * 2n + divisor) / (divisor * 2n);
  return value < 0n ? -rounded : rounded;
}
