import {codeKey, DomainError, parsePercent, parsePrice, parseQty, type productInput, shelfKey} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {type Db, newId, searchColumn} from '../../db';
import {addBarcode, barcodeOwner, skuOwner} from './barcodes';
import {archivedAtAfter, lockCatalogue} from './changes';
import {readProduct} from './productQueries';
import type {ProductRow} from './tables';

type ProductInput = z.infer<typeof productInput>;

export function productColumns(input: ProductInput) {
  const {sku, name, shelf = '', taxRate = null, unitCost = null} = input;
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
    openingCost: unitCost === null ? null : parsePrice(unitCost),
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
    ...productColumns({...current, ...changes}),
    archivedAt: archivedAtAfter(current, changes.archived, ctx.now),
  };
  await assertFitsCatalogue(ctx.db, {id, ...columns});
  // The cost is read as it is now and written as it was at first, so only a cost that was given is stored.
  const openingCost = changes.unitCost === undefined ? undefined : columns.openingCost;
  await ctx.db
    .updateTable('products')
    .set({...columns, openingCost})
    .where('id', '=', id)
    .execute();
}
