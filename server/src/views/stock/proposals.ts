import {formatPrice, formatQty, type Page, type StockProposal, toWholeUnitsUp} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {pageInOrder, type PageRequest} from '../../db';
import {BY_NAME, isReplacedBy, matchingProducts, ownPriceOf, withStock} from '../../modules/catalogue';
import {stockFigures} from '../../modules/stock';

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

/** Low products that open purchases already cover are left out, so a page can be shorter than its limit. */
export async function listStockProposals(
  ctx: AnyContext,
  {supplierId, productId, ...request}: PageRequest & {supplierId?: string; productId?: string},
): Promise<Page<StockProposal>> {
  const {query} = await matchingProducts(ctx.db, {ids: productId});
  let low = withStock(query)
    .select('lowStockLevel')
    .where('lowStockLevel', '>', 0n)
    .where(eb => eb(eb.fn.coalesce('onHand', eb.lit(0)), '<=', eb.ref('lowStockLevel')));
  if (supplierId) low = low.where(ownPriceOf({id: supplierId, kind: 'supplier'}, ctx.today), 'is not', null);
  const {items: rows, nextCursor} = await pageInOrder(low, request, BY_NAME);
  if (rows.length === 0) return {items: [], nextCursor};

  const ids = rows.map(row => row.id);
  const stockOf = await stockFigures(ctx.db, ids);
  const suppliers = await cheapestSuppliers(ctx, ids, supplierId);
  const items = rows.flatMap(({id, sku, name, unit, lowStockLevel, onHand}) => {
    const {available, incoming} = stockOf(id);
    const missing = 2n * lowStockLevel - (available + incoming);
    if (missing <= 0n) return [];
    return {
      productId: id,
      sku,
      name,
      unit,
      stockOnHand: formatQty(onHand ?? 0n),
      lowStockLevel: formatQty(lowStockLevel),
      qty: formatQty(toWholeUnitsUp(missing)),
      supplier: suppliers.get(id) ?? null,
    };
  });
  return {items, nextCursor};
}
