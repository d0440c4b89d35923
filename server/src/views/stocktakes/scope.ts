import {shelfKey} from '@wdm/domain';
import {sql} from 'kysely';
import type {Db} from '../../db';
import {categoryIdsUnder} from '../../modules/catalogue';
import type {StocktakeScope} from '../../modules/stocktakes';
import {productsToCount} from '../scanning/countingSheet';

/**
 * A stocktake's products in shelf order. An archived one is in it while it has stock, and one that it has counted stays
 * in it wherever it is moved. Wrapped, because a query builder cannot be the value of a promise.
 */
export async function productsInScope(db: Db, {id = '', categoryId, shelf}: StocktakeScope & {id?: string}) {
  const categoryIds = categoryId === null ? null : await categoryIdsUnder(db, categoryId);
  const start = shelf === null ? null : shelfKey(shelf);
  const counted = db
    .selectFrom('stocktake_counts')
    .select('productId')
    .where('stocktakeId', '=', id)
    .where('productId', '=', sql.ref<string>('products.id'))
    .where('qtyCounted', 'is not', null);
  const query = productsToCount(db)
    .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
    .where(eb => {
      const tests = [eb.or([eb('archivedAt', 'is', null), eb('onHand', '!=', 0n)])];
      if (categoryIds) tests.push(eb('categoryId', 'in', categoryIds));
      if (start) tests.push(eb(sql`substr("shelfKey", 1, ${sql.lit([...start].length)})`, '=', start));
      return eb.or([eb.and(tests), eb.exists(counted)]);
    });
  return {query};
}
