import {codeKey, DomainError, parsePrice, parseQty, type productInput} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {type Db, newId, searchColumn} from '../../db';
import {addBarcode, barcodeOwner, skuOwner} from './barcodes';
import {archivedAtAfter, lockCatalogue} from './changes';
import {readProduct} from './productQueries';
import type {ProductRow} from './tables';

type ProductInput = z.infer<typeof productInput>;

export const productColumns = ({
  sku,
  name,
  unit,
  categoryId,
  salePrice,
  lowStockLevel = '0',
  listed,
}: ProductInput) => ({
  sku,
  skuKey: codeKey(sku),
  name,
  unit,
  categoryId,
  salePrice: parsePrice(salePrice),
  lowStockLevel: parseQty(lowStockLevel),
  listed: BigInt(listed ?? true),
  search: searchColumn(name, sku),
});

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
  await ctx.db.updateTable('products').set(columns).where('id', '=', id).execute();
}
