import {abs, netOf, type StocktakeFinding} from '@wdm/domain';
import type {AnyContext} from '../../context';
import type {Db} from '../../db';
import {isBeingSaved} from '../../modules/imports';
import {shelvesAt} from '../../modules/stock';
import {countsOf, type Finding, postedFindings, type StocktakeRow} from '../../modules/stocktakes';
import {productsInScope} from './scope';

export interface TakenCount {
  productId: string;
  userId: string;
  userName: string;
  qtyCounted: bigint;
  at: string;
}

export interface CountedFinding {
  line: Finding;
  /** The one that stands comes first. */
  counts: TakenCount[];
}

type CountsByProduct = Map<string, TakenCount[]>;

export async function countsByProduct(db: Db, stocktakeId: string, only?: string[]): Promise<CountsByProduct> {
  const counts: CountsByProduct = new Map();
  for (const {qtyCounted, ...count} of await countsOf(db, stocktakeId, only)) {
    if (qtyCounted !== null)
      counts.set(count.productId, [{qtyCounted, ...count}, ...(counts.get(count.productId) ?? [])]);
  }
  return counts;
}

/** In shelf order. */
export async function compareWithShelves(
  ctx: AnyContext,
  stocktake: StocktakeRow,
  counts: CountsByProduct,
  only?: string[],
): Promise<Finding[]> {
  const {query} = await productsInScope(ctx.db, stocktake);
  const products = await (only ? query.where('products.id', 'in', only) : query).select('salePrice').execute();
  const now = ctx.now.toISOString();
  const moments = products.map(({id}) => ({productId: id, at: counts.get(id)?.[0]?.at ?? now}));
  const shelves = await shelvesAt(ctx, moments);

  return products.map(({id: productId, sku, name, unit, shelf, salePrice}) => {
    const {expected = 0n, countedSince = false, unitCost = null} = shelves.get(productId) ?? {};
    const count = counts.get(productId)?.[0];
    const difference = count && !countedSince ? count.qtyCounted - expected : 0n;
    const ifCounted: StocktakeFinding = countedSince ? 'overtaken' : difference === 0n ? 'matching' : 'different';
    const value = netOf({qty: difference, unitPrice: unitCost ?? salePrice}, ctx.settings.currency);
    return {
      productId,
      sku,
      name,
      unit,
      shelf,
      finding: count ? ifCounted : 'uncounted',
      qtyExpected: expected,
      difference,
      unitCost,
      value,
    } as const;
  });
}

/** In shelf order. What is not booked yet is worked out afresh each time. */
export async function findingsByShelf(ctx: AnyContext, stocktake: StocktakeRow): Promise<CountedFinding[]> {
  const {db} = ctx;
  const counts = await countsByProduct(db, stocktake.id);
  const isAllBooked = stocktake.postedAt !== null && !(await isBeingSaved(db, stocktake.id));
  const afresh = isAllBooked ? [] : await compareWithShelves(ctx, stocktake, counts);
  // Read last: a product that was booked a moment ago matches its shelf by now.
  const booked = await postedFindings(db, stocktake.id);
  const lines = new Map([...afresh, ...booked].map(line => [line.productId, line]));
  return Array.from(lines.values(), line => ({line, counts: counts.get(line.productId) ?? []}));
}

/** The largest differences by value first. */
export const findingsOf = async (ctx: AnyContext, stocktake: StocktakeRow): Promise<CountedFinding[]> =>
  (await findingsByShelf(ctx, stocktake)).sort((a, b) => Number(abs(b.line.value) - abs(a.line.value)));
