import {MAX_IMPORT_BYTES, type ImportFinding, type ImportOptions, type ImportReport} from '@wdm/domain';
import {readFile, stat} from 'node:fs/promises';
import {Refusal} from '../refusal';
import {wordKey} from '../sheets/header';
import {parseMatches} from '../sheets/matches';
import {printable} from './output';

export interface SheetOptions extends Omit<ImportOptions, 'columns'> {
  column?: string[];
}

const MATCH_BY_HAND = 'Match it with --column "NAME=HEADING"';
const ADVICE: Record<string, string> = {
  two_numbers: 'Add --decimal point or --decimal comma',
  two_dates: 'Add --dates day-first or --dates month-first',
  column_missing: MATCH_BY_HAND,
  column_repeated: MATCH_BY_HAND,
};

const nothingImported = (...lines: string[]) => new Refusal(['Nothing was imported.', ...lines].join('\n'));

export async function openSheet(file: string, {dryRun, decimal, dates, column}: SheetOptions) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw nothingImported(`There is no file at ${file}`);
  if (found.size > MAX_IMPORT_BYTES) throw nothingImported('The file is larger than the limit of 20 MB');
  return {bytes: await readFile(file), options: {dryRun, decimal, dates, columns: parseMatches(column)}};
}

export function describeFinding({code, row, heading, value, message}: ImportFinding): string {
  const cell = `${heading ? `, column ${heading}` : ''}${value ? ` (${JSON.stringify(value)})` : ''}`;
  return printable(`${row ? `Row ${row}${cell}: ` : ''}${[message, ADVICE[code]].filter(Boolean).join('. ')}`);
}

const linesOf = ({count, first}: ImportReport['problems']): string[] => [
  ...first.map(describeFinding),
  ...(count > first.length ? [`…and ${count - first.length} more`] : []),
];

/** Fails the command if the file has a problem. */
export function printImport(what: string, report: ImportReport): void {
  if (report.problems.count > 0) throw nothingImported(...linesOf(report.problems));
  for (const {name, label, heading} of report.columns) {
    const isObvious = !heading || [name, label].some(known => wordKey(known) === wordKey(heading));
    if (!isObvious) console.error(printable(`Column "${heading}" is read as ${label}`));
  }
  for (const warning of linesOf(report.warnings)) console.error(`warning: ${warning}`);
  for (const note of linesOf(report.notes)) console.log(note);
  const counts = `${report.added.count} added, ${report.updated.count} updated, ${report.unchanged} unchanged`;
  console.log(report.saved ? `Imported ${what}: ${counts}.` : `Dry run, nothing was saved. It would be: ${counts}.`);
}
