import {assertFitsUnits, DomainError} from '@wdm/domain';
import {type Db, insertRows} from '../../db';
import type {ProductionMaterialRow} from './tables';

export type Material = Pick<ProductionMaterialRow, 'productId' | 'qty' | 'usedQty'>;

export const readMaterials = (db: Db, productionOrderId: string) =>
  db
    .selectFrom('production_materials')
    .innerJoin('products', 'products.id', 'production_materials.productId')
    .select(['products.id as productId', 'sku', 'name', 'unit', 'wholeUnits', 'archivedAt', 'qty', 'usedQty'])
    .where('productionOrderId', '=', productionOrderId)
    .orderBy('position')
    .execute();

export async function replaceMaterials(db: Db, productionOrderId: string, materials: readonly Material[]) {
  await db.deleteFrom('production_materials').where('productionOrderId', '=', productionOrderId).execute();
  const rows = materials.map(({productId, qty, usedQty}, index) => ({
    productionOrderId,
    productId,
    position: BigInt(index),
    qty,
    usedQty,
  }));
  await insertRows(db, 'production_materials', rows);
}

/** What the run already lists may stay, even if its product has since been archived. */
export async function assertMaterialsValid(
  db: Db,
  outputId: string,
  materials: readonly Pick<Material, 'productId' | 'qty'>[],
  listed: readonly Material[],
): Promise<void> {
  if (materials.length === 0) return;
  const ids = materials.map(material => material.productId);
  const rows = await db
    .selectFrom('products')
    .select(['id', 'name', 'wholeUnits', 'archivedAt'])
    .where('id', 'in', ids)
    .execute();
  const products = new Map(rows.map(row => [row.id, row]));
  const listedQty = new Map(listed.map(({productId, qty}) => [productId, qty]));
  const seen = new Set<string>();
  for (const {productId: id, qty} of materials) {
    const {name: product, wholeUnits, archivedAt} = products.get(id) ?? {};
    if (product === undefined) throw new DomainError('unknown_product');
    if (id === outputId) throw new DomainError('material_is_output');
    if (seen.has(id)) throw new DomainError('material_repeated', {product});
    if (archivedAt && !listedQty.has(id)) throw new DomainError('product_unavailable', {product});
    assertFitsUnits(qty, {name: product, wholeUnits: wholeUnits === 1n}, listedQty.get(id));
    seen.add(id);
  }
}
