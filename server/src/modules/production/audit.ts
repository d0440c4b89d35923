import {sql} from 'kysely';
import type {Db} from '../../db';

/** A finished run's movements are exactly what it made and used, and an unfinished run has none. */
export async function auditProduction(db: Db): Promise<string[]> {
  const {rows} = await sql<{code: string; sku: string}>`
    select code, sku
    from (
      select id as run, "productId" as product, "producedQty" as qty from production_orders where status = 'done'
      union all
      select "productionOrderId", "productId", -"usedQty" from production_materials where "usedQty" is not null
      union all
      select "productionOrderId", "productId", -qty from stock_movements
      where kind in ('production_output', 'production_use')
    ) as entries
    join production_orders on production_orders.id = run
    join products on products.id = product
    group by code, sku
    having sum(qty) <> 0
    order by code, sku`.execute(db);
  return rows.map(({code, sku}) => `Production order ${code}: the stock moved for ${sku} is not what it made or used`);
}
