import {netOf, stageOf} from '@wdm/domain';
import {sql} from 'kysely';
import {type Db, everyRow} from '../../db';
import {readSettings} from '../../modules/settings';
import {type AuditRules, brokenRules} from './rules';

/** Accepting a signature puts a line that was lowered meanwhile back up to what was signed for. */
const RAISED_TO_A_SIGNATURE = sql`exists (
  select 1 from submissions
  where submissions."orderId" = orders.id and submissions."signatureId" = orders."signatureId"
    and "qtyDelivered" = "qtyOrdered")`;

const ofLines = (figure: string) =>
  sql.raw(`(select coalesce(${figure}, 0) from order_lines where "orderId" = orders.id and "removedAt" is null)`);

// A correction bills for its whole family of orders at once.
const UNCORRECTED = sql`"rootOrderId" not in (
  select "rootOrderId" from order_events join orders on orders.id = "orderId" where kind = 'corrected')`;

const RULES: AuditRules = {
  "An order's totals differ from its lines": sql`
    select code as name from orders
    where total <> ${ofLines('sum(amount)')} or "lineCount" <> ${ofLines('count(*)')}
      or coalesce("deliveredTotal", 0) <> ${ofLines('sum("deliveredAmount")')}`,
  'Reserved or incoming stock differs from the open orders': sql`
    select distinct code as name from order_lines join orders on orders.id = "orderId"
    where coalesce(pending, '') <> case when stage is not null and "removedAt" is null then type else '' end`,
  'A follow-up or return has another tax rate than its first order': sql`
    select distinct code as name from order_lines as line join orders on orders.id = line."orderId"
    join order_lines as root on root.id = line."rootLineId" where line."taxRate" <> root."taxRate"`,

  'A delivered order has no signature': sql`
    select code as name from orders left join signatures on signatures.id = "signatureId"
    where status = 'delivered' and "filedAt" is null`,
  'What was invoiced differs from what was signed for': sql`
    select code as name from orders
    where (select coalesce(sum(total - tax), 0) from invoices where "orderId" = orders.id)
      <> case when status = 'delivered' then "deliveredTotal" else 0 end and ${UNCORRECTED}`,
  'What was credited differs from what was returned': sql`
    select code as name from orders left join (
      select "orderId", sum(amount - tax) as credited from credits where kind = 'credit_note' group by "orderId"
    ) as notes on notes."orderId" = orders.id
    where type = 'return'
      and coalesce(credited, 0) <> ${ofLines('sum(case when "qtyCredited" > 0 then amount end)')} and ${UNCORRECTED}`,
  'What was billed after a correction differs from what was delivered and kept': sql`
    select code as name from orders where id in (
      select "rootOrderId" from (
        select "orderId", total - tax as amount from invoices
        union all select "orderId", tax - amount from credits where kind = 'credit_note'
        union all select "orderId", case when "qtyCredited" > 0 then amount else -"deliveredAmount" end
          from order_lines where "orderType" <> 'purchase'
      ) as sides join orders on orders.id = "orderId" group by "rootOrderId" having sum(amount) <> 0)`,
  'Stock movements differ from what was received, delivered or restocked': sql`
    select distinct code as name from (
      select "orderId" from (
        select "orderId", "productId", kind, -qty as qty, -coalesce(value, 0) as value from stock_movements
          where kind in ('receipt', 'delivery', 'restock')
        union all select "orderId", "productId", 'receipt', "qtyDelivered", "deliveredAmount" from order_lines
          where "orderType" = 'purchase' and "qtyDelivered" > 0
        union all select "orderId", "productId", 'delivery', -"qtyDelivered", "deliveredAmount" from order_lines
          where "orderType" = 'sales' and "qtyDelivered" > 0
        union all select item."orderId", item."productId", 'restock', qty, line.amount
          from outstanding as item join order_lines as line on line.id = "orderLineId" where outcome = 'restock'
      ) as sides group by "orderId", "productId", kind having sum(qty) <> 0 or sum(value) <> 0
    ) as uneven join orders on orders.id = uneven."orderId"`,
  'Ordered is not delivered plus open and closed remainders': sql`
    select distinct code as name from order_lines as line join orders on orders.id = line."orderId"
    where status = 'delivered' and line.id = line."rootLineId" and line."removedAt" is null
      and coalesce(line."qtyRequested", line."qtyOrdered")
        <> (select sum("qtyDelivered" - coalesce("qtyOrdered" - "qtyRequested", 0)) from order_lines where "rootLineId" = line.id)
        + (select coalesce(sum(qty), 0) from outstanding
           where "rootLineId" = line.id and kind = 'remainder_next_day' and (outcome is null or outcome = 'closed'))`,
  'An open remainder is not on an open follow-up': sql`
    select distinct code as name from outstanding join orders on orders.id = outstanding."orderId"
    left join order_lines as next on next.id = "followUpLineId"
    where "resolvedAt" is null and kind = 'remainder_next_day' and (next.pending is null or coalesce(next."qtyRequested", next."qtyOrdered") <> qty)`,
  'A weighed line is not ordered as it was counted, or is beyond any tolerance': sql`
    select distinct code as name from order_lines join orders on orders.id = "orderId"
    where "qtyRequested" is not null
      and ("qtyOrdered" <> coalesce("qtyLoaded", "qtyDelivered", 0) or 2 * abs("qtyOrdered" - "qtyRequested") > "qtyRequested")
      and not ${RAISED_TO_A_SIGNATURE}`,
  'More was returned than delivered': sql`
    select distinct code as name from outstanding as item join orders on orders.id = item."orderId"
    where kind = 'returned' and
      (select sum(qty) from outstanding
       where "rootLineId" = item."rootLineId" and kind = 'returned' and coalesce(outcome, '') <> 'reject')
      > (select sum("qtyDelivered") from order_lines where "rootLineId" = item."rootLineId")`,
};

/** Money is multiplied here and not in SQL, where the products could overflow. */
async function auditLines(db: Db): Promise<string[]> {
  const {currency} = await readSettings(db);
  const problems = new Set<string>();
  const lines = db
    .selectFrom('order_lines as line')
    .innerJoin('orders', 'orders.id', 'line.orderId')
    .select(['line.id', 'qtyOrdered', 'qtyBefore', 'qtyDelivered', 'unitPrice', 'amount', 'deliveredAmount'])
    .select(['code', 'type', 'status', 'stage', 'stoppedAt']);
  for await (const line of everyRow(lines, 'line.id')) {
    if (line.stage !== stageOf(line)) problems.add(`An order is on the wrong working list: ${line.code}`);
    if (line.type === 'return') continue;
    const worth = (qty: bigint) => netOf({qty, qtyBefore: line.qtyBefore, unitPrice: line.unitPrice}, currency);
    if (line.amount !== worth(line.qtyOrdered) || (line.deliveredAmount ?? 0n) !== worth(line.qtyDelivered ?? 0n)) {
      problems.add(`A line's amount is not its quantity times its price: ${line.code}`);
    }
  }
  return [...problems];
}

export const auditOrders = async (db: Db): Promise<string[]> => [
  ...(await brokenRules(db, RULES)),
  ...(await auditLines(db)),
];
