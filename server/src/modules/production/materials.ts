import {DomainError, formatQty, materialShortage, type ProductionMaterial} from '@wdm/domain';
import {insertRows, type Db} from '../../db';
import {pendingQuantities} from '../orders/pending';
import type {ProductionMaterialRow, ProductionOrderRow} from './tables';

export type Material = Pick<ProductionMaterialRow, 'productId' | 'qty' | 'usedQty'>;

export const readMaterials = (db: Db, productionOrderId: string) =>
  db
    .selectFrom('production_materials')
    .innerJoin('products', 'products.id', 'production_materials.productId')
    .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
    .select(['products.id as productId', 'sku', 'name', 'unit', 'qty', 'usedQty', 'onHand'])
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

/** Materials leave stock only at the finish, so what other runs are using still counts as on hand. */
async function claimedByOtherRuns(db: Db, productionOrderId: string): Promise<Map<string, bigint>> {
  const runs = db
    .selectFrom('production_orders')
    .select('id')
    .where('status', '=', 'in_progress')
    .where('id', '!=', productionOrderId);
  const rows = await db
    .selectFrom('production_materials')
    .select(({fn}) => ['productId', fn.sum<bigint>('qty').as('qty')])
    .where('productionOrderId', 'in', runs)
    .groupBy('productId')
    .execute();
  return new Map(rows.map(({productId, qty}) => [productId, qty]));
}

export async function describeMaterials(
  db: Db,
  order: Pick<ProductionOrderRow, 'id' | 'status'>,
): Promise<ProductionMaterial[]> {
  const materials = await readMaterials(db, order.id);
  const ids = materials.map(material => material.productId);
  const pending = await pendingQuantities(db, ids);
  const claimed = await claimedByOtherRuns(db, order.id);
  return materials.map(({qty, usedQty, onHand, ...product}) => {
    const spokenFor = (pending.get(product.productId)?.reserved ?? 0n) + (claimed.get(product.productId) ?? 0n);
    const available = (onHand ?? 0n) - spokenFor;
    return {
      ...product,
      qty: formatQty(qty),
      usedQty: usedQty === null ? null : formatQty(usedQty),
      available: formatQty(available),
      shortQty: formatQty(order.status === 'done' ? 0n : materialShortage(qty, available)),
    };
  });
}
