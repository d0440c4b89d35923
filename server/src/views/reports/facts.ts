import type {DayRange, OutstandingKind} from '@wdm/domain';
import {sql, type RawBuilder} from 'kysely';
import {isPostgres, type Db} from '../../db';
import type {ReportContext} from './scope';

// Each definition is written once, as a query of facts. A figure adds its facts up, a breakdown groups them and
// a drill-down lists them, so the three always agree. A `cross join` tells SQLite to start from the left table.

/** What every fact has. `driverId` is empty where there is no driver. */
export interface Fact {
  orderId: string;
  partyId: string;
  driverId: string;
  productId: string;
  day: string;
  value: bigint;
}

export type Facts<Extra = unknown> = RawBuilder<Fact & Extra>;

export const within = (column: string, {from, to}: DayRange) => sql`${sql.ref(column)} between ${from} and ${to}`;

/** Goods received from suppliers, or signed for by customers. */
export const movedGoods = (kind: 'receipt' | 'delivery', range: DayRange): Facts<{qty: bigint}> => sql`
  select "orderId", "partyId", coalesce("driverId", '') as "driverId", "productId", day,
    coalesce(value, 0) as value, ${sql.raw(kind === 'delivery' ? '-qty' : 'qty')} as qty
  from stock_movements
  where kind = ${kind} and ${within('day', range)}`;

const outstandingOf = (kind: OutstandingKind, range: DayRange) => sql`
  select item."orderId", item."partyId", coalesce(o."driverId", '') as "driverId", item."productId", item.day,
    item.amount as value, coalesce(item.reason, '') as cause
  from outstanding as item cross join orders as o
  where item.kind = ${kind} and ${within('item.day', range)} and o.id = item."orderId"`;

/** A return counts against the driver who delivered the goods. A rejected one does not count. */
export const returnedGoods = (range: DayRange): Facts<{cause: string}> =>
  sql`${outstandingOf('returned', range)} and coalesce(item.outcome, '') <> 'reject'`;

/** Lines that a customer got short, on first orders and follow-ups alike. */
export const shortGoods = (range: DayRange): Facts<{cause: string}> =>
  sql`${outstandingOf('remainder_next_day', range)} and o.type = 'sales'`;

export interface Outcome {
  filledValue: bigint;
  /** 1 or 0, so that they can be added up. */
  onTime: bigint;
  inFull: bigint;
}

// A visit that handed nothing over does not count, but its follow-up may still make the promised day.
const ON_TIME = sql`
  case when o."deliveredDay" <= o."promisedDate" and (
    o."deliveredTotal" > 0 or exists (
      select 1 from order_lines as asked
      join order_lines as part on part."rootLineId" = asked.id
      join orders as visit on visit.id = part."orderId"
      where asked."orderId" = o.id and part."qtyDelivered" > 0 and visit."deliveredDay" <= o."promisedDate"
    )
  ) then 1 else 0 end`;

// A supplier's excess of one product does not make up for another.
const LINE_FILLED = sql`
  case when line."deliveredAmount" > line.amount then line.amount else coalesce(line."deliveredAmount", 0) end`;
const LINE_OF_ORDER = sql`line."orderId" = o.id and line."removedAt" is null`;

/** First orders promised for a day in the range, now delivered or past that day. `byProduct` splits each by product. */
export function dueOrders(
  {today}: ReportContext,
  type: 'sales' | 'purchase',
  range: DayRange,
  byProduct = false,
): Facts<Outcome> {
  const order = sql`
    o.id as "orderId", o."partyId", coalesce(o."driverId", '') as "driverId", o."promisedDate" as day,
    ${ON_TIME} as "onTime"`;
  const isDue = sql`
    o.type = ${type} and o."parentOrderId" is null and ${within('o.promisedDate', range)}
    and o.status not in ('draft', 'cancelled')
    and (o."stoppedAt" is null or o."stopCause" <> 'customer_wish')
    and (o."deliveredDay" is not null or o."promisedDate" < ${today})`;

  if (byProduct) {
    // Grouped by the id alone, SQLite would walk through every order ever placed to save itself a sort.
    return sql`
      select ${order}, line."productId", sum(line.amount) as value, sum(${LINE_FILLED}) as "filledValue",
        min(case when line."qtyDelivered" >= line."qtyOrdered" then 1 else 0 end) as "inFull"
      from orders as o cross join order_lines as line
      where ${isDue} and ${LINE_OF_ORDER}
      group by o."promisedDate", o.id, line."productId"`;
  }
  const filled =
    type === 'sales'
      ? sql`coalesce(o."deliveredTotal", 0)`
      : sql`(select sum(${LINE_FILLED}) from order_lines as line where ${LINE_OF_ORDER})`;
  return sql`
    select ${order}, o.total as value, ${filled} as "filledValue",
      case when o."deliveredDay" is not null and o."shortLines" = 0 then 1 else 0 end as "inFull"
    from orders as o
    where ${isDue}`;
}

export interface LeadTimes {
  secondsToCheck: bigint;
  secondsToDeliver: bigint;
}

/** Never negative: a phone's clock can put a signature before the check. */
function secondsBetween(db: Db, start: string, end: string) {
  const [from, to] = [sql.ref(start), sql.ref(end)];
  return isPostgres(db)
    ? sql`greatest(0, floor(date_part('epoch', ${to}::timestamptz)) - floor(date_part('epoch', ${from}::timestamptz)))::bigint`
    : sql`max(0, unixepoch(${to}) - unixepoch(${from}))`;
}

/** First sales orders delivered in the range. A signature for nothing is no delivery. */
export const deliveredOrders = ({db}: ReportContext, range: DayRange): Facts<LeadTimes> => sql`
  select id as "orderId", "partyId", coalesce("driverId", '') as "driverId", "deliveredDay" as day,
    "deliveredTotal" as value,
    ${secondsBetween(db, 'placedAt', 'checkedAt')} as "secondsToCheck",
    ${secondsBetween(db, 'checkedAt', 'deliveredAt')} as "secondsToDeliver"
  from orders
  where type = 'sales' and "parentOrderId" is null and ${within('deliveredDay', range)} and "deliveredTotal" > 0`;
