import readSheets from 'read-excel-file/node';
import {findHeader, type Cell, type Columns, type Grid} from './header';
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
    throw error instanceof SheetError ? error : new SheetError('The file is damaged, or is not an .xlsx workbook');
  }
}

/** The one sheet that has the expected header. */
export async function readWorkbook(bytes: Buffer, columns: Columns): Promise<Grid> {
  const {reading, rivals} = findHeader(await readGrids(bytes), columns);
  if (rivals[0]) {
    throw new SheetError(`Sheets "${reading.name}" and "${rivals[0].name}" both have these columns. Keep one`);
  }
  return reading.grid;
}
