import {type Cost, costOf, costPerUnit, formatAmount, formatCost, formatPrice, type RunCost, sum} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import type {ProductionOrderRow} from '../../modules/production';
import {presentCost} from '../../modules/stock';

/** A finished run's materials cost what they did when it used them. An unfinished one is estimated at today's costs. */
export async function costOfRun(
  {db, settings: {currency}}: Context,
  run: ProductionOrderRow & {salePrice: bigint},
): Promise<RunCost | null> {
  const whenUsed = sql<Cost>`(
    select "unitCost" from stock_movements
    where "productId" = products.id and day >= ${run.finishedDay} and "productionOrderId" = ${run.id} order by day limit 1)`;
  const qty = sql<bigint>`coalesce("usedQty", qty)`;
  const materials = await db
    .selectFrom('production_materials')
    .innerJoin('products', 'products.id', 'productId')
    .select(['productId', qty.as('qty'), (run.finishedDay ? whenUsed : presentCost(sql`products.id`)).as('unitCost')])
    .where('productionOrderId', '=', run.id)
    .where(qty, '>', 0n)
    .orderBy('position')
    .execute();
  if (materials.every(material => material.unitCost === null)) return null;

  const costs = materials.map(material => ({productId: material.productId, cost: costOf(material, currency)}));
  const known = costs.flatMap(({cost}) => cost ?? []);
  const unitCost = costPerUnit(materials, run.producedQty ?? run.plannedQty);
  return {
    materials: costs.map(({productId, cost}) => ({productId, cost: formatCost(cost, currency)})),
    total: known.length < costs.length ? null : formatAmount(sum(known), currency),
    salePrice: formatPrice(run.salePrice, currency),
    unit:
      unitCost === null
        ? null
        : {
            cost: formatPrice(unitCost, currency),
            margin: formatPrice(run.salePrice - unitCost, currency),
            marginRate: Number(run.salePrice - unitCost) / Number(run.salePrice),
          },
  };
}
