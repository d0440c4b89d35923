import {stringify} from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import type {FileResponse} from '../../../fileResponse';
import type {Cell, Sheet} from './sheet';

const MAX_COLUMN_WIDTH = 45;
// A spreadsheet holds 15 digits of a number. More are kept whole as text.
const MAX_NUMBER_DIGITS = 15;

const textOf = (cell: Cell | undefined) => (typeof cell === 'string' ? cell : (cell?.digits ?? ''));

function excelCell(cell: Cell) {
  if (cell === null) return null;
  if (typeof cell === 'string' || cell.digits.replace(/\D/g, '').length > MAX_NUMBER_DIGITS) {
    return {value: textOf(cell), format: '@'};
  }
  const value = Number(cell.digits);
  return cell.format ? {value, format: cell.format} : value;
}

const excelSheet = ({name, titles, rows}: Sheet) => ({
  sheet: name,
  stickyRowsCount: 1,
  columns: titles.map((title, index) => {
    const longest = rows.reduce((width, row) => Math.max(width, textOf(row[index]).length), title.length);
    return {width: Math.min(MAX_COLUMN_WIDTH, longest + 4)};
  }),
  data: [titles.map(value => ({value, fontWeight: 'bold' as const})), ...rows.map(row => row.map(excelCell))],
});

export const toXlsx = (sheets: Sheet[]): Promise<Buffer> => writeExcelFile(sheets.map(excelSheet)).toBuffer();

/** Text that could be read as a formula gets a leading apostrophe. The byte-order mark tells Excel that it is UTF-8. */
export const toCsv = ({titles, rows}: Sheet): Buffer =>
  Buffer.from(
    stringify([titles, ...rows], {
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
      cast: {object: cell => ({value: textOf(cell as Cell), escape_formulas: false})},
    }),
  );

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A CSV file holds only the first sheet. */
export const spreadsheetFile = async (
  name: string,
  format: 'csv' | 'xlsx',
  sheets: Sheet[],
): Promise<FileResponse> => ({
  fileName: `${name}.${format}`,
  contentType: CONTENT_TYPES[format],
  bytes: format === 'csv' && sheets[0] ? toCsv(sheets[0]) : await toXlsx(sheets),
});
