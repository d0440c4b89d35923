import {formatDecimal, PRICE_DECIMALS} from '@wdm/domain';
import type {AnyContext} from '../../context';
import type {Columns, Values} from '../../sheets/columns';
import type {Row} from '../../sheets/Row';

export interface PlannedRow<Of extends Columns, Change> {
  title: string;
  /** The stored record, if there is one. */
  before: Partial<Values<Of>> | undefined;
  /** What the row sets. Where none of it differs from `before`, the change is left out. */
  after: Partial<Values<Of>>;
  /** Plain JSON, since it waits in the store for its turn. */
  change: Change;
  /** How many other rows saving it rewrites. They count toward the size of its batch. */
  rewrites?: number;
}

export interface Planner<Of extends Columns, Change> {
  /** Gives nothing for a row that it refuses. */
  plan(row: Row<Of>): Promise<PlannedRow<Of, Change> | undefined> | PlannedRow<Of, Change> | undefined;
  /** Changes that follow from the whole file. */
  conclude?(): Change[];
}

/** One kind of record, as a spreadsheet holds it. */
export interface List<Of extends Columns = Columns, Change = unknown> {
  columns: Of;
  /** As many changes as are saved in a few hundredths of a second. Only a very long file gets larger batches. */
  batchSize: number;
  /** The records in use, for an export. */
  rows(ctx: AnyContext): Promise<Values<Of>[]>;
  /** Changes nothing. */
  planner(ctx: AnyContext): Promise<Planner<Of, Change>>;
  /** Refuses nothing, since earlier batches are already saved. It may give the codes of records that it left alone. */
  save(ctx: AnyContext, changes: Change[]): Promise<string[] | void>;
}

/** As a cell is read: without trailing zeros. */
export const plainMoney = (value: bigint, decimals = PRICE_DECIMALS): string => formatDecimal(value, decimals);
