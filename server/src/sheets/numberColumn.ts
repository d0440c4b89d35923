import {DECIMAL_MARKS, type DecimalMark} from '@wdm/domain';
import {cellText, type Cell} from './cell';
import type {Reading} from './SheetError';

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
};

/** Without needless zeros, so that equal numbers are equal texts. */
function readAs(mark: DecimalMark, text: string): string | null {
  const [, sign, whole = '', fraction = ''] = SPELLINGS[mark].exec(text) ?? [];
  if ((!whole && !fraction) || text.length > 60) return null;
  const decimals = fraction.replace(/0+$/, '');
  const value = `${whole.replace(/^0+|\D/g, '') || '0'}${decimals && `.${decimals}`}`;
  return sign === '-' && value !== '0' ? sign + value : value;
}

function withoutSymbol(text: string, symbols: readonly string[]): string {
  const symbol = symbols.find(candidate => text.startsWith(candidate) || text.endsWith(candidate));
  return (symbol ? text.replace(symbol, '') : text).trim().replace('−', '-');
}

/** The ways in which people write the business's currency beside a number. Any other currency is refused. */
export function currencySymbols(currency: string): string[] {
  const format = new Intl.NumberFormat('en', {style: 'currency', currency, currencyDisplay: 'narrowSymbol'});
  const symbols = format.formatToParts(0).flatMap(part => (part.type === 'currency' ? [part.value] : []));
  return [currency, ...symbols, ...(currency === 'VND' ? ['đ', 'VNĐ'] : [])];
}

/** The one way of reading that a column's cells agree on, where any of them allows only one. */
export function agreedWay<Way>(column: readonly Cell[], waysThatFit: (text: string) => Way[]): Way | undefined {
  const shown = new Set<Way>();
  for (const cell of column) {
    const [way, other] = typeof cell === 'string' ? waysThatFit(cell) : [];
    if (way && !other) shown.add(way);
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

interface NumberRules {
  stated?: DecimalMark;
  symbols?: readonly string[];
  /** As in dong, where 25.000 and 25,000 are both thousands, unless the column also has decimals with that mark. */
  wholeMoney?: boolean;
}

/**
 * A reader for the numbers of one column. `1,250` alone could be either of two numbers, so it is read with the mark
 * that was stated, or that the column's other cells all agree on, and is otherwise refused.
 */
export function numberReader(column: readonly Cell[], {stated, symbols = [], wholeMoney}: NumberRules) {
  const marksThatFit = (text: string) =>
    /[.,]/.test(text) ? DECIMAL_MARKS.filter(mark => readAs(mark, withoutSymbol(text, symbols)) !== null) : [];
  const agreed = agreedWay(column, marksThatFit);
  const columnMark = stated ?? (wholeMoney ? undefined : agreed);

  return (cell: Cell): Reading => {
    if (cell instanceof Date) return {code: 'number_is_date'};
    if (typeof cell !== 'string') return cell.number;
    const text = withoutSymbol(cell, symbols);
    if (/\dE[-+]?\d/i.test(text)) return {code: 'number_shortened'};
    const value = readAs(columnMark ?? 'point', text);
    const other = columnMark ? null : readAs('comma', text);
    if (value === null || other === null || value === other) {
      return value ?? other ?? {code: stated ? `no_number_with_${stated}` : 'no_number'};
    }
    const [markIfGrouped, thousands] = text.includes('.') ? ['comma', other] : ['point', value];
    if (wholeMoney && markIfGrouped === (agreed ?? markIfGrouped)) return thousands;
    return {code: 'two_numbers', params: {value, other}};
  };
}

/** A program that drops the sign of 10% may write 0.1, so a bare fraction needs a bare 1 or more in its column. */
export function percentReader(column: readonly Cell[]) {
  const readEither = (text: string) => readAs(text.includes(',') ? 'comma' : 'point', text);
  const inPercent = column.some(cell => Number(readEither(cellText(cell))) >= 1);
  return (cell: Cell): Reading => {
    const text = cellText(cell);
    const value = readEither(withoutSymbol(text, ['%']));
    if (value === null) return {code: cell instanceof Date ? 'number_is_date' : 'no_number'};
    if (inPercent || text.includes('%') || !value.startsWith('0.')) return value;
    return {code: 'two_percents', params: {value, other: Number(`${value}e2`)}};
  };
}
