import type {AnyContext} from '../../context';
import {inBatches} from '../../db';
import {CellChecker} from '../../sheets/CellChecker';
import type {Columns} from '../../sheets/header';
import type {DecimalMark} from '../../sheets/numberColumn';
import type {Sheet, SheetRow} from '../../sheets/readSheet';
import {lockCatalogue} from '../../modules/catalogue';

export type Outcome = 'added' | 'updated' | 'unchanged';

/** What a file would do. Making a plan changes nothing. */
interface Plan<Change> {
  /** One for each row. */
  changes: Change[];
  notes?: string[];
  prepare?(): Promise<void>;
  save(changes: Change[]): Promise<void>;
}

export interface Importer<Name extends string, Change extends {outcome: Outcome}> {
  columns: Columns<Name>;
  plan(ctx: AnyContext, rows: readonly SheetRow<Name>[], cells: CellChecker<Name>): Promise<Plan<Change>>;
}

export interface ImportOptions {
  dryRun?: boolean;
  decimal?: DecimalMark;
  onProgress?: (saved: number, total: number) => void;
}

export function outcomeOf<Row extends object>(before: Row | undefined, after: Row): Outcome {
  if (!before) return 'added';
  return (Object.keys(after) as (keyof Row)[]).every(key => before[key] === after[key]) ? 'unchanged' : 'updated';
}

/** Checks every row, and writes only if all of them are right. */
export async function runImport<Name extends string, Change extends {outcome: Outcome}>(
  ctx: AnyContext,
  importer: Importer<Name, Change>,
  sheet: Sheet<Name>,
  {dryRun, decimal, onProgress}: ImportOptions = {},
) {
  await lockCatalogue(ctx.db);
  const cells = new CellChecker(sheet.rows, decimal);
  const {changes, notes = [], prepare, save} = await importer.plan(ctx, sheet.rows, cells);
  cells.assertNoProblems();

  const counts = {added: 0, updated: 0, unchanged: 0};
  for (const {outcome} of changes) counts[outcome]++;
  if (!dryRun) {
    const unsaved = changes.filter(change => change.outcome !== 'unchanged');
    let saved = 0;
    await prepare?.();
    await inBatches(unsaved, async batch => {
      await save(batch);
      saved += batch.length;
      onProgress?.(saved, unsaved.length);
    });
  }
  const ignored = sheet.ignoredHeadings.map(heading => `Column ${JSON.stringify(heading)} is not one that is imported`);
  return {...counts, notes, warnings: [...ignored, ...cells.warnings]};
}
