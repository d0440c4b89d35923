import {cellText, type Cell} from './header';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export type Reading = {value: string} | {problem: string};

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
};

function readAs(mark: DecimalMark, text: string): string | null {
  const [, sign, whole = '', fraction] = SPELLINGS[mark].exec(text) ?? [];
  if (!whole && !fraction) return null;
  return `${sign === '-' ? sign : ''}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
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

/**
 * A reader for the numbers of one column. `1,250` alone could be either of two numbers, so it is read with the mark
 * that was stated, or that the column's other cells all agree on, and is otherwise refused.
 */
export function numberReader(column: readonly Cell[], stated: DecimalMark | undefined, symbols: readonly string[]) {
  const marksThatFit = (text: string) => DECIMAL_MARKS.filter(mark => readAs(mark, text) !== null);
  const fits = column.map(cell => (typeof cell === 'string' ? marksThatFit(withoutSymbol(cell, symbols)) : []));
  const shown = new Set(fits.filter(marks => marks.length === 1).flat());
  const columnMark = stated ?? (shown.size === 1 ? [...shown][0] : undefined);

  return (cell: Cell): Reading => {
    if (cell instanceof Date) return {problem: 'The spreadsheet made this a date. Format the column as numbers'};
    if (typeof cell !== 'string') return {value: cellText(cell)};
    const text = withoutSymbol(cell, symbols);
    if (/\dE[-+]?\d/i.test(text)) return {problem: 'This notation may hide digits. Format the column as plain numbers'};
    const marks = columnMark ? [columnMark] : DECIMAL_MARKS;
    const [value, other] = new Set(marks.flatMap(mark => readAs(mark, text) ?? []));
    if (value === undefined) return {problem: `Not a number${stated ? ` with a decimal ${stated}` : ''}`};
    if (other === undefined) return {value};
    return {problem: `Could be ${Number(value)} or ${Number(other)}. Add --decimal point or --decimal comma`};
  };
}
