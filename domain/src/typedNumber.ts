import {languages, type Locale} from './languages';

/** Values are decimal strings as the API takes them. Range and decimals are for the field's schema to judge. */
export type TypedNumber =
  | {kind: 'empty'}
  | {kind: 'invalid'}
  | {kind: 'number'; value: string}
  | {kind: 'ambiguous'; asGrouped: string; asDecimal: string};

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;

function decimalText(sign: string, whole: string, fraction = ''): string {
  const significant = fraction.replace(/0+$/, '');
  const value = `${whole.replace(/^0+/, '') || '0'}${significant && `.${significant}`}`;
  return value === '0' ? value : sign + value;
}

/**
 * Reads what a person typed. Either mark is a decimal point, since a keypad often offers only one; grouping
 * follows the language. A field that holds fewer than three `decimals` never has to ask what `1,500` means.
 */
export function readTypedNumber(typed: string, locale: Locale, decimals = Infinity): TypedNumber {
  const text = typed.trim().replace(/^−/, '-');
  if (text === '') return {kind: 'empty'};
  const sign = text.startsWith('-') ? '-' : '';
  const unsigned = text.replace(/^[-+]/, '');
  if (!/\d/.test(unsigned) || unsigned.length > 40) return {kind: 'invalid'};

  const {point, group} = languages[locale].marks;
  const plain = PLAIN.exec(unsigned);
  const grouped = new RegExp(`^([1-9]\\d{0,2}(?:[${group}\\s]\\d{3})+)(?:[${point}](\\d*))?$`).exec(unsigned);
  const asDecimal = plain && decimalText(sign, plain[1] ?? '', plain[2]);
  const asGrouped = grouped && decimalText(sign, (grouped[1] ?? '').replace(/\D/g, ''), grouped[2]);
  if (asDecimal && asGrouped && decimals >= 3) return {kind: 'ambiguous', asGrouped, asDecimal};
  const value = asGrouped ?? asDecimal;
  return value ? {kind: 'number', value} : {kind: 'invalid'};
}

/** A decimal string as a field shows it for editing: ungrouped, so that it always reads back the same. */
export const toTypedNumber = (value: string, locale: Locale): string =>
  value.replace('.', languages[locale].marks.point);
