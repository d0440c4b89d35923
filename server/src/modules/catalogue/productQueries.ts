import {
  DomainError,
  formatPercent,
  formatPrice,
  formatQty,
  formatUnitCost,
  ONE_UNIT,
  type Product,
  type ProductFilter,
} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, mapPage, matchesPatterns, pageInOrder, type Slots, wordPatterns} from '../../db';
import {findByCode} from './barcodes';
import {categoryIdsUnder} from './categoryTree';

export const BY_NAME = ['products.search', 'products.id'] as const;

export const selectProducts = (db: Db) =>
  db
    .selectFrom('products')
    .select(['products.id', 'products.sku', 'products.name', 'products.unit', 'products.search'])
    .select(['products.categoryId', 'products.salePrice', 'products.wholeUnits']);

type ProductQuery = ReturnType<typeof selectProducts>;

type MatchFilter = Omit<ProductFilter, 'limit'> & {archived?: string};

/** A filter with its subcategories and its scanned code looked up. */
export interface ProductMatch {
  archived: boolean;
  ids?: string[];
  categoryIds?: string[];
  patterns?: string[];
  codedId?: string;
}

export const productMatch = async (db: Db, {archived, ids, categoryId, q}: MatchFilter): Promise<ProductMatch> => ({
  archived: archived === 'true',
  ids: ids ? ids.split(',') : undefined,
  categoryIds: categoryId ? await categoryIdsUnder(db, categoryId) : undefined,
  patterns: q ? wordPatterns(q) : undefined,
  codedId: q ? (await findByCode(db, q))?.productId : undefined,
});

export function selectMatching(db: Db, match: ProductMatch | Slots<ProductMatch>) {
  const {archived, ids, categoryIds, patterns, codedId} = match;
  let query = selectProducts(db).where('products.archivedAt', archived ? 'is not' : 'is', null);
  if (ids) query = query.where('products.id', 'in', ids);
  if (categoryIds) query = query.where('categoryId', 'in', categoryIds);
  if (!patterns) return query;
  const byWords = matchesPatterns('products.search', patterns);
  return query.where(eb => (codedId ? eb.or([byWords, eb('products.id', '=', codedId)]) : byWords));
}

/** Wrapped, because a query builder cannot be the value of a promise. */
export const matchingProducts = async (db: Db, filter: MatchFilter) => ({
  query: selectMatching(db, await productMatch(db, filter)),
});

export const withStock = (query: ProductQuery) =>
  query.leftJoin('stock_levels', 'stock_levels.productId', 'products.id').select('onHand');

export const forManager = (query: ProductQuery) =>
  withStock(query).select(eb => [
    'lowStockLevel',
    'listed',
    'products.shelf',
    'products.tolerance',
    'products.taxRate',
    'products.openingCost',
    'averageCost',
    'products.archivedAt',
    eb
      .selectFrom('product_barcodes')
      .select('code')
      .whereRef('product_barcodes.productId', '=', 'products.id')
      .where('packQty', '=', ONE_UNIT)
      .orderBy('product_barcodes.id')
      .limit(1)
      .as('barcode'),
  ]);

type ManagerRow = Awaited<ReturnType<ReturnType<typeof forManager>['execute']>>[number];

/** In a list, spread it last: Node 20 is 20 times slower to add fields after a leading spread. */
export const productName = (row: Pick<ManagerRow, 'id' | 'sku' | 'name' | 'unit' | 'wholeUnits'>) => ({
  id: row.id,
  sku: row.sku,
  name: row.name,
  unit: row.unit,
  wholeUnits: row.wholeUnits === 1n,
});

const toProduct = (row: ManagerRow, currency: string): Product => ({
  categoryId: row.categoryId,
  barcode: row.barcode,
  salePrice: formatPrice(row.salePrice, currency),
  stockOnHand: formatQty(row.onHand ?? 0n),
  lowStockLevel: formatQty(row.lowStockLevel),
  listed: row.listed === 1n,
  shelf: row.shelf,
  tolerance: formatPercent(row.tolerance),
  taxRate: row.taxRate === null ? null : formatPercent(row.taxRate),
  unitCost: formatUnitCost(row.averageCost ?? row.openingCost, currency),
  openingCost: formatUnitCost(row.openingCost, currency),
  archivedAt: row.archivedAt,
  ...productName(row),
});

export async function listProducts({db, settings}: AnyContext, filter: ProductFilter & {archived?: string}) {
  const {query} = await matchingProducts(db, filter);
  return mapPage(await pageInOrder(forManager(query), filter, BY_NAME), row => toProduct(row, settings.currency));
}

export async function readProduct({db, settings}: AnyContext, id: string): Promise<Product> {
  const row = await forManager(selectProducts(db)).where('products.id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  return toProduct(row, settings.currency);
}

/** For a product named in a request's body. */
export async function assertProductExists(db: Db, id: string) {
  const row = await selectProducts(db).select('archivedAt').where('id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('no_such_product');
  return {archived: row.archivedAt !== null, ...productName(row)};
}

export async function assertProductOnSale(db: Db, id: string): Promise<void> {
  const {name, archived} = await assertProductExists(db, id);
  if (archived) throw new DomainError('product_unavailable', {product: name});
}
