import {sql} from 'kysely';
import type {Db} from '../../db';
import {type AuditRules, brokenRules} from './rules';

const linesOfPosted = sql`
  select distinct sku || ', posted ' || "postedAt" as name
  from stocktake_lines as line join stocktakes on stocktakes.id = line."stocktakeId"`;

const RULES: AuditRules = {
  "A stocktake's line differs from its count": sql`
    ${linesOfPosted} where finding in ('different', 'matching') and not exists (
      select 1 from stocktake_counts where "stocktakeId" = line."stocktakeId" and "productId" = line."productId"
        and "qtyCounted" = "qtyExpected" + difference)`,
  "A stocktake's difference was not booked": sql`
    ${linesOfPosted} where difference <> 0 and (line."productId", difference) not in (
      select "productId", qty from stock_movements where cause = 'count')`,
  'A stocktake lacks counts or lines': sql`
    select 'started ' || "startedAt" as name from stocktakes
    where "countedCount" <> (select count(distinct "productId") from stocktake_counts
                             where "stocktakeId" = stocktakes.id and "qtyCounted" is not null)
      or case when "postedAt" is null then 0 else "countedCount" end
        <> (select count(*) from stocktake_lines where "stocktakeId" = stocktakes.id and finding <> 'uncounted')`,
};

export const auditStocktakes = (db: Db): Promise<string[]> => brokenRules(db, RULES);
