import {DomainError, type ImportReport} from '@wdm/domain';
import {cellText} from './cell';
import {cellReader, headingKeys, type Column, type Columns, type ReadingOptions, type Values} from './columns';
import type {Findings} from './Findings';
import {wordKey} from './header';
import {readSheet, type Sheet} from './readSheet';
import {Row, SHOWN_LENGTH, type Table} from './Row';
import {SheetError, type Finding} from './SheetError';
import {headingIn} from './words';

const EXAMPLE_ROWS = 20;

export type Layout = Pick<ImportReport, 'headerRow' | 'headings' | 'columns'>;

interface Match {
  name: string;
  column: Column;
  heading: string;
  place: number;
}

function matchColumns(sheet: Sheet, columns: Columns, options: ReadingOptions, {problems}: Findings): Match[] {
  const refuse = (code: Finding['code'], params: Finding['params']) =>
    problems.add({code, params, row: sheet.headerRow});
  const matches: Match[] = [];
  for (const [index, [name, column]] of Object.entries(columns).entries()) {
    const places = sheet.places[index] ?? [];
    const [heading, other] = places.map(at => sheet.headings[at]);
    const [place = -1] = places;
    const chosen = options.columns?.[name];
    const label = headingIn(options.locale, column.heading);
    if (!heading) {
      if (column.required || chosen) refuse('column_missing', {column: chosen || label});
    } else if (other && column.holds !== 'remark') refuse('column_repeated', {heading, other, column: label});
    else if (matches.some(match => match.place === place)) refuse('heading_reused', {heading});
    else matches.push({name, column, heading, place});
  }
  return matches;
}

function layoutOf(
  {headerRow, headings, rows}: Sheet,
  columns: Columns,
  matches: Match[],
  {locale}: ReadingOptions,
): Layout {
  const exampleAt = (place: number) => rows.slice(0, EXAMPLE_ROWS).find(row => row.cells[place])?.cells[place];
  return {
    headerRow,
    headings: headings.flatMap((heading, place) =>
      heading ? {heading, example: cellText(exampleAt(place)).slice(0, SHOWN_LENGTH)} : [],
    ),
    columns: Object.entries(columns)
      .filter(([, column]) => column.holds !== 'remark')
      .map(([name, {heading, required = false}]) => ({
        name,
        label: headingIn(locale, heading),
        required,
        heading: matches.find(match => match.name === name)?.heading ?? null,
      })),
  };
}

function* soundRows<Of extends Columns>({rows}: Sheet, matches: Match[], options: ReadingOptions, findings: Findings) {
  const table: Table = {matched: new Map(matches.map(match => [match.name, match])), firstRows: new Map(), findings};
  const readers = matches
    .filter(({column}) => column.holds !== 'remark')
    .map(({name, column, place}) => {
      const read = cellReader(column, () => rows.flatMap(row => row.cells[place] || []), options);
      return {name, place, read, required: column.required};
    });
  for (const source of rows) {
    if (source.overflows) {
      findings.problems.add({code: 'row_overflows', row: source.number});
      continue;
    }
    const row = new Row<Of>(table, source);
    const values: Values = row.values;
    for (const {name, place, read, required} of readers) {
      const cell = source.cells[place];
      const reading = cell && read(cell);
      if (typeof reading === 'object') row.refuse(name, reading.code, reading.params);
      else if (reading) values[name] = reading;
      else if (required) row.refuse(name, 'required');
    }
    if (!row.refused) yield row;
  }
}

/** A column that is matched by hand may be called by any of its headings. */
function byOwnNames(columns: Columns, {columns: matches = {}, currency}: ReadingOptions): Record<string, string> {
  const ownName = (key: string) =>
    Object.keys(columns).find(name => wordKey(name) === key) ??
    Object.entries(columns).find(([, column]) => headingKeys(column, currency).flat().includes(key))?.[0];
  return Object.fromEntries(
    Object.entries(matches).map(([called, heading]) => {
      const name = ownName(wordKey(called));
      if (!name) throw new DomainError('invalid_input', {detail: `this list has no column called ${called}`});
      return [name, heading];
    }),
  );
}

/** Matches a file's headings to `columns`, and gives the rows whose cells are all sound. The rest goes to `findings`. */
export async function readTable<Of extends Columns>(
  bytes: Buffer,
  columns: Of,
  given: ReadingOptions,
  findings: Findings,
): Promise<{layout: Layout; rows: Iterable<Row<Of>>; rowCount: number}> {
  const options = {...given, columns: byOwnNames(columns, given)};
  const wanted = Object.entries(columns).map(([name, column]) => ({
    required: column.required ?? false,
    // A remark leaves the least sure headings, such as Customer, to the columns that are imported.
    headings: headingKeys(column, options.currency).slice(0, column.holds === 'remark' ? -1 : undefined),
    chosen: options.columns?.[name],
  }));
  const sheet = await readSheet(bytes, wanted).catch((error: unknown) => {
    if (!(error instanceof SheetError)) throw error;
    findings.problems.add(error.finding);
  });
  if (!sheet) return {layout: {headerRow: null, headings: [], columns: []}, rows: [], rowCount: 0};

  const matches = matchColumns(sheet, columns, options, findings);
  if (sheet.rows.length === 0) findings.problems.add({code: 'no_rows'});
  for (const [place, heading] of sheet.headings.entries()) {
    const isIgnored = heading && !matches.some(match => match.place === place);
    if (isIgnored) findings.warnings.add({code: 'column_ignored', params: {heading}});
  }
  const rows = findings.problems.count > 0 ? [] : soundRows<Of>(sheet, matches, options, findings);
  return {layout: layoutOf(sheet, columns, matches, options), rows, rowCount: sheet.rows.length};
}
