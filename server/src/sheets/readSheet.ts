import {readFile, stat} from 'node:fs/promises';
import {cellText, findHeader, isHeading, type Cell, type Columns, type Grid} from './header';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';
import {MAX_ROWS, SheetError, tooManyRows} from './SheetError';

const MAX_MB = 20;

export interface SheetRow<Name extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Empty cells are left out. */
  cells: Partial<Record<Name, Cell>>;
}

export interface Sheet<Name extends string> {
  rows: SheetRow<Name>[];
  ignoredHeadings: string[];
}

const tidy = (cell: Cell): Cell =>
  typeof cell === 'string'
    ? cell
        .replace(/[\u200b\u2060\ufeff]/g, '')
        .normalize('NFC')
        .trim()
    : cell;

async function readGrid(file: string, columns: Columns): Promise<Grid> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new SheetError(`There is no file at ${file}`);
  if (found.size > MAX_MB * 2 ** 20) throw new SheetError(`The file is larger than the limit of ${MAX_MB} MB`);
  const bytes = await readFile(file);
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  return isZip ? readWorkbook(bytes, columns) : readCsv(bytes, columns);
}

/** Reads a CSV or XLSX file into rows of named cells, past any title rows and empty rows. */
export async function readSheet<Name extends string>(file: string, columns: Columns<Name>): Promise<Sheet<Name>> {
  const grid = await readGrid(file, columns);
  const headerIndex = findHeader([{grid}], columns).index;
  const headings = (grid[headerIndex] ?? []).map(tidy);
  const known = [...columns.required, ...columns.optional];
  const names = headings.map(heading => known.find(name => isHeading(heading, name)));
  const repeated = names.find((name, index) => name && names.indexOf(name) !== index);
  if (repeated) throw new SheetError(`Row ${headerIndex + 1}: two columns are named ${repeated}`);

  // An unquoted `1,50` pushes the cells after it along, even empty ones. Some programs end every row with a separator.
  const narrowest = grid.slice(headerIndex + 1).reduce((least, cells) => Math.min(least, cells.length), Infinity);
  const rows: SheetRow<Name>[] = [];
  const problems: string[] = [];
  for (let index = headerIndex + 1; index < grid.length; index++) {
    const cells = (grid[index] ?? []).map(tidy);
    if (cells.every(cell => cell === '')) continue;
    if (cells.every((cell, column) => cell === headings[column])) continue;
    if (cells.length > Math.max(headings.length, narrowest) || cells.slice(headings.length).some(Boolean)) {
      problems.push(`Row ${index + 1}: more cells than the header. Put quotation marks around text with a separator`);
    }
    const row: SheetRow<Name> = {number: index + 1, cells: {}};
    names.forEach((name, column) => {
      if (name && cells[column]) row.cells[name] = cells[column];
    });
    if (rows.push(row) > MAX_ROWS) throw tooManyRows();
  }
  if (problems.length > 0) throw new SheetError(problems);
  if (rows.length === 0) throw new SheetError('There are no rows under the header');
  return {rows, ignoredHeadings: headings.filter((heading, column) => heading && !names[column]).map(cellText)};
}
