import {DomainError, type ImportReport, type ListKind} from '@wdm/domain';
import {setTimeout as pause} from 'node:timers/promises';
import {runRead, runWrite, type Actor, type AnyContext, type Runtime} from '../../context';
import {
  acceptImport,
  beginImport,
  dropImport,
  idleImports,
  stageBatch,
  takeBatch,
  type ImportRow,
} from '../../modules/imports';
import {findingIn} from '../../sheets/words';
import type {FileToCheck} from './checkFile';
import {offThread} from './thread';

const PATIENCE_MS = 30_000;
const RETRY_MS = 200;

type FileToImport = FileToCheck & {kind: ListKind};
/** Runs in the transaction that accepts the file, which it can refuse by throwing. */
type OnAccepted = (ctx: AnyContext, report: ImportReport) => Promise<void>;

const check = (runtime: Runtime, input: FileToImport) =>
  runRead(runtime, {user: null}, ctx => offThread(ctx, {name: 'check', input}));

/** One short transaction, and then a gap in which other writers get their turn, in this process or another. */
async function inTurn<Result>(runtime: Runtime, {actor}: ImportRow, work: (ctx: AnyContext) => Promise<Result>) {
  const started = performance.now();
  const result = await runWrite(runtime, {user: JSON.parse(actor) as Actor | null}, work);
  await pause((performance.now() - started) / 4);
  return result;
}

/** Saves the batches of an import that was accepted, and discards those of any other. Gives the codes it left alone. */
async function finish(runtime: Runtime, begun: ImportRow): Promise<string[]> {
  const {save} = (await import('./lists')).lists[begun.kind];
  await inTurn(runtime, begun, ({db}) => dropImport(db, begun.id));
  const leftAlone: string[] = [];
  for (;;) {
    const codes = await inTurn(runtime, begun, async ctx => {
      const batch = await takeBatch(ctx, begun.id);
      return batch && ((batch.accepted && (await save(ctx, JSON.parse(batch.changes)))) || []);
    });
    if (!codes) return leftAlone;
    leftAlone.push(...codes);
  }
}

/** Takes over the imports whose process ended before they did. */
export async function finishIdleImports(runtime: Runtime): Promise<void> {
  for (const idle of await idleImports(runtime.store.db, runtime.clock())) await finish(runtime, idle);
}

/** Whether saving would undo what somebody changed after the preview. A file that is saved already changes nothing. */
const isUnforeseen = ({plan, added, updated}: ImportReport, previewed = plan): boolean =>
  plan !== previewed && added.count + updated.count > 0;

/**
 * One transaction for a whole file would hold up every driver. So its checked rows are first put aside in the store,
 * then accepted in one step, and then saved batch by batch. A file that is not accepted has changed nothing.
 */
async function checkAndSave(
  runtime: Runtime,
  user: Actor | null,
  file: FileToImport,
  onAccepted?: OnAccepted,
): Promise<ImportReport> {
  await finishIdleImports(runtime);
  const begun = await runWrite(runtime, {user}, ctx => beginImport(ctx, file.kind));
  async function stage(): Promise<ImportReport> {
    const {report, batches} = await check(runtime, file);
    if (report.problems.count > 0 || isUnforeseen(report, file.options.plan)) return report;
    for (const batch of batches) await inTurn(runtime, begun, ctx => stageBatch(ctx, begun.id, batch));
    const accepted = {...report, saved: true};
    await inTurn(runtime, begun, async ctx => {
      await onAccepted?.(ctx, accepted);
      await acceptImport(ctx, begun.id);
    });
    return accepted;
  }
  let leftAlone: string[] = [];
  const report = await stage().finally(async () => (leftAlone = await finish(runtime, begun)));
  report.warnings.count += leftAlone.length;
  report.warnings.first.unshift(
    ...leftAlone.map(sku => findingIn(file.locale, {code: 'used_meanwhile', params: {sku}})),
  );
  return report;
}

const metAnotherChange = (error: unknown): boolean =>
  error instanceof DomainError && ['import_under_way', 'import_outdated'].includes(error.code);

export async function importList(
  runtime: Runtime,
  user: Actor | null,
  upload: Omit<FileToImport, 'locale'>,
  onAccepted?: OnAccepted,
): Promise<ImportReport> {
  const file = {...upload, locale: user?.locale ?? 'en'};
  if (file.options.dryRun) return (await check(runtime, file)).report;
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await checkAndSave(runtime, user, file, onAccepted);
    } catch (error) {
      if (!metAnotherChange(error) || performance.now() > deadline) throw error;
      await pause(RETRY_MS);
    }
  }
}
