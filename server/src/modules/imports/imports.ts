import {DomainError, type ListKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {insertRows, lockName, newId, type Db} from '../../db';
import type {ImportRow} from './tables';

const lock = (db: Db) => lockName(db, 'catalogue');

const dropChecking = (db: Db) => db.updateTable('imports').set({state: 'dropped'}).where('state', '=', 'checking');

const beingSaved = (db: Db) => db.selectFrom('imports').select('id').where('state', '=', 'saving');

export const isBeingSaved = async (db: Db, id: string): Promise<boolean> =>
  (await beingSaved(db).where('id', '=', id).execute()).length > 0;

async function assertNoneSaving(db: Db): Promise<void> {
  await lock(db);
  if (await beingSaved(db).where('kind', '!=', 'stocktake').executeTakeFirst())
    throw new DomainError('import_under_way');
}

/**
 * Comes before any change to products, codes, categories or companies. They change seldom, so one lock keeps their codes
 * unique. It also keeps an import's checks true: one that is being checked is dropped, and one being saved goes first.
 */
export async function lockCatalogue(db: Db): Promise<void> {
  await assertNoneSaving(db);
  await dropChecking(db).execute();
}

async function insertImport({db, user, now}: AnyContext, begun: Pick<ImportRow, 'id' | 'kind' | 'state'>) {
  const row: ImportRow = {...begun, actor: JSON.stringify(user), touchedAt: now.toISOString()};
  await db.insertInto('imports').values(row).execute();
  return row;
}

/** Comes before the file is checked against the store. */
export async function beginImport(ctx: AnyContext, kind: ListKind): Promise<ImportRow> {
  await assertNoneSaving(ctx.db);
  return insertImport(ctx, {id: newId(), kind, state: 'checking'});
}

/** Its batches only name products, so they are stored in one step, and no change to the catalogue outdates them. */
export async function acceptStocktake(ctx: AnyContext, id: string, batches: readonly string[]): Promise<ImportRow> {
  const accepted = await insertImport(ctx, {id, kind: 'stocktake', state: 'saving'});
  const rows = batches.map(changes => ({id: newId(), importId: id, changes}));
  await insertRows(ctx.db, 'import_batches', rows);
  return accepted;
}

async function touch({db, now}: AnyContext, id: string): Promise<ImportRow['state'] | undefined> {
  await lock(db);
  const touching = db.updateTable('imports').set({touchedAt: now.toISOString()}).where('id', '=', id);
  return (await touching.returning('state').executeTakeFirst())?.state;
}

async function assertChecksHold(ctx: AnyContext, id: string): Promise<void> {
  if ((await touch(ctx, id)) !== 'checking') throw new DomainError('import_outdated');
}

export async function stageBatch(ctx: AnyContext, importId: string, changes: string): Promise<void> {
  await assertChecksHold(ctx, importId);
  await ctx.db.insertInto('import_batches').values({id: newId(), importId, changes}).execute();
}

/** The moment at which a file counts as imported. */
export async function acceptImport(ctx: AnyContext, id: string): Promise<void> {
  await assertChecksHold(ctx, id);
  await lockCatalogue(ctx.db);
  await ctx.db.updateTable('imports').set({state: 'saving'}).where('id', '=', id).execute();
}

/** Does nothing to one that was accepted. */
export async function dropImport(db: Db, id: string): Promise<void> {
  await lock(db);
  await dropChecking(db).where('id', '=', id).execute();
}

/** Removes the next batch, to be saved in the same transaction if it was accepted. After the last, the import ends. */
export async function takeBatch(ctx: AnyContext, importId: string) {
  const {db} = ctx;
  const state = await touch(ctx, importId);
  const next = db.selectFrom('import_batches').select('id').where('importId', '=', importId).orderBy('id').limit(1);
  const batch = await db.deleteFrom('import_batches').where('id', '=', next).returning('changes').executeTakeFirst();
  if (!batch) await db.deleteFrom('imports').where('id', '=', importId).execute();
  return batch && {changes: batch.changes, accepted: state === 'saving'};
}

// Saving never pauses for long, whereas checking a large file on a slow machine may.
const IDLE_MS = {saving: 10_000, dropped: 10_000, checking: 3_600_000};

/** Those whose process seems to have ended. */
export async function idleImports(db: Db, now: Date): Promise<ImportRow[]> {
  const unfinished = await db.selectFrom('imports').selectAll().execute();
  return unfinished.filter(row => Math.abs(now.getTime() - Date.parse(row.touchedAt)) > IDLE_MS[row.state]);
}
