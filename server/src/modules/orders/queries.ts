import {
  DomainError,
  ORDER_TYPES,
  type Order,
  type orderRoutes,
  type OrderSummary,
  type OrderView,
  type Page,
  type RouteRequest,
} from '@wdm/domain';
import {sql, type SqlBool} from 'kysely';
import type {Context} from '../../context';
import {pageById, prepared, toPage, type PageRequest, type Slots} from '../../db';
import {matchesWords} from '../catalogue/listing';
import {scopeOf, visibleTo, within, type Scope} from './access';
import {detailQuery, toDetails} from './detail';
import {CODE_PREFIXES} from './insertOrder';
import {summaryQuery, toSummary} from './summary';

type OrderFilter = RouteRequest<typeof orderRoutes.listOrders>['query'];

/** The codes that "SO-1042", "so 1042" or "1042" can mean. */
export function codesMeantBy(q: string): string[] {
  const [, prefix, number] = /^#?([a-z]{2})?[\s-]*(\d{1,12})$/i.exec(q) ?? [];
  if (number === undefined) return [];
  return (prefix ? [prefix.toUpperCase()] : Object.values(CODE_PREFIXES)).map(each => `${each}-${number}`);
}

const pastCursor = (column: string, direction: '<' | '>', cursor: string | undefined) => {
  const [value = '', id = ''] = cursor?.split('_') ?? [];
  return cursor
    ? sql<SqlBool>`(${sql.ref(column)}, orders.id) ${sql.raw(direction)} (${value}, ${id})`
    : sql<SqlBool>`true`;
};

async function matchSearch(ctx: Context, q: string) {
  const codes = codesMeantBy(q);
  const byCode =
    codes.length > 0 ? await ctx.db.selectFrom('orders').select('id').where('code', 'in', codes).execute() : [];
  if (byCode.length > 0) return {column: 'orders.id', ids: byCode.map(order => order.id)} as const;
  return {
    column: 'orders.partyId',
    ids: ctx.db.selectFrom('parties').select('id').where(matchesWords('search', q)),
  } as const;
}

export async function listOrders(ctx: Context, filter: OrderFilter): Promise<Page<OrderSummary>> {
  const {type, status, view, parentOrderId, partyId, q, limit, cursor} = filter;
  let query = summaryQuery(ctx.db).where(visibleTo(ctx.user));
  // The status and working-list indexes start with the type.
  if (type) query = query.where('orders.type', '=', type);
  else if (status || view) query = query.where('orders.type', 'in', ORDER_TYPES);
  if (status) query = query.where('orders.status', '=', status);
  if (parentOrderId) query = query.where('orders.parentOrderId', '=', parentOrderId);
  if (partyId) query = query.where('orders.partyId', '=', partyId);
  if (q) {
    const {column, ids} = await matchSearch(ctx, q);
    query = query.where(column, 'in', ids);
  }

  let page;
  if (view) {
    query = query.where('orders.stage', 'is not', null).where(pastCursor('orders.dueDate', '>', cursor));
    if (view === 'late') query = query.where('orders.dueDate', '<', ctx.today);
    else if (view !== 'open') query = query.where('orders.stage', '=', view);
    const rows = await query
      .orderBy('orders.dueDate')
      .orderBy('orders.id')
      .limit(limit + 1)
      .execute();
    page = toPage(rows, limit, row => `${row.dueDate}_${row.id}`);
  } else {
    page = await pageById(query, filter, 'orders.id');
  }
  return {...page, items: page.items.map(row => toSummary(ctx, row))};
}

export async function countOrders({db, today}: Context, type: 'sales' | 'purchase') {
  const groups = await db
    .selectFrom('orders')
    .select(({fn}) => ['stage', 'dueDate', fn.countAll().as('count')])
    .where('type', '=', type)
    .where('stage', 'is not', null)
    .groupBy(['dueDate', 'stage'])
    .execute();
  const counts: Record<OrderView, number> = {open: 0, to_check: 0, to_assign: 0, on_the_road: 0, late: 0};
  for (const {stage, dueDate, count} of groups) {
    counts.open += Number(count);
    if (stage) counts[stage] += Number(count);
    if (dueDate < today) counts.late += Number(count);
  }
  return counts;
}

const orderInScope = prepared((db, {id, scope}: Slots<{id: string; scope: Scope}>) =>
  detailQuery(db).where('orders.id', '=', id).where(within(scope)),
);

export async function getOrder(ctx: Context, id: string): Promise<Order> {
  const rows = await orderInScope(ctx.db, {id, scope: scopeOf(ctx.user)});
  const [order] = await toDetails(ctx, rows);
  if (!order) throw new DomainError('order_not_found');
  return order;
}

export async function listDeliveries(ctx: Context, {limit, cursor, delivered}: PageRequest & {delivered?: string}) {
  const own = detailQuery(ctx.db)
    .where(visibleTo(ctx.user))
    .limit(limit + 1);
  const isPast = delivered === 'true';
  const [column, direction] = isPast ? (['orders.deliveredAt', 'desc'] as const) : (['orders.dueDate', 'asc'] as const);
  const rows = await own
    .where(isPast ? 'orders.deliveredAt' : 'orders.stage', 'is not', null)
    .where(pastCursor(column, isPast ? '<' : '>', cursor))
    .orderBy(column, direction)
    .orderBy('orders.id', direction)
    .execute();
  const page = toPage(rows, limit, row => `${isPast ? row.deliveredAt : row.dueDate}_${row.id}`);
  return {...page, items: await toDetails(ctx, page.items)};
}

export async function findOrderByQr(ctx: Context, qrToken: string): Promise<string> {
  const order = await ctx.db
    .selectFrom('orders')
    .select('id')
    .where('qrToken', '=', qrToken)
    .where(visibleTo(ctx.user))
    .executeTakeFirst();
  if (!order) throw new DomainError('order_not_found');
  return order.id;
}
