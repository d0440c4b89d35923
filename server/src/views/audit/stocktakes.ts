import {sql} from 'kysely';
import type {Db} from '../../db';
import {type AuditRules, brokenRules} from './rules';

const RULES: AuditRules = {
  "A stocktake's line differs from its count": sql`
    select distinct sku as name from stocktake_lines as line
    where finding in ('different', 'matching') and not exists (
      select 1 from stocktake_counts where "stocktakeId" = line."stocktakeId" and "productId" = line."productId"
        and "qtyCounted" = "qtyExpected" + difference)`,
  "A stocktake's difference was not booked": sql`
    select distinct sku as name from (
      select "productId", difference from stocktake_lines where difference <> 0
      except select "productId", qty from stock_movements where cause = 'count'
    ) as unbooked join products on products.id = unbooked."productId"`,
  'A stocktake lacks counts or lines': sql`
    select 'started ' || "startedAt" as name from stocktakes
    where "countedCount" <> (select count(distinct "productId") from stocktake_counts
                             where "stocktakeId" = stocktakes.id and "qtyCounted" is not null)
      or id not in (select "importId" from import_batches) and case when "postedAt" is null then 0 else "countedCount" end
        <> (select count(*) from stocktake_lines where "stocktakeId" = stocktakes.id and finding <> 'uncounted')`,
};

export const auditStocktakes = (db: Db): Promise<string[]> => brokenRules(db, RULES);
