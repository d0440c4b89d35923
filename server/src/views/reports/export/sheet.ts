import {currencyDecimals, perMille} from '@wdm/domain';
import {wordsIn, type ServerKeys} from '@wdm/domain/serverWords';
import type {ReportContext} from '../scope';

type Word = ServerKeys['sheets'];

/** A number keeps its exact digits, with the spreadsheet format that shows them. Any string is text. */
export type Cell = string | {digits: string; format?: string} | null;

export interface Sheet {
  name: string;
  titles: string[];
  rows: Cell[][];
}

export type Columns<Row> = Partial<Record<Word, (row: Row) => Cell>>;

export const textOf = (cell: Cell | undefined) => (typeof cell === 'string' ? cell : (cell?.digits ?? ''));

export const plain = (value: string | number | null): Cell => (value === null ? null : {digits: String(value)});

export const percent = (rate: number | null): Cell =>
  rate === null ? null : {digits: String(perMille(rate) / 1000), format: '0.0%'};

export const hours = (seconds: number | null): Cell => plain(seconds === null ? null : (seconds / 3600).toFixed(1));

export function money({currency}: Pick<ReportContext, 'currency'>, amount: string | null): Cell {
  if (amount === null) return null;
  const decimals = '0'.repeat(currencyDecimals(currency));
  return {digits: amount, format: `#,##0${decimals && `.${decimals}`}`};
}

export const sheetOf = <Row>(
  {locale}: Pick<ReportContext, 'locale'>,
  name: Word,
  rows: Row[],
  columns: Columns<Row>,
): Sheet => ({
  name: wordsIn(locale, 'sheets')(name),
  titles: Object.keys(columns).map(title => wordsIn(locale, 'sheets')(title as Word)),
  rows: rows.map(row => Object.values(columns).map(cellOf => cellOf(row))),
});
