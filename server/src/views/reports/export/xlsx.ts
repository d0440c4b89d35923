import Excel from 'exceljs';
import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {type Cell, type Sheet, slicesOf, textOf} from './sheet';

const MAX_COLUMN_WIDTH = 45;
const ROWS_THAT_SET_WIDTHS = 2000;
// A spreadsheet holds 15 digits of a number. More are kept whole as text.
const MAX_NUMBER_DIGITS = 15;
// A shared table of texts is the usual form, but it is built whole. A longer workbook has its texts in its cells.
const MOST_ROWS_WITH_SHARED_TEXTS = 20_000;

/** In a workbook `_x0041_` spells an A, so text of that form has its first sign spelled out. */
const spelled = (text: string): string => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

function excelCell(cell: NonNullable<Cell>) {
  const isText = typeof cell === 'string' || cell.digits.replace(/\D/g, '').length > MAX_NUMBER_DIGITS;
  return isText ? {value: spelled(textOf(cell)), numFmt: '@'} : {value: Number(cell.digits), numFmt: cell.format};
}

function columnsOf({titles, rows}: Sheet) {
  const first = rows.slice(0, ROWS_THAT_SET_WIDTHS);
  return titles.map((title, index) => {
    const longest = first.reduce((width, row) => Math.max(width, textOf(row[index]).length), title.length);
    return {width: Math.min(MAX_COLUMN_WIDTH, longest + 4)};
  });
}

async function addSheet(workbook: Excel.Workbook, sheet: Sheet): Promise<void> {
  const worksheet = workbook.addWorksheet(sheet.name, {views: [{state: 'frozen', ySplit: 1}]});
  worksheet.columns = columnsOf(sheet);
  worksheet.addRow(sheet.titles).font = {name: 'Calibri', size: 11, bold: true};
  // The library works a style out once for each object that it is given.
  const styles: Record<string, Partial<Excel.Style>> = {};
  for await (const slice of slicesOf(sheet)) {
    for (const cells of slice) {
      const row = worksheet.addRow([]);
      for (const [index, cell] of cells.entries()) {
        if (!cell) continue;
        const {value, numFmt} = excelCell(cell);
        Object.assign(row.getCell(index + 1), {value, style: (styles[numFmt ?? ''] ??= {numFmt})});
      }
      row.commit();
    }
  }
  worksheet.commit();
}

export async function toXlsx(sheets: Sheet[]): Promise<Buffer> {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const useSharedStrings = sheets.every(({rows}) => rows.length <= MOST_ROWS_WITH_SHARED_TEXTS);
  const workbook = new Excel.stream.xlsx.WorkbookWriter({stream, useStyles: true, useSharedStrings});
  for (const sheet of sheets) await addSheet(workbook, sheet);
  await workbook.commit();
  return bytes;
}
