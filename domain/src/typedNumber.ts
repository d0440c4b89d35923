import {languages, type Locale} from './languages';

/**
 * What a field holds, which decides how `1.500` is read. `whole` is a count or money in a currency with no decimals,
 * `amount` is other money, and `fraction` is a quantity or another unit price.
 */
export type NumberKind = 'whole' | 'amount' | 'fraction';

/** Values are decimal strings as the API takes them. Range and decimals are for the field's schema to judge. */
export type TypedNumber =
  | {kind: 'empty'}
  | {kind: 'invalid'}
  | {kind: 'number'; value: string}
  | {kind: 'ambiguous'; asGrouped: string; asDecimal: string};

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** One mark between the groups, and never that one before the decimals. */
const GROUPED = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function decimalText(sign: string, whole: string, fraction = ''): string {
  const significant = fraction.replace(/0+$/, '');
  const value = `${whole.replace(/^0+/, '') || '0'}${significant && `.${significant}`}`;
  return value === '0' ? value : sign + value;
}

/** Reads what a person typed. Either mark can be the decimal point, since a keypad often offers only one. */
export function readTypedNumber(typed: string, locale: Locale, kind: NumberKind = 'fraction'): TypedNumber {
  const text = typed.trim().replace(/^−/, '-');
  if (text === '') return {kind: 'empty'};
  const sign = text.startsWith('-') ? '-' : '';
  const unsigned = text.replace(/^[-+]/, '');
  if (!/\d/.test(unsigned) || unsigned.length > 40) return {kind: 'invalid'};

  const plain = PLAIN.exec(unsigned);
  const grouped = GROUPED.exec(unsigned);
  const asDecimal = plain && decimalText(sign, plain[1] ?? '', plain[2]);
  const asGrouped = grouped && decimalText(sign, (grouped[1] ?? '').replace(/\D/g, ''), grouped[3]);
  if (!asDecimal || !asGrouped) {
    const value = asGrouped ?? asDecimal;
    return value ? {kind: 'number', value} : {kind: 'invalid'};
  }

  const isDecimalMark = unsigned.includes(languages[locale].marks.point);
  if (kind === 'whole' || (kind === 'amount' && !isDecimalMark)) return {kind: 'number', value: asGrouped};
  if (kind === 'fraction' && isDecimalMark) return {kind: 'number', value: asDecimal};
  return {kind: 'ambiguous', asGrouped, asDecimal};
}

/** A decimal string as a field shows it for editing, so that it always reads back the same. */
export function toTypedNumber(value: string, locale: Locale, kind: NumberKind = 'fraction'): string {
  const text = value.replace('.', languages[locale].marks.point);
  const looksGrouped = kind !== 'fraction' && GROUPED.test(text.replace('-', ''));
  return looksGrouped ? `${text}0` : text;
}

/** Works on the digits: Hermes' `Intl.NumberFormat` would pass an exact decimal through a float. */
export function localNumber(decimal: string, locale: Locale, minDecimals = 0): string {
  const [whole = '', fraction = ''] = decimal.split('.');
  const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  const {group, point} = languages[locale].marks;
  return whole.replace(/\B(?=(\d{3})+$)/g, group) + (decimals && point + decimals);
}
