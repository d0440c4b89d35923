import {DomainError, type ImportReport, type ListKind} from '@wdm/domain';
import {setTimeout as pause} from 'node:timers/promises';
import {inflateRawSync} from 'node:zlib';
import {runRead, runWrite, type Actor, type KeepAnswer, type Runtime} from '../../context';
import {acceptImport, beginImport, stageBatch} from '../../modules/imports';
import {findingIn} from '../../sheets/words';
import {finishIdleImports, finishImport, inTurn} from '../batches';
import type {FileToCheck} from './checkFile';
import {offThread} from './thread';

const PATIENCE_MS = 30_000;
const RETRY_MS = 200;

type FileToImport = FileToCheck & {kind: ListKind};

const check = (runtime: Runtime, input: FileToImport) =>
  runRead(runtime, {user: null}, ctx => offThread(ctx, {name: 'check', input}));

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
  keepAnswer?: KeepAnswer<ImportReport>,
): Promise<ImportReport> {
  await finishIdleImports(runtime);
  const begun = await runWrite(runtime, {user}, ctx => beginImport(ctx, file.kind));
  async function stage(): Promise<ImportReport> {
    const {report, batches} = await check(runtime, file);
    if (report.problems.count > 0 || isUnforeseen(report, file.options.plan)) return report;
    for (const batch of batches)
      await inTurn(runtime, begun, ctx => stageBatch(ctx, begun.id, String(inflateRawSync(batch))));
    const accepted = {...report, saved: true};
    await inTurn(runtime, begun, async ctx => {
      await keepAnswer?.(ctx, accepted);
      await acceptImport(ctx, begun.id);
    });
    return accepted;
  }
  let leftAlone: string[] = [];
  const report = await stage().finally(async () => (leftAlone = await finishImport(runtime, begun)));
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
  keepAnswer?: KeepAnswer<ImportReport>,
): Promise<ImportReport> {
  const file = {...upload, locale: user?.locale ?? 'en'};
  if (file.options.dryRun) return (await check(runtime, file)).report;
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await checkAndSave(runtime, user, file, keepAnswer);
    } catch (error) {
      if (!metAnotherChange(error) || performance.now() > deadline) throw error;
      await pause(RETRY_MS);
    }
  }
}
