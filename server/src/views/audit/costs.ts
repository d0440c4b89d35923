import type {Db} from '../../db';
import {readSettings} from '../../modules/settings';
import {runMovementsSince, THE_BEGINNING, workOutCosts} from '../../modules/stock';

/** Their whole history is in memory at once. */
const PRODUCTS_AT_A_TIME = 20;

export async function auditCosts(db: Db): Promise<string[]> {
  const {currency} = await readSettings(db);
  const runMovements = await runMovementsSince(db, THE_BEGINNING);
  const products = await db
    .selectFrom('stock_levels')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('stock_levels')
    .select(['sku', 'openingCost'])
    .execute();

  const problems: string[] = [];
  while (products.length > 0) {
    const stored = products.splice(-PRODUCTS_AT_A_TIME);
    const levels = stored.map(level => ({...level, averagedAt: null}));
    const {revalued, holdings} = await workOutCosts(db, currency, {levels, runMovements, since: THE_BEGINNING});
    const miscosted = new Set(revalued.map(movement => movement.productId));
    for (const {productId, sku, averageCost, averagedAt, openingCost} of stored) {
      const due = holdings.get(productId);
      if (miscosted.has(productId)) problems.push(`A stock movement does not have the cost of its moment: ${sku}`);
      if (due?.averageCost !== (averageCost ?? openingCost) || due.averagedAt !== averagedAt)
        problems.push(`A product's average cost differs from that of its receipts and runs: ${sku}`);
    }
  }
  return problems;
}
