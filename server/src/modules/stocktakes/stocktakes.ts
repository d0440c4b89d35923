import {DomainError} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, insertRows, lockRows, newId} from '../../db';
import type {StocktakeLineRow, StocktakeRow} from './tables';

export type StocktakeScope = Pick<StocktakeRow, 'categoryId' | 'shelf'>;
export type Finding = Omit<StocktakeLineRow, 'stocktakeId' | 'position'>;

const byId = (db: Db, id: string) => db.selectFrom('stocktakes').selectAll().where('id', '=', id);
const notFound = () => new DomainError('not_found');

export const readStocktake = (db: Db, id: string) => byId(db, id).executeTakeFirstOrThrow(notFound);

/** Its row is the lock for its counts, and is taken before any stock. */
export async function lockOpenStocktake(db: Db, id: string): Promise<StocktakeRow> {
  const stocktake = await byId(db, id).$call(lockRows(db)).executeTakeFirstOrThrow(notFound);
  if (stocktake.postedAt) throw new DomainError('stocktake_posted');
  return stocktake;
}

export async function insertStocktake({db, now, user}: Context, scope: StocktakeScope): Promise<string> {
  const id = newId();
  await db
    .insertInto('stocktakes')
    .values({id, ...scope, revision: 0n, countedCount: 0n, startedAt: now.toISOString(), startedBy: user.id})
    .execute();
  return id;
}

export function storeFindings(db: Db, stocktakeId: string, first: number, findings: readonly Finding[]): Promise<void> {
  const lines = findings.map((finding, index) => ({stocktakeId, position: BigInt(first + index), ...finding}));
  return insertRows(db, 'stocktake_lines', lines);
}

export async function markPosted({db, now, user}: Context, id: string): Promise<void> {
  await db
    .updateTable('stocktakes')
    .set({postedAt: now.toISOString(), postedBy: user.id})
    .where('id', '=', id)
    .execute();
}

export const postedFindings = (db: Db, id: string): Promise<Finding[]> =>
  db.selectFrom('stocktake_lines').selectAll().where('stocktakeId', '=', id).orderBy('position').execute();

export async function discardStocktake({db}: Context, id: string): Promise<void> {
  await lockOpenStocktake(db, id);
  await db.deleteFrom('stocktake_counts').where('stocktakeId', '=', id).execute();
  await db.deleteFrom('stocktakes').where('id', '=', id).execute();
}
