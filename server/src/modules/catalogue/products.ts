import {
  codeKey,
  DomainError,
  parsePercent,
  parsePrice,
  parseQty,
  type Product,
  type productInput,
  shelfKey,
} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {type Db, newId, searchColumn} from '../../db';
import {addBarcode, barcodeOwner, skuOwner} from './barcodes';
import {archivedAtAfter, lockCatalogue} from './changes';
import {readProduct} from './productQueries';
import type {ProductRow} from './tables';

type ProductInput = z.infer<typeof productInput>;

const parseCost = (text: string | null) => (text === null ? null : parsePrice(text));

/** A cost that is sent back as it was read changes nothing. */
function openingCostAfter(current: Product, changes: Partial<ProductInput>): string | null {
  for (const field of ['openingCost', 'unitCost'] as const) {
    const sent = changes[field];
    if (sent !== undefined && parseCost(sent) !== parseCost(current[field])) return sent;
  }
  return current.openingCost;
}

export function productColumns(input: ProductInput) {
  const {sku, name, shelf = '', taxRate = null, unitCost = null, openingCost = unitCost} = input;
  return {
    sku,
    skuKey: codeKey(sku),
    name,
    unit: input.unit,
    categoryId: input.categoryId,
    salePrice: parsePrice(input.salePrice),
    lowStockLevel: parseQty(input.lowStockLevel ?? '0'),
    listed: BigInt(input.listed ?? true),
    shelf,
    shelfKey: shelfKey(shelf),
    wholeUnits: BigInt(input.wholeUnits ?? false),
    tolerance: parsePercent(input.tolerance ?? '0'),
    taxRate: taxRate === null ? null : parsePercent(taxRate),
    openingCost: parseCost(openingCost),
    search: searchColumn(name, sku),
  };
}

async function assertFitsCatalogue(db: Db, {id, sku, categoryId, archivedAt}: ProductRow): Promise<void> {
  const category = await db.selectFrom('categories').selectAll().where('id', '=', categoryId).executeTakeFirst();
  if (!category || (category.archivedAt && !archivedAt)) throw new DomainError('no_such_category');
  const other = [await skuOwner(db, sku), await barcodeOwner(db, sku)].find(owner => owner && owner.id !== id);
  if (other) throw new DomainError('sku_taken', {product: other.name});
}

export async function createProduct(ctx: AnyContext, input: ProductInput): Promise<{id: string}> {
  await lockCatalogue(ctx.db);
  const row = {id: newId(), ...productColumns(input), archivedAt: null};
  await assertFitsCatalogue(ctx.db, row);
  await ctx.db.insertInto('products').values(row).execute();
  if (input.barcode) await addBarcode(ctx, row.id, {code: input.barcode, packQty: '1'});
  return {id: row.id};
}

export async function updateProduct(
  ctx: AnyContext,
  id: string,
  changes: Partial<ProductInput> & {archived?: boolean},
) {
  await lockCatalogue(ctx.db);
  const current = await readProduct(ctx, id);
  const columns = {
    ...productColumns({...current, ...changes, openingCost: openingCostAfter(current, changes)}),
    archivedAt: archivedAtAfter(current, changes.archived, ctx.now),
  };
  await assertFitsCatalogue(ctx.db, {id, ...columns});
  await ctx.db.updateTable('products').set(columns).where('id', '=', id).execute();
}
