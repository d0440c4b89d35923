import type {Context} from '../../context';
import {type Db, inBatches} from '../../db';
import type {StocktakeCountRow, StocktakeRow} from './tables';

export type NewCount = Pick<StocktakeCountRow, 'productId' | 'qtyCounted' | 'at'>;

async function countedAmong(db: Db, stocktakeId: string, counts: readonly NewCount[]): Promise<bigint> {
  const productIds = counts.map(count => count.productId);
  const {counted} = await db
    .selectFrom('stocktake_counts')
    .select(({fn}) => fn.count<bigint>('productId').distinct().as('counted'))
    .where('stocktakeId', '=', stocktakeId)
    .where('productId', 'in', productIds)
    .where('qtyCounted', 'is not', null)
    .executeTakeFirstOrThrow();
  return counted;
}

/** Replaces the user's own counts, one for each product, in a stocktake that is locked. */
export async function storeCounts({db, user}: Context, stocktake: StocktakeRow, counts: readonly NewCount[]) {
  if (counts.length === 0) return;
  const {id} = stocktake;
  const revision = stocktake.revision + 1n;
  let {countedCount} = stocktake;
  await inBatches(counts, async batch => {
    countedCount -= await countedAmong(db, id, batch);
    await db
      .insertInto('stocktake_counts')
      .values(batch.map(count => ({...count, stocktakeId: id, userId: user.id, revision})))
      .onConflict(conflict =>
        conflict
          .columns(['stocktakeId', 'productId', 'userId'])
          .doUpdateSet(({ref}) => ({qtyCounted: ref('excluded.qtyCounted'), at: ref('excluded.at'), revision})),
      )
      .execute();
    countedCount += await countedAmong(db, id, batch);
  });
  await db.updateTable('stocktakes').set({revision, countedCount}).where('id', '=', id).execute();
}

/** In the order in which they were taken. */
const allCounts = (db: Db, stocktakeId: string) =>
  db
    .selectFrom('stocktake_counts')
    .innerJoin('users', 'users.id', 'userId')
    .select(['productId', 'userId', 'displayName as userName', 'qtyCounted', 'at'])
    .where('stocktakeId', '=', stocktakeId)
    .orderBy('at')
    .orderBy('revision');

export const countsSavedAfter = (db: Db, stocktakeId: string, revision: bigint) =>
  allCounts(db, stocktakeId).where('revision', '>', revision).execute();

export const countsOf = (db: Db, stocktakeId: string, productIds?: string[]) =>
  allCounts(db, stocktakeId)
    .$call(counts => (productIds ? counts.where('productId', 'in', productIds) : counts))
    .execute();

export async function hasLaterCount({db, user}: Context, stocktakeId: string, count: NewCount): Promise<boolean> {
  const later = await db
    .selectFrom('stocktake_counts')
    .select('at')
    .where(eb => eb.and({stocktakeId, productId: count.productId, userId: user.id}))
    .where('at', '>', count.at)
    .executeTakeFirst();
  return later !== undefined;
}
