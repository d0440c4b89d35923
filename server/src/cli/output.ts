import Table from 'cli-table3';

export interface OutputOptions {
  json?: boolean;
}

/** Names come from users, and must not be able to steer the administrator's terminal. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, ' ');

export const printableLines = (text: string): string => text.split('\n').map(printable).join('\n');

const printJson = (value: unknown): void => console.log(printableLines(JSON.stringify(value, null, 2)));

/** Prints `lines` for a person, or `value` for a script. */
export function report({json}: OutputOptions, value: unknown, ...lines: string[]): void {
  if (json) printJson(value);
  else console.log(lines.map(printable).join('\n'));
}

export function printTable<Row>(
  {json}: OutputOptions,
  rows: Row[],
  columns: Record<string, (row: Row) => string | null>,
  whenEmpty: string,
): void {
  if (json) return printJson(rows);
  const table = new Table({head: Object.keys(columns), style: {head: [], border: [], compact: true}});
  for (const row of rows) table.push(Object.values(columns).map(cell => printable(cell(row) ?? '')));
  console.log(rows.length > 0 ? table.toString() : whenEmpty);
}

/** Writes times as `YYYY-MM-DD HH:mm:ss` in the business's zone. */
export function timeFormatter(timeZone: string): (time: string) => string {
  const format = new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'medium'});
  return time => format.format(new Date(time));
}
