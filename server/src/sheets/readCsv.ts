import {isUtf8} from 'node:buffer';
import {CsvError, parse} from 'csv-parse/sync';
import {findHeader, TITLE_ROWS, type Columns, type Grid} from './header';
import {SheetError} from './SheetError';

const SEPARATORS = [',', ';', '\t', '|'];

const parseRows = (bytes: Buffer, delimiter: string, to: number, lenient = false): string[][] =>
  parse(bytes, {
    bom: true,
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: lenient,
  });

/** The separator is the one that makes the expected header appear. */
export function readCsv(bytes: Buffer, columns: Columns, maxRows: number): Grid {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new SheetError('The file is not UTF-8 text or an .xlsx workbook. Save it as "CSV UTF-8" or .xlsx');
  }
  const readings = SEPARATORS.map(separator => ({separator, grid: parseRows(bytes, separator, TITLE_ROWS, true)}));
  try {
    return parseRows(bytes, findHeader(readings, columns).reading.separator, maxRows);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SheetError(`Row ${Number(error.records) + 1}: a quotation mark is opened and not properly closed`);
  }
}
