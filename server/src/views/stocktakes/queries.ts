import {DomainError, formatQty, shelfKey, type Stocktake} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, mapPage, pageInOrder, type PageRequest} from '../../db';
import {countsSavedAfter, readStocktake} from '../../modules/stocktakes';
import {countingSheet} from '../scanning/countingSheet';
import {productsInScope} from './scope';

const selectStocktakes = (db: Db) =>
  db
    .selectFrom('stocktakes')
    .innerJoin('users as starter', 'starter.id', 'startedBy')
    .leftJoin('users as poster', 'poster.id', 'postedBy')
    .leftJoin('categories', 'categories.id', 'categoryId')
    .select(['stocktakes.id', 'categoryId', 'shelf', 'revision', 'countedCount', 'startedAt', 'postedAt'])
    .select([
      'categories.name as categoryName',
      'starter.displayName as startedByName',
      'poster.displayName as postedByName',
    ]);

type Row = Awaited<ReturnType<ReturnType<typeof selectStocktakes>['execute']>>[number];

const toStocktake = (row: Row): Stocktake => ({
  ...row,
  revision: Number(row.revision),
  countedCount: Number(row.countedCount),
});

export async function listStocktakes({db}: Context, request: PageRequest) {
  const page = await pageInOrder(selectStocktakes(db), request, ['stocktakes.id'], 'desc');
  const shelved = db.selectFrom('products').select('id').where('shelfKey', '<', shelfKey('')).limit(1);
  return {...mapPage(page, toStocktake), hasShelves: (await shelved.execute()).length > 0};
}

export async function describeStocktake({db}: Pick<Context, 'db'>, id: string): Promise<Stocktake> {
  const row = await selectStocktakes(db).where('stocktakes.id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  return toStocktake(row);
}

export async function getStocktakeSheet(ctx: Pick<Context, 'db'>, id: string) {
  const stocktake = await describeStocktake(ctx, id);
  const {query} = await productsInScope(ctx.db, stocktake);
  return {stocktake, ...(await countingSheet(ctx.db, await query.execute()))};
}

export async function listStocktakeCounts({db, now}: Context, id: string, after = 0) {
  // The revision is read first: a count that is saved in between is then sent twice, and never missed.
  const {revision, postedAt} = await readStocktake(db, id);
  const rows = await countsSavedAfter(db, id, BigInt(after));
  const counts = rows.map(({qtyCounted, ...row}) => ({
    qtyCounted: qtyCounted === null ? null : formatQty(qtyCounted),
    ...row,
  }));
  return {counts, revision: Number(revision), postedAt, now: now.toISOString()};
}
