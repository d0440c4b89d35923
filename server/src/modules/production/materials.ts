import {DomainError} from '@wdm/domain';
import {type Db, insertRows} from '../../db';
import type {ProductionMaterialRow} from './tables';

export type Material = Pick<ProductionMaterialRow, 'productId' | 'qty' | 'usedQty'>;

export const readMaterials = (db: Db, productionOrderId: string) =>
  db
    .selectFrom('production_materials')
    .innerJoin('products', 'products.id', 'production_materials.productId')

    .select(['products.id as productId', 'sku', 'name', 'unit', 'qty', 'usedQty'])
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

export async function assertMaterialsValid(db: Db, outputId: string, materials: readonly {productId: string}[]) {
  if (materials.length === 0) return;
  const ids = materials.map(material => material.productId);
  const products = await db.selectFrom('products').select(['id', 'name']).where('id', 'in', ids).execute();
  const names = new Map(products.map(({id, name}) => [id, name]));
  const seen = new Set<string>();
  for (const id of ids) {
    const product = names.get(id);
    if (product === undefined) throw new DomainError('unknown_product');
    if (id === outputId) throw new DomainError('material_is_output');
    if (seen.has(id)) throw new DomainError('material_repeated', {product});
    seen.add(id);
  }
}
