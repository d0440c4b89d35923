import {type Cost, currencyDecimals, type DayRange, type LossCause, PRICE_DECIMALS, QTY_DECIMALS} from '@wdm/domain';
import {type RawBuilder, sql} from 'kysely';
import {COSTED_DELIVERIES} from '../../modules/stock';
import {type Facts, within} from './facts';
import type {ReportContext} from './scope';

export interface Costed {
  /** Tells the lines of one list apart. */
  id: string;
  qty: bigint;
  cost: Cost;
}

/** Returns that were credited, on the day on which they were made, at what their chain's deliveries had cost. */
function creditedReturns({currency}: ReportContext, range: DayRange) {
  const toMinorUnit = sql.lit(10 ** (QTY_DECIMALS + PRICE_DECIMALS - currencyDecimals(currency)));
  return sql`(
    select line.id, item."orderId", item."partyId", item."productId", item.day, item.qty, item.outcome, item.reason,
      line.amount as value, (
        select case when count("unitCost") = count(*) then
          cast(round(round(sum(1.0 * qty * "unitCost") / sum(qty)) * item.qty / ${toMinorUnit}) as bigint) end
        from ${COSTED_DELIVERIES} as delivery where "rootLineId" = item."rootLineId" and at <= item."resolvedAt"
      ) as cost
    from outstanding as item cross join order_lines as line
    where item.kind = 'returned' and ${within('item.day', range)} and item.outcome in ('restock', 'write_off')
      and line.id = item."orderLineId") as returned`;
}

/**
 * Goods sold, and below 0 those credited. `traded` is a quantity in which the two do not cancel out.
 * `byLine` joins each delivery with its corrections, which a total has no need of.
 */
export function soldGoods(ctx: ReportContext, range: DayRange, byLine = false): Facts<Costed & {traded: bigint}> {
  const of = (joined: 'sum' | 'max', column: string) => sql.raw(byLine ? `${joined}("${column}")` : `"${column}"`);
  const shared = ['orderId', 'partyId', 'productId', 'day'].map(
    column => sql`${of('max', column)} as ${sql.id(column)}`,
  );
  return sql`
    select "orderLineId" as id, ${sql.join(shared)}, -${of('sum', 'qty')} as qty, -${of('sum', 'qty')} as traded,
      ${of('sum', 'value')} as value, -${of('sum', 'cost')} as cost
    from stock_movements where kind = 'delivery' and ${within('day', range)}
    ${byLine ? sql`group by "orderLineId" having sum(qty) <> 0` : sql``}
    union all
    select id, "orderId", "partyId", "productId", day, -qty, qty, -value, -cost from ${creditedReturns(ctx, range)}`;
}

export const BELOW_COST = sql<boolean>`qty > 0 and value < cost`;

export interface Loss extends Costed {
  cause: LossCause;
  productId: string;
  orderId: string | null;
  day: string;
  reason: string | null;
}

/** Each loss with its corrections. What a count found is a loss below 0; stock added by hand is none. */
export const lostGoods = (ctx: ReportContext, range: DayRange): RawBuilder<Loss> => sql`
  select min(id) as id, coalesce(cause, 'by_hand') as cause, "productId", max("orderId") as "orderId", max(day) as day,
    max(reason) as reason, -sum(qty) as qty, -sum(cost) as cost
  from stock_movements
  where kind = 'adjustment' and ${within('day', range)} and (cause <> 'opening' or cause is null and qty < 0)
  group by at, cause, "productId", case when cause is null then id else "orderLineId" end
  having sum(qty) <> 0
  union all
  select id, 'returned', "productId", "orderId", day, reason, qty, cost
  from ${creditedReturns(ctx, range)} where outcome = 'write_off'`;
