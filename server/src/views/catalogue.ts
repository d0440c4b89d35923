import {type CatalogueItem, formatPrice, formatTaxRate, type Page, parseTaxRate, type ProductFilter} from '@wdm/domain';
import type {Context} from '../context';
import {cursorAt, Fixed, inOrderAfter, mapPage, oneMoreThan, placeOfCursor, prepared, type Slots, toPage} from '../db';
import {BY_NAME, ownPriceOf, type ProductMatch, productMatch, selectMatching, taxRateFor} from '../modules/catalogue';
import {AVAILABLE} from '../modules/stock';

interface Browsing {
  match: ProductMatch;
  partyId: string;
  today: string;
  usualRate: bigint;
  place?: string[];
  limit: Fixed;
}

const onSale = prepared((db, {match, partyId, today, usualRate, place, limit}: Slots<Browsing>) => {
  const listed = selectMatching(db, match)
    .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
    .select(({fn}) => fn.coalesce(ownPriceOf({id: partyId, kind: 'customer'}, today), 'salePrice').as('price'))
    .select([taxRateFor(partyId, usualRate), AVAILABLE.as('available')])
    .where('products.listed', '=', 1n);
  return inOrderAfter(listed, place, BY_NAME).limit(oneMoreThan(limit.fixed));
});

/** A customer learns that a new order may have to wait, and never a quantity. */
export async function listCatalogue(ctx: Context, filter: ProductFilter): Promise<Page<CatalogueItem>> {
  const {db, user, today, settings} = ctx;
  const rows = await onSale(db, {
    match: await productMatch(db, filter),
    partyId: user.partyId ?? '',
    today,
    usualRate: parseTaxRate(settings.taxRate),
    place: placeOfCursor(filter.cursor, BY_NAME),
    limit: new Fixed(filter.limit),
  });
  return mapPage(toPage(rows, filter.limit, cursorAt(BY_NAME)), row => ({
    id: row.id,
    sku: row.sku,
    name: row.name,
    unit: row.unit,
    wholeUnits: row.wholeUnits === 1n,
    categoryId: row.categoryId,
    price: formatPrice(row.price, settings.currency),
    taxRate: formatTaxRate(row.taxRate),
    mayFollowLater: row.available <= 0n || undefined,
  }));
}
