import {isUtf8} from 'node:buffer';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import type {Grid} from './cell';
import {findHeader, TITLE_ROWS, type WantedColumn} from './header';
import {MAX_ROWS, SheetError, tooManyRows} from './SheetError';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROW_LENGTH = 100_000;
const SPREADSHEET_COLUMNS = 16_384;

const AS_PEOPLE_SAVE_IT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
  // Separators past the last column are text, so that they count towards a row's length too.
  ignore_last_delimiters: SPREADSHEET_COLUMNS,
};

/** The separator is the one that makes the expected header appear. */
function findSeparator(bytes: Buffer, columns: readonly WantedColumn[]): string {
  const readings = SEPARATORS.map(delimiter => ({
    delimiter,
    grid: parse(bytes, {...AS_PEOPLE_SAVE_IT, delimiter, to: TITLE_ROWS, skip_records_with_error: true}),
  }));
  return findHeader(readings, columns).source.delimiter;
}

/** Empty rows are holes in the grid, so that the others keep their numbers. */
export function readCsv(bytes: Buffer, columns: readonly WantedColumn[]): Grid {
  if (!isUtf8(bytes) || bytes.includes(0)) throw new SheetError({code: 'not_utf8'});
  const grid: Grid = [];
  let filled = 0;
  try {
    parse(bytes, {
      ...AS_PEOPLE_SAVE_IT,
      delimiter: findSeparator(bytes, columns),
      skip_empty_lines: true,
      on_record(cells, {records, empty_lines}) {
        if (cells.every(cell => cell === '')) return null;
        if (++filled > MAX_ROWS + TITLE_ROWS) throw tooManyRows();
        grid[records + empty_lines - 1] = cells;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new SheetError({code: error.code === 'CSV_MAX_RECORD_SIZE' ? 'row_too_long' : 'open_quote', row});
  }
  return grid;
}
