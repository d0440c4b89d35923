import readSheets from 'read-excel-file/universal';
import type {Cell, Grid} from './cell';
import {findHeader, type WantedColumn} from './header';
import {prepareWorkbook} from './prepareWorkbook';
import {SheetError} from './SheetError';

/** A workbook stores 0.1 + 0.2 as 0.30000000000000004 and shows 15 digits of it. Those are what its author saw. */
const shownNumber = (stored: string): Cell => ({number: String(Number(Number(stored).toPrecision(15)))});

async function readGrids(bytes: Buffer) {
  try {
    const sheets = await readSheets(prepareWorkbook(bytes), {parseNumber: shownNumber});
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      grid: data.map(cells => cells.map(cell => (typeof cell === 'boolean' ? String(cell) : (cell ?? '')) as Cell)),
    }));
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError({code: 'damaged'});
  }
}

/** The one sheet that has the expected header. */
export async function readWorkbook(bytes: Buffer, columns: readonly WantedColumn[]): Promise<Grid> {
  const {source, rival} = findHeader(await readGrids(bytes), columns);
  if (rival) throw new SheetError({code: 'two_sheets', params: {sheet: source.name, other: rival.name}});
  return source.grid;
}
