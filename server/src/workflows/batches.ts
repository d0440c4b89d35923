import {setTimeout as pause} from 'node:timers/promises';
import {type Actor, type AnyContext, type Runtime, runWrite} from '../context';
import {dropImport, idleImports, type ImportRow, takeBatch} from '../modules/imports';
import {bookStocktakePart} from './stocktake';

/** Refuses nothing, since earlier batches are already saved. It may give the codes of records that it left alone. */
type Save = (ctx: AnyContext, changes: never) => Promise<string[] | void>;

/** One short transaction, and then a gap in which other writers get their turn, in this process or another. */
export async function inTurn<Result>(runtime: Runtime, {actor}: ImportRow, work: (ctx: AnyContext) => Promise<Result>) {
  const started = performance.now();
  const result = await runWrite(runtime, {user: JSON.parse(actor) as Actor | null}, work);
  await pause((performance.now() - started) / 4);
  return result;
}

/** Saves the batches of an import that was accepted, and discards those of any other. Gives the codes it left alone. */
export async function finishImport(runtime: Runtime, begun: ImportRow): Promise<string[]> {
  const save: Save =
    begun.kind === 'stocktake' ? bookStocktakePart : (await import('./import/lists')).lists[begun.kind].save;
  await inTurn(runtime, begun, ({db}) => dropImport(db, begun.id));
  const leftAlone: string[] = [];
  for (;;) {
    const codes = await inTurn(runtime, begun, async ctx => {
      const batch = await takeBatch(ctx, begun.id);
      return batch && ((batch.accepted && (await save(ctx, JSON.parse(batch.changes) as never))) || []);
    });
    if (!codes) return leftAlone;
    leftAlone.push(...codes);
  }
}

/** Takes over the imports whose process ended before they did. */
export async function finishIdleImports(runtime: Runtime): Promise<void> {
  for (const idle of await idleImports(runtime.store.db, runtime.clock())) await finishImport(runtime, idle);
}
