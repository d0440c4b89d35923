import {formatQty} from '@wdm/domain';
import {type RawBuilder, sql} from 'kysely';
import type {Db} from '../../db';
import {type AuditRules, brokenRules} from './rules';

/** Names the products for which these signed quantities, each under a `part`, do not cancel out. */
const unevenProducts = (sides: RawBuilder<unknown>) => sql<{name: string}>`
  select distinct sku as name
  from (select "productId" from (${sides}) as sides group by "productId", part having sum(qty) <> 0) as uneven
  join products on products.id = uneven."productId"`;

const RULES: AuditRules = {
  "A product's places differ from its recorded changes of place": unevenProducts(sql`
    select "productId", place as part, qty from stock_movements
    union all select "productId", "toPlace", qty from place_changes
    union all select "productId", "fromPlace", -qty from place_changes
    union all select "productId", 'shelf', loaded + "toComeBack" + damaged - "onHand" from stock_levels
    union all select "productId", 'loaded', -loaded from stock_levels
    union all select "productId", 'toComeBack', -"toComeBack" from stock_levels
    union all select "productId", 'damaged', -damaged from stock_levels`),
  'What is loaded differs from the loads of the open orders': unevenProducts(sql`
    select "productId", '' as part, "qtyLoaded" as qty from order_lines where pending = 'sales' and "qtyLoaded" > 0
    union all select "productId", '', -loaded from stock_levels`),
  'What is to come back differs from the list of those goods': unevenProducts(sql`
    select "productId", case when reason = 'damaged' then 'damaged' else 'sound' end as part, qty
      from van_items where "settledAt" is null
    union all select "productId", 'sound', -"toComeBack" from stock_levels
    union all select "productId", 'damaged', -damaged from stock_levels`),
  'What was loaded is neither delivered nor accounted for as coming back': unevenProducts(sql`
    select "productId", id as part, "qtyLoaded" - coalesce("qtyDelivered", 0) as qty from order_lines
      where pending is null and "qtyLoaded" > coalesce("qtyDelivered", 0)
    union all select "productId", "orderLineId", -qty from van_items where coalesce(outcome, '') <> 'void'`),
};

async function auditOnHand(db: Db): Promise<string[]> {
  const {rows} = await sql<{sku: string; held: bigint; moved: bigint}>`
    select sku, sum(held) as held, sum(moved) as moved from (
      select "productId", 0 as held, qty as moved from stock_movements
      union all select "productId", "onHand", 0 from stock_levels
    ) as sides join products on products.id = "productId" group by sku having sum(held) <> sum(moved)`.execute(db);
  return rows.map(
    ({sku, held, moved}) =>
      `Product ${sku}: stock on hand is ${formatQty(held)}, but its movements add up to ${formatQty(moved)}`,
  );
}

export const auditStock = async (db: Db): Promise<string[]> => [
  ...(await auditOnHand(db)),
  ...(await brokenRules(db, RULES)),
];
