import {
  currencyDecimals,
  languages,
  localNumber,
  type ImportedRow,
  type ImportOptions,
  type ImportReport,
  type Locale,
} from '@wdm/domain';
import {createHash} from 'node:crypto';
import {deflateRawSync} from 'node:zlib';
import type {AnyContext} from '../../context';
import {cellIn, type Column, type Columns} from '../../sheets/columns';
import {Findings, FirstFew} from '../../sheets/Findings';
import {readTable} from '../../sheets/readTable';
import {findingIn, headingIn} from '../../sheets/words';
import type {List, PlannedRow} from './list';

export interface FileToCheck {
  bytes: Uint8Array;
  options: ImportOptions;
  locale: Locale;
}

// Each batch costs a flush to disk, and with this many none holds the store for over a fiftieth of the time.
const MOST_BATCHES = 50;

type AnyRow = PlannedRow<Columns, unknown>;

const packed = (changes: unknown[]) => deflateRawSync(JSON.stringify(changes), {level: 1});

const differs = ({before, after}: AnyRow, name: string) => after[name] !== undefined && after[name] !== before?.[name];

function describe(columns: Columns, locale: Locale, currency: string, row: AnyRow & {number: number}): ImportedRow {
  const {intlLocale, paperDay} = languages[locale];
  function shown(column: Column, value?: string): string {
    if (value && column.holds === 'money') return localNumber(value, locale, currencyDecimals(currency));
    if (value && column.holds === 'day')
      return new Date(value).toLocaleDateString(intlLocale, {...paperDay, timeZone: 'UTC'});
    return cellIn(locale, column, value);
  }
  const cells = Object.entries(columns)
    .filter(([name]) => differs(row, name) && (row.before || row.after[name] !== row.title))
    .map(([name, column]) => ({
      label: headingIn(locale, column.heading),
      from: shown(column, row.before?.[name]),
      to: shown(column, row.after[name]),
    }));
  return {row: row.number, title: row.title, cells};
}

/** Says what a file would do, and changes nothing. `batches` hold its changes as deflated JSON, unless it has a problem. */
export async function checkFile(
  ctx: AnyContext,
  {columns, batchSize, planner}: Pick<List, 'columns' | 'batchSize' | 'planner'>,
  {bytes, options, locale}: FileToCheck,
): Promise<{report: ImportReport; batches: Uint8Array[]}> {
  const {currency} = ctx.settings;
  const findings = new Findings();
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const {layout, rows, rowCount} = await readTable(file, columns, {...options, locale, currency}, findings);
  const {plan, conclude} = await planner(ctx);

  const [added, updated] = [new FirstFew<AnyRow & {number: number}>(), new FirstFew<AnyRow & {number: number}>()];
  let unchanged = 0;
  const digest = createHash('sha256');
  const rowsPerBatch = Math.max(batchSize, Math.ceil(rowCount / MOST_BATCHES));
  const batches: Uint8Array[] = [];
  const waiting: unknown[] = [];
  let rewrites = 0;
  for (const row of rows) {
    const planned = await plan(row);
    if (!planned || row.refused) continue;
    const changed = Object.keys(planned.after).filter(name => differs(planned, name));
    if (changed.length === 0) {
      unchanged++;
      continue;
    }
    digest.update(JSON.stringify([row.number, planned.before && changed.map(name => [name, planned.before?.[name]])]));
    (planned.before ? updated : added).add({number: row.number, ...planned});
    rewrites += planned.rewrites ?? 0;
    if (options.dryRun || waiting.push(planned.change) + rewrites < rowsPerBatch) continue;
    batches.push(packed(waiting.splice(0)));
    rewrites = 0;
  }
  if (waiting.length > 0) batches.push(packed(waiting));
  for (const change of conclude?.() ?? []) batches.push(packed([change]));

  const worded = (list: keyof Findings) => findings[list].map(finding => findingIn(locale, finding));
  const report = {
    saved: false,
    plan: digest.digest('hex'),
    ...layout,
    added: added.map(row => describe(columns, locale, currency, row)),
    updated: updated.map(row => describe(columns, locale, currency, row)),
    unchanged,
    problems: worded('problems'),
    warnings: worded('warnings'),
    notes: worded('notes'),
  };
  return {report, batches: findings.problems.count > 0 ? [] : batches};
}
