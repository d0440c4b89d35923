import {currencyDecimals, perMille} from '@wdm/domain';
import {wordsIn, type ServerKeys} from '@wdm/domain/serverWords';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {ReportContext} from '../scope';

type Word = ServerKeys['sheets'];

/** A number keeps its exact digits, with the spreadsheet format that shows them. Any string is text. */
export type Cell = string | {digits: string; format?: string} | null;

export interface Sheet {
  name: string;
  titles: string[];
  /** The cells of a long sheet take more memory than its records, so they are made a slice at a time. */
  rows: {length: number; slice(start: number, end: number): Cell[][]};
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

export const rowsOf = <Row>(records: Row[], cells: ((row: Row) => Cell)[]): Sheet['rows'] => ({
  length: records.length,
  slice: (start, end) => records.slice(start, end).map(record => cells.map(cellOf => cellOf(record))),
});

/** `extra` columns come last, and have their titles as keys. */
export function sheetOf<Row>(
  {locale}: Pick<ReportContext, 'locale'>,
  name: Word,
  records: Row[],
  columns: Columns<Row>,
  extra: Record<string, (row: Row) => Cell> = {},
): Sheet {
  const t = wordsIn(locale, 'sheets');
  return {
    name: t(name),
    titles: [...Object.keys(columns).map(title => t(title as Word)), ...Object.keys(extra)],
    rows: rowsOf(records, [...Object.values(columns), ...Object.values(extra)]),
  };
}

const SLICE_ROWS = 50;

/** Pauses between slices, so that what was written is compressed before more is made. */
export async function* slicesOf({rows}: Sheet): AsyncGenerator<Cell[][]> {
  for (let start = 0; start < rows.length; start += SLICE_ROWS) {
    yield rows.slice(start, start + SLICE_ROWS);
    await nextTurn();
  }
}
