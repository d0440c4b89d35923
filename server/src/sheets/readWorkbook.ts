import {LRUCache} from 'lru-cache';
import readSheets from 'read-excel-file/universal';
import type {Cell, Grid} from './cell';
import {findHeader, type WantedColumn} from './header';
import {prepareWorkbook} from './prepareWorkbook';
import {SheetError} from './SheetError';

/** A workbook stores 0.1 + 0.2 as 0.30000000000000004 and shows 15 digits of it. Those are what its author saw. */
const shownNumber = (stored: string): Cell => ({number: String(Number(Number(stored).toPrecision(15)))});

/** The reader's texts are views, which would keep all of the XML in memory. */
const copyOf = (text: string): string => Buffer.from(text).toString();

function toRectangle(grid: Grid): Grid {
  const width = grid.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  return grid.map(cells => (cells.length < width ? cells.concat(Array(width - cells.length).fill('')) : cells));
}

async function readGrids(bytes: Buffer) {
  const grids = new Map<string, Grid>();
  // Most cells repeat one above them, and then share its value.
  const numbers = new LRUCache<string, Cell>({max: 1000, memoMethod: shownNumber});
  const texts = new LRUCache<string, Cell>({max: 1000, memoMethod: copyOf});
  const toCell = (read: unknown) => (typeof read === 'object' ? ((read ?? '') as Cell) : texts.memo(String(read)));
  for (const {workbook, rowsAbove} of prepareWorkbook(bytes)) {
    for (const {sheet, data} of await readSheets(workbook, {parseNumber: stored => numbers.memo(stored)})) {
      const grid = grids.get(sheet) ?? [];
      const first = rowsAbove ?? grid.length;
      for (const [index, cells] of data.entries()) grid[first + index] = cells.map(toCell);
      grids.set(sheet, grid);
    }
  }
  return [...grids].map(([name, grid]) => ({name, grid: toRectangle(grid)}));
}

/** The one sheet that has the expected header. */
export async function readWorkbook(bytes: Buffer, columns: readonly WantedColumn[]): Promise<Grid> {
  const grids = await readGrids(bytes).catch((error: unknown) => {
    throw error instanceof SheetError ? error : new SheetError({code: 'damaged'});
  });
  const {source, rival} = findHeader(grids, columns);
  if (rival) throw new SheetError({code: 'two_sheets', params: {sheet: source.name, other: rival.name}});
  return source.grid;
}
