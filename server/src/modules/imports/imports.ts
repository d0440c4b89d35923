import {DomainError, type ListKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {lockName, newId, type Db} from '../../db';
import type {ImportRow} from './tables';

const lock = (db: Db) => lockName(db, 'catalogue');

const dropChecking = (db: Db) => db.updateTable('imports').set({state: 'dropped'}).where('state', '=', 'checking');

async function assertNoneSaving(db: Db): Promise<void> {
  await lock(db);
  const saving = await db.selectFrom('imports').select('id').where('state', '=', 'saving').executeTakeFirst();
  if (saving) throw new DomainError('import_under_way');
}

/**
 * Comes before any change to products, codes, categories or companies. They change seldom, so one lock keeps their codes
 * unique. It also keeps an import's checks true: one that is being checked is dropped, and one being saved goes first.
 */
export async function lockCatalogue(db: Db): Promise<void> {
  await assertNoneSaving(db);
  await dropChecking(db).execute();
}

/** Comes before the file is checked against the store. */
export async function beginImport({db, user, now}: AnyContext, kind: ListKind): Promise<ImportRow> {
  await assertNoneSaving(db);
  const row: ImportRow = {
    id: newId(),
    kind,
    state: 'checking',
    actor: JSON.stringify(user),
    touchedAt: now.toISOString(),
  };
  await db.insertInto('imports').values(row).execute();
  return row;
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
