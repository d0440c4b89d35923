import {fieldErrors, type FieldErrorCode} from '@wdm/domain';
import type {z} from 'zod';
import {readCodeCell} from './codeCell';
import {cellText, type Cell} from './header';
import {numberReader, type DecimalMark, type Reading} from './numberColumn';
import type {SheetRow} from './readSheet';
import {SheetError} from './SheetError';

type CellReader = (cell: Cell) => Reading;

const FORMULA_ERROR = /^(#N\/A|#NAME\?|#(DIV\/0|[A-Z]+)!|#{3,})$/;

/** Reads cells into checked values, and gathers every problem with its row and column. */
export class CellChecker<Name extends string> {
  readonly warnings: string[] = [];
  readonly #problems: string[] = [];
  readonly #firstRows = new Map<string, number>();
  readonly #rows;
  readonly #decimalMark;

  constructor(rows: readonly SheetRow<Name>[], decimalMark?: DecimalMark) {
    this.#rows = rows;
    this.#decimalMark = decimalMark;
  }

  text(name: Name, schema: z.ZodType<string | null | undefined>) {
    return this.#column(name, schema, cell => ({value: cellText(cell).replace(/[\s\p{Cc}]+/gu, ' ')}));
  }

  code(name: Name, schema: z.ZodType<string | null | undefined>) {
    return this.#column(name, schema, readCodeCell);
  }

  number(name: Name, schema: z.ZodType<string | null | undefined>, symbols: readonly string[] = []) {
    const cells = this.#rows.flatMap(row => row.cells[name] ?? []);
    return this.#column(name, schema, numberReader(cells, this.#decimalMark, symbols));
  }

  refuse(row: SheetRow<Name>, name: Name, problem: string): undefined {
    this.#problems.push(describe(row, name, problem));
  }

  warn(row: SheetRow<Name>, name: Name, warning: string): void {
    this.warnings.push(describe(row, name, warning));
  }

  /** Refuses the row if an earlier one gave the same key for this column. */
  isFirst(row: SheetRow<Name>, name: Name, key: string): boolean {
    const earlier = this.#firstRows.get(`${name} ${key}`);
    if (earlier) this.refuse(row, name, `Already in row ${earlier}`);
    else this.#firstRows.set(`${name} ${key}`, row.number);
    return !earlier;
  }

  assertNoProblems(): void {
    if (this.#problems.length > 0) throw new SheetError(this.#problems);
  }

  /** Gives a row's value, or undefined where the cell is empty or was refused. */
  #column(name: Name, schema: z.ZodType<string | null | undefined>, read: CellReader) {
    return (row: SheetRow<Name>): string | undefined => {
      const cell = row.cells[name];
      if (FORMULA_ERROR.test(cellText(cell))) return this.refuse(row, name, 'The spreadsheet shows an error here');
      const reading = cell === undefined ? {value: undefined} : read(cell);
      if ('problem' in reading) return this.refuse(row, name, reading.problem);
      const {data, error} = schema.safeParse(reading.value);
      if (!error) return data ?? undefined;
      return this.refuse(row, name, fieldErrors[error.issues[0]?.message as FieldErrorCode] ?? fieldErrors.invalid);
    };
  }
}

function describe<Name extends string>(row: SheetRow<Name>, name: Name, text: string): string {
  const cell = row.cells[name];
  const shown = cell === undefined ? '' : ` (${JSON.stringify(cellText(cell).slice(0, 60))})`;
  return `Row ${row.number}, column ${name}${shown}: ${text}`;
}
