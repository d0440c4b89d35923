import {DomainError, fitsUnits, parseQty, type RouteRequest, type stocktakeRoutes} from '@wdm/domain';
import type {AnyContext, Context} from '../context';
import {inBatches} from '../db';
import {holdStock, recordCounts} from '../modules/stock';
import {
  hasLaterCount,
  insertStocktake,
  lockOpenStocktake,
  type NewCount,
  readStocktake,
  type StocktakeRow,
  storeCounts,
  storeFindings,
} from '../modules/stocktakes';
import type {StocktakePart} from '../views/stocktakes/checkPosting';
import {compareWithShelves, countsByProduct} from '../views/stocktakes/findings';
import {productsInScope} from '../views/stocktakes/scope';
import {announceStockArrived} from './stockArrivals';

type Body<Name extends 'startStocktake' | 'saveStocktakeCount' | 'saveStocktakeCounts'> = RouteRequest<
  (typeof stocktakeRoutes)[Name]
>['body'];

export async function startStocktake(ctx: Context, {categoryId, shelf}: Body<'startStocktake'>): Promise<string> {
  const scope = {categoryId: categoryId ?? null, shelf: shelf ?? null};
  const {query} = await productsInScope(ctx.db, scope);
  if (!(await query.clearOrderBy().limit(1).executeTakeFirst())) throw new DomainError('nothing_to_count');
  return insertStocktake(ctx, scope);
}

/** No count is from the future. */
function toCount({now}: Context, productId: string, qty: string | null, atMs: number): NewCount {
  const at = new Date(Math.max(0, Math.min(atMs, now.getTime()))).toISOString();
  return {productId, qtyCounted: qty === null ? null : parseQty(qty), at};
}

/** Why each count that cannot be saved is refused, by its product. */
async function refusalsOf({db}: Context, stocktake: StocktakeRow, counts: readonly NewCount[]) {
  const {query} = await productsInScope(db, stocktake);
  const refusals = new Map<string, DomainError>();
  await inBatches(counts, async batch => {
    const productIds = batch.map(count => count.productId);
    const products = new Map((await query.where('products.id', 'in', productIds).execute()).map(row => [row.id, row]));
    for (const {productId, qtyCounted} of batch) {
      const product = products.get(productId);
      if (!product) refusals.set(productId, new DomainError('not_in_stocktake'));
      else if (!fitsUnits(qtyCounted ?? 0n, {wholeUnits: product.wholeUnits === 1n})) {
        refusals.set(productId, new DomainError('whole_units_only', {product: product.name}));
      }
    }
  });
  return refusals;
}

export async function saveCount(ctx: Context, id: string, productId: string, input: Body<'saveStocktakeCount'>) {
  const stocktake = await lockOpenStocktake(ctx.db, id);
  const count = toCount(ctx, productId, input.qtyCounted, input.at ? Date.parse(input.at) : Infinity);
  for (const refusal of (await refusalsOf(ctx, stocktake, [count])).values()) throw refusal;
  if (!(await hasLaterCount(ctx, id, count))) await storeCounts(ctx, stocktake, [count]);
}

/** A phone's counts, which may have waited for a signal. One that is refused does not hold up the rest. */
export async function saveCounts(ctx: Context, id: string, input: Body<'saveStocktakeCounts'>) {
  const stocktake = await lockOpenStocktake(ctx.db, id);
  const clockBehind = ctx.now.getTime() - Date.parse(input.sentAt);
  const lastOfEach = new Map(input.counts.map(count => [count.productId, count]));
  const counts = [...lastOfEach.values()].map(({productId, qtyCounted, at}) =>
    toCount(ctx, productId, qtyCounted, Date.parse(at) + clockBehind),
  );
  const refusals = await refusalsOf(ctx, stocktake, counts);
  await storeCounts(
    ctx,
    stocktake,
    counts.filter(count => !refusals.has(count.productId)),
  );
  return {refused: [...refusals.keys()]};
}

/** Its figures are worked out under the lock on its stock, so they allow for all that happened since the posting began. */
export async function bookStocktakePart(ctx: AnyContext, {stocktakeId, position, productIds}: StocktakePart) {
  const {db} = ctx;
  const counts = await countsByProduct(db, stocktakeId, productIds);
  await holdStock(db, [...counts.keys()]);
  const lines = await compareWithShelves(ctx, await readStocktake(db, stocktakeId), counts, productIds);

  await recordCounts(
    ctx,
    lines.flatMap(line => counts.get(line.productId)?.[0] ?? []),
    new Map(
      lines.map(line => [line.productId, {expected: line.qtyExpected, countedSince: line.finding === 'overtaken'}]),
    ),
  );
  await storeFindings(db, stocktakeId, position, lines);
  await announceStockArrived(
    ctx,
    lines.flatMap(line => (line.difference > 0n ? line.productId : [])),
  );
}
