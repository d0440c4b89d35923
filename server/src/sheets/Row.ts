import {cellText, type Cell} from './cell';
import type {Columns, Values} from './columns';
import type {Findings} from './Findings';
import type {SheetRow} from './readSheet';
import type {Finding} from './SheetError';

export const SHOWN_LENGTH = 60;

/** What the rows of one file share. */
export interface Table {
  matched: Map<unknown, {heading: string; place: number}>;
  firstRows: Map<string, number>;
  findings: Findings;
}

/** A row's checked values, and the means to say what is wrong with them. */
export class Row<Of extends Columns> {
  readonly values = {} as Values<Of>;
  refused = false;

  constructor(
    private readonly table: Table,
    private readonly source: SheetRow,
  ) {}

  get number(): number {
    return this.source.number;
  }

  cell(name: keyof Of): Cell {
    return this.source.cells[this.table.matched.get(name)?.place ?? -1] ?? '';
  }

  refuse(name: keyof Of, code: Finding['code'], params?: Finding['params']): undefined {
    this.refused = true;
    this.table.findings.problems.add({code, params, ...this.#placeOf(name)});
  }

  warn(name: keyof Of, code: Finding['code'], params?: Finding['params']): undefined {
    this.table.findings.warnings.add({code, params, ...this.#placeOf(name)});
  }

  note(code: Finding['code'], params: Finding['params']): void {
    this.table.findings.notes.add({code, params});
  }

  /** Refuses the row if an earlier one gave the same key for this column. */
  isFirst(name: keyof Of & string, key: string): boolean {
    const earlier = this.table.firstRows.get(`${name} ${key}`);
    if (earlier) this.refuse(name, 'repeated', {earlier});
    else this.table.firstRows.set(`${name} ${key}`, this.number);
    return !earlier;
  }

  #placeOf(name: keyof Of) {
    const value = cellText(this.cell(name)).slice(0, SHOWN_LENGTH) || undefined;
    return {row: this.number, heading: this.table.matched.get(name)?.heading ?? String(name), value};
  }
}
