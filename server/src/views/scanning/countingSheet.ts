import {type CountingSheet, formatPercent, formatQty, type ProductCode} from '@wdm/domain';
import type {InferResult} from 'kysely';
import {type Db, inBatches} from '../../db';

/** In the order of a walk along the shelves. */
export const productsToCount = (db: Db) =>
  db
    .selectFrom('products')
    .select(['products.id', 'sku', 'name', 'unit', 'shelf', 'wholeUnits', 'tolerance'])
    .orderBy('shelfKey')
    .orderBy('search')
    .orderBy('products.id');

type Row = InferResult<ReturnType<typeof productsToCount>>[number];

export async function countingSheet(db: Db, rows: readonly Row[]): Promise<CountingSheet> {
  const codes: ProductCode[] = [];
  await inBatches(
    rows.map(row => row.id),
    async ids => {
      const stored = await db
        .selectFrom('product_barcodes')
        .selectAll()
        .where('productId', 'in', ids)
        .orderBy('id')
        .execute();
      for (const {productId, key, packQty} of stored) codes.push({productId, key, packQty: formatQty(packQty)});
    },
  );
  const products = rows.map(({wholeUnits, tolerance, ...row}) => ({
    wholeUnits: wholeUnits === 1n,
    tolerance: formatPercent(tolerance),
    ...row,
  }));
  return {codes, products};
}
