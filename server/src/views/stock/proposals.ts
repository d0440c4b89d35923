import {formatPrice, formatQty, type Page, type StockProposal, toWholeUnitsUp} from '@wdm/domain';
import type {InferResult} from 'kysely';
import type {AnyContext} from '../../context';
import {inBatches, pageInOrder, type PageRequest} from '../../db';
import {BY_NAME, isReplacedBy, matchingProducts, ownPriceOf, withStock} from '../../modules/catalogue';
import {HAS_FLAG, stockFigures} from '../../modules/stock';
import {draftedQuantities, materialsOfUnfinishedRuns, plannedOutput, plannedUse} from '../shortages/arrivals';

async function cheapestSuppliers({db, today, settings}: AnyContext, productIds: string[], supplierId?: string) {
  const offers = await db
    .selectFrom('price_list_items')
    .innerJoin('parties', 'parties.id', 'supplierId')
    .select(['productId', 'parties.id', 'name', 'unitPrice'])
    .where('productId', 'in', productIds)
    .where('effectiveFrom', '<=', today)
    .where(eb => eb.not(isReplacedBy(today)))
    .where('archivedAt', 'is', null)
    .orderBy('unitPrice', 'desc')
    .orderBy('parties.id', 'desc')
    .execute();
  // The dearest come first, so the cheapest is what the map keeps.
  return new Map(
    offers
      .filter(offer => !supplierId || offer.id === supplierId)
      .map(({productId, id, name, unitPrice}) => [
        productId,
        {id, name, unitPrice: formatPrice(unitPrice, settings.currency)},
      ]),
  );
}

/** Products that are low, oversold, or a material of an unfinished run. */
async function candidates({db}: AnyContext, productId?: string) {
  const {query} = await matchingProducts(db, {ids: productId});
  const products = withStock(query)
    .select('lowStockLevel')
    .select(eb =>
      eb
        .selectFrom('production_orders')
        .select('id')
        .whereRef('productId', '=', 'products.id')
        // Without an order, PostgreSQL would read through all runs.
        .orderBy('finishedDay')
        .limit(1)
        .as('runId'),
    )
    .where(eb => eb.or([HAS_FLAG.low, HAS_FLAG.oversold, eb('products.id', 'in', materialsOfUnfinishedRuns(db))]));
  return {products};
}

type Candidate = InferResult<Awaited<ReturnType<typeof candidates>>['products']>[number];

async function propose(ctx: AnyContext, rows: Candidate[], supplierId?: string): Promise<StockProposal[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  const [stockOf, suppliers, output, use, drafted] = await Promise.all([
    stockFigures(ctx.db, ids),
    cheapestSuppliers(ctx, ids, supplierId),
    plannedOutput(ctx.db),
    plannedUse(ctx.db),
    draftedQuantities(ctx.db),
  ]);
  return rows.flatMap(({id, sku, name, unit, lowStockLevel, runId}) => {
    const {onHand, available, incoming} = stockOf(id);
    const afterRuns = available - (use.get(id) ?? 0n);
    const coming = incoming + (output.get(id) ?? 0n);
    const missing = 2n * lowStockLevel - (afterRuns + coming);
    if (missing <= 0n || (afterRuns >= 0n && onHand > lowStockLevel)) return [];
    return {
      productId: id,
      sku,
      name,
      unit,
      stockOnHand: formatQty(onHand),
      lowStockLevel: formatQty(lowStockLevel),
      cause: available < 0n ? 'oversold' : afterRuns < 0n ? 'material' : 'low',
      available: formatQty(available),
      forRuns: formatQty(available - afterRuns),
      coming: formatQty(coming),
      qty: formatQty(toWholeUnitsUp(missing)),
      drafted: formatQty(drafted.get(id) ?? 0n),
      madeHere: runId !== null,
      supplier: suppliers.get(id) ?? null,
    };
  });
}

/** What open purchases and unfinished runs already cover is left out, so a page can be shorter than its limit. */
export async function listStockProposals(
  ctx: AnyContext,
  {supplierId, productId, ...request}: PageRequest & {supplierId?: string; productId?: string},
): Promise<Page<StockProposal>> {
  let {products} = await candidates(ctx, productId);
  if (supplierId) products = products.where(ownPriceOf({id: supplierId, kind: 'supplier'}, ctx.today), 'is not', null);
  const {items, nextCursor} = await pageInOrder(products, request, BY_NAME);
  return {items: await propose(ctx, items, supplierId), nextCursor};
}

export async function allStockProposals(ctx: AnyContext): Promise<StockProposal[]> {
  const {products} = await candidates(ctx);
  const proposals: StockProposal[] = [];
  await inBatches(await products.orderBy('products.search').execute(), async rows =>
    proposals.push(...(await propose(ctx, rows))),
  );
  return proposals;
}
