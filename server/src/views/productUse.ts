import {type Db, inBatches} from '../db';

// Those with an index on the product come first, so that the rest are read only for a product that never moved.
const COUNTED_IN_ITS_UNIT = [
  'stock_movements',
  'price_list_items',
  'production_orders',
  'customer_prices',
  'production_materials',
  'order_lines',
] as const;

/** Of these products, those with a quantity or a price anywhere, which another unit would turn into something else. */
export async function productsInUse(db: Db, productIds: readonly string[]): Promise<Set<string>> {
  const used = new Set<string>();
  for (const table of COUNTED_IN_ITS_UNIT) {
    const unseen = productIds.filter(id => !used.has(id));
    await inBatches(unseen, async ids => {
      const query = db.selectFrom(table).select('productId').distinct().where('productId', 'in', ids);
      for (const {productId} of await query.limit(ids.length).execute()) used.add(productId);
    });
  }
  return used;
}
