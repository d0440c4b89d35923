import {sql} from 'kysely';
import type {Db} from '../../db';
import {type AuditRules, brokenRules} from './rules';

const RULES: AuditRules = {
  "A production order's stock movements differ from what it made and used": sql`
    select distinct code as name
    from (
      select id as run, "productId" as product, "producedQty" as qty from production_orders where status = 'done'
      union all
      select "productionOrderId", "productId", -"usedQty" from production_materials where "usedQty" is not null
      union all
      select "productionOrderId", "productId", -qty from stock_movements
      where kind in ('production_output', 'production_use')
    ) as entries
    join production_orders on production_orders.id = run
    group by code, product
    having sum(qty) <> 0`,
};

export const auditProduction = (db: Db): Promise<string[]> => brokenRules(db, RULES);
