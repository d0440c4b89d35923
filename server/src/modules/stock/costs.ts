import type {Cost} from '@wdm/domain';
import {type RawBuilder, sql} from 'kysely';

type Sql = RawBuilder<unknown>;

export const presentCost = (productId: Sql) => sql<Cost>`coalesce(
  (select "averageCost" from stock_levels as costed where costed."productId" = ${productId}),
  (select "openingCost" from products as opened where opened.id = ${productId}))`;

/** A product's average cost before the movements that `areLater` picks out, which must name their first day. */
export const costBefore = (productId: Sql, areLater: Sql) => sql<Cost>`nullif(coalesce(
  (select coalesce("costBefore", -1) from stock_movements
   where stock_movements."productId" = ${productId} and ${areLater} order by day, at, stock_movements.id limit 1),
  ${presentCost(productId)}), -1)`;

/** Each delivered sales line, with the cost of its moment. Narrow it by `rootLineId`. */
export const COSTED_DELIVERIES = sql<{rootLineId: string; at: string; qty: bigint; unitCost: Cost}>`(
  select part."rootLineId", visit."deliveredAt" as at, part."qtyDelivered" as qty, (
    select max(case when kind = 'delivery' and cost is not null then "unitCost" end) from stock_movements as sold
    where sold."productId" = part."productId" and sold.day = visit."deliveredDay" and sold."orderLineId" = part.id
  ) as "unitCost"
  from order_lines as part cross join orders as visit
  where visit.id = part."orderId" and part."orderType" = 'sales' and part."qtyDelivered" > 0)`;
