import {headingText, tidy, type Cell} from './cell';
import {findHeader, type WantedColumn} from './header';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';
import {MAX_ROWS, tooManyRows} from './SheetError';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  /** It has more cells than the header, so they may be under the wrong headings. */
  overflows: boolean;
}

export interface Sheet {
  headerRow: number;
  headings: string[];
  /** For each wanted column, the places of the headings that name it. */
  places: number[][];
  rows: SheetRow[];
}

/** Reads a CSV or XLSX file into a header and its rows, past any title rows and empty rows. */
export async function readSheet(bytes: Buffer, wanted: readonly WantedColumn[]): Promise<Sheet> {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const grid = isZip ? await readWorkbook(bytes, wanted) : readCsv(bytes, wanted);
  const {index: headerIndex, places} = findHeader([{grid}], wanted);
  const headings = (grid[headerIndex] ?? []).map(tidy);

  // An unquoted `1,50` pushes the cells after it along, even empty ones. Some programs end every row with a separator.
  const narrowest = grid.slice(headerIndex + 1).reduce((least, cells) => Math.min(least, cells.length), Infinity);
  const rows: SheetRow[] = [];
  for (let index = headerIndex + 1; index < grid.length; index++) {
    const cells = (grid[index] ?? []).map(tidy);
    if (cells.every(cell => cell === '')) continue;
    if (cells.every((cell, column) => cell === headings[column])) continue;
    const overflows = cells.length > Math.max(headings.length, narrowest) || cells.slice(headings.length).some(Boolean);
    if (rows.push({number: index + 1, cells, overflows}) > MAX_ROWS) throw tooManyRows();
  }
  return {headerRow: headerIndex + 1, headings: headings.map(headingText), places, rows};
}
