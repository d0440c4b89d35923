import {
  DomainError,
  formatAmount,
  type Page,
  type RecordList,
  type ReportRecord,
  type reportRoutes,
  type RouteRequest,
} from '@wdm/domain';
import {type RawBuilder, sql} from 'kysely';
import {mapPage, pageInOrder} from '../../db';
import {spellingsOf} from './causes';
import {
  deliveredOrders,
  dueOrders,
  type Fact,
  type LeadTimes,
  movedGoods,
  type Outcome,
  returnedGoods,
  shortGoods,
} from './facts';
import type {ReportContext} from './scope';

type Request = RouteRequest<typeof reportRoutes.reportRecords>['query'];

const OUTCOME = ['filledValue', 'onTime', 'inFull'];
const MISSED = {late: sql`"onTime" = 0`, short: sql`"inFull" = 0`, either: sql`"onTime" * "inFull" = 0`};

/** Each list's facts, and the columns that it shows besides the value. */
const sourceOf = (ctx: ReportContext, request: Request): [RawBuilder<Fact>, string[]] =>
  (
    ({
      inbound: [movedGoods('receipt', request), []],
      outbound: [movedGoods('delivery', request), []],
      shortfalls: [shortGoods(request), []],
      returns: [returnedGoods(request), []],
      due: [dueOrders(ctx, 'sales', request, request.productId !== undefined), OUTCOME],
      purchasesDue: [dueOrders(ctx, 'purchase', request, request.productId !== undefined), OUTCOME],
      delivered: [deliveredOrders(ctx, request), ['secondsToCheck', 'secondsToDeliver']],
    }) satisfies Record<RecordList, [RawBuilder<Fact>, string[]]>
  )[request.list];

async function conditionsOf(ctx: ReportContext, request: Request) {
  const {list, missed, cause, productId} = request;
  const misfit = (filter: string) => new DomainError('invalid_input', {detail: `${filter} does not apply to ${list}`});
  const conditions = [sql`1 = 1`];
  if (productId !== undefined && list === 'delivered') throw misfit('productId');
  for (const column of ['driverId', 'partyId', 'productId'] as const) {
    if (request[column] !== undefined) conditions.push(sql`${sql.ref(column)} = ${request[column]}`);
  }
  if (missed) {
    if (list !== 'due' && list !== 'purchasesDue') throw misfit('missed');
    conditions.push(MISSED[missed]);
  }
  if (cause !== undefined) {
    if (list !== 'shortfalls' && list !== 'returns') throw misfit('cause');
    conditions.push(sql`cause in (${sql.join(await spellingsOf(ctx, request, list, cause))})`);
  }
  return sql.join(conditions, sql` and `);
}

/** The facts behind a figure, gathered by order. */
export async function listRecords(ctx: ReportContext, request: Request): Promise<Page<ReportRecord>> {
  const [facts, columns] = sourceOf(ctx, request);
  const sums = ['value', ...columns].map(column => sql`sum(${sql.ref(column)}) as ${sql.id(column)}`);
  const byOrder = sql<Pick<Fact, 'orderId' | 'day' | 'value'> & Partial<Outcome & LeadTimes>>`(
    select "orderId", max(day) as day, ${sql.join(sums)}
    from (${facts}) as facts
    where ${await conditionsOf(ctx, request)}
    group by "orderId"
  )`;
  const records = ctx.db
    .selectFrom(byOrder.as('record'))
    .selectAll('record')
    .select(eb => {
      // For a join, PostgreSQL would read every order before it cuts the page.
      const order = eb.selectFrom('orders').whereRef('orders.id', '=', 'record.orderId');
      return [
        order.select('code').$asScalar().as('code'),
        order.select('deliveredDay').as('deliveredDay'),
        order.innerJoin('parties', 'parties.id', 'partyId').select('name').$asScalar().as('partyName'),
      ];
    });
  const page = await pageInOrder(records, request, ['record.day', 'record.orderId'], 'desc');

  const money = (amount: bigint) => formatAmount(amount, ctx.currency);
  return mapPage(page, ({orderId, code, partyName, day, value, deliveredDay, filledValue, ...row}) => ({
    orderId,
    code,
    partyName,
    day,
    value: money(value),
    due:
      filledValue === undefined
        ? null
        : {deliveredDay, filledValue: money(filledValue), onTime: row.onTime === 1n, inFull: row.inFull === 1n},
    times:
      row.secondsToCheck === undefined
        ? null
        : {secondsToCheck: Number(row.secondsToCheck), secondsToDeliver: Number(row.secondsToDeliver)},
  }));
}
