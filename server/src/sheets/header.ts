import {searchText} from '@wdm/domain';
import {SheetError} from './SheetError';

export const TITLE_ROWS = 30;

/** A workbook knows which of its cells are numbers and dates. In CSV all are text. */
export type Cell = string | {number: string} | Date;
export type Grid = Cell[][];

export interface Columns<Name extends string = string> {
  required: readonly Name[];
  optional: readonly Name[];
}

/** A spreadsheet shows hashes for a number too large for its date format. */
const dateText = (date: Date): string => (Number.isNaN(date.getTime()) ? '####' : date.toISOString().slice(0, 10));

export const cellText = (cell: Cell | undefined = ''): string =>
  typeof cell === 'string' ? cell : cell instanceof Date ? dateText(cell) : cell.number;

const headingKey = (cell: Cell): string => searchText(cellText(cell)).replace(/[\s_\-.*:]/g, '');

export const isHeading = (cell: Cell, name: string): boolean => headingKey(cell) === headingKey(name);

/** Of several readings of a file, and of the first rows of each, the row that names most of the required columns. */
export function findHeader<Reading extends {grid: Grid}>(readings: readonly Reading[], {required}: Columns) {
  const candidates = readings.flatMap(reading =>
    reading.grid.slice(0, TITLE_ROWS).map((cells, index) => ({
      reading,
      index,
      missing: required.filter(name => !cells.some(cell => isHeading(cell, name))),
    })),
  );
  candidates.sort((a, b) => a.missing.length - b.missing.length);
  const [best] = candidates;
  if (!best || best.missing.length === required.length) {
    throw new SheetError(`No header row found. One of the first ${TITLE_ROWS} rows must name: ${required.join(', ')}`);
  }
  if (best.missing.length > 0) {
    throw new SheetError(`Row ${best.index + 1}: the header has no column named ${best.missing.join(', ')}`);
  }
  const complete = candidates.filter(candidate => candidate.missing.length === 0);
  return {...best, rivals: complete.map(({reading}) => reading).filter(reading => reading !== best.reading)};
}
