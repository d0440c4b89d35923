import {abs, netOf, type StocktakeFinding} from '@wdm/domain';
import type {Context} from '../../context';
import {shelvesAt} from '../../modules/stock';
import {countsSavedAfter, type Finding, postedFindings, type StocktakeRow} from '../../modules/stocktakes';
import {productsInScope} from './scope';

export type StocktakeContext = Pick<Context, 'db' | 'now' | 'settings' | 'user'>;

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

async function compareWithShelves(
  ctx: StocktakeContext,
  stocktake: StocktakeRow,
  counts: CountsByProduct,
): Promise<Finding[]> {
  const {query} = await productsInScope(ctx.db, stocktake);
  const products = await query.select('salePrice').execute();
  const now = ctx.now.toISOString();
  const moments = products.map(({id}) => ({productId: id, at: counts.get(id)?.[0]?.at ?? now}));
  const shelves = await shelvesAt(ctx, moments);

  const lines = products.map(({id: productId, sku, name, unit, shelf, salePrice}) => {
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
  return lines.sort((a, b) => Number(abs(b.value) - abs(a.value)));
}

/** The largest differences by value first. Until a stocktake is posted, this is worked out afresh each time. */
export async function findingsOf(ctx: StocktakeContext, stocktake: StocktakeRow): Promise<CountedFinding[]> {
  const counts: CountsByProduct = new Map();
  for (const {qtyCounted, ...count} of await countsSavedAfter(ctx.db, stocktake.id)) {
    if (qtyCounted !== null)
      counts.set(count.productId, [{qtyCounted, ...count}, ...(counts.get(count.productId) ?? [])]);
  }
  const lines = await (stocktake.postedAt
    ? postedFindings(ctx.db, stocktake.id)
    : compareWithShelves(ctx, stocktake, counts));
  return lines.map(line => ({line, counts: counts.get(line.productId) ?? []}));
}
