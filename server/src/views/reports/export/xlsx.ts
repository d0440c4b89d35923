import writeExcelFile from 'write-excel-file/node';
import {type Cell, type Sheet, textOf} from './sheet';

const MAX_COLUMN_WIDTH = 45;
// A spreadsheet holds 15 digits of a number. More are kept whole as text.
const MAX_NUMBER_DIGITS = 15;

/**
 * In a workbook `_x0041_` spells an A, so text of that form has its first sign spelled out. So has a word such as
 * "constructor", which the library would find on the plain object where it keeps its texts.
 */
function spelled(text: string): string {
  const signs = text in {} ? /^./ : /_(?=x[\da-f]{4}_)/gi;
  return text.replace(signs, sign => `_x00${sign.charCodeAt(0).toString(16).toUpperCase()}_`);
}

function excelCell(cell: Cell) {
  if (!cell) return null;
  if (typeof cell === 'string' || cell.digits.replace(/\D/g, '').length > MAX_NUMBER_DIGITS) {
    return {value: spelled(textOf(cell)), format: '@'};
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
