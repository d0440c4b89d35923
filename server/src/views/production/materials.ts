import {formatQty, materialShortage, type ProductionMaterial} from '@wdm/domain';
import type {Db} from '../../db';
import {type ProductionOrderRow, readMaterials} from '../../modules/production';
import {stockFigures} from '../../modules/stock';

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
  const stockOf = await stockFigures(db, ids);
  const claimed = await claimedByOtherRuns(db, order.id);
  return materials.map(({qty, usedQty, wholeUnits, archivedAt: _, ...product}) => {
    const available = stockOf(product.productId).available - (claimed.get(product.productId) ?? 0n);
    return {
      ...product,
      wholeUnits: wholeUnits === 1n,
      qty: formatQty(qty),
      usedQty: usedQty === null ? null : formatQty(usedQty),
      available: formatQty(available),
      shortQty: formatQty(order.status === 'done' ? 0n : materialShortage(qty, available)),
    };
  });
}
