import {
  DomainError,
  ORDER_TYPES,
  type Order,
  type orderRoutes,
  type OrderStage,
  type OrderSummary,
  type OrderView,
  type Page,
  type RouteRequest,
} from '@wdm/domain';
import {sql, type SqlBool} from 'kysely';
import type {Context} from '../../context';
import {oneMoreThan, prepared, toPage, type Db, type PageRequest, type Slots} from '../../db';
import {pageText, type JsonText} from '../../jsonText';
import {mapPage, matchesPatterns, wordPatterns} from '../catalogue/listing';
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

interface Place<Text = string> {
  value: Text;
  id: Text;
}

function placeOf(cursor: string): Place {
  const [value = '', id = ''] = cursor.split('_');
  return {value, id};
}

const past = (column: string, direction: '<' | '>', {value, id}: Place<unknown>) =>
  sql<SqlBool>`(${sql.ref(column)}, orders.id) ${sql.raw(direction)} (${value}, ${id})`;

interface Selection extends Pick<OrderFilter, 'type' | 'status' | 'parentOrderId' | 'partyId' | 'limit'> {
  scope: Scope;
  ids?: string[];
  partyPatterns?: string[];
}

function selectOrders(db: Db, selection: Slots<Selection>) {
  const {scope, type, status, parentOrderId, partyId, ids, partyPatterns, limit} = selection;
  let query = summaryQuery(db).where(within(scope)).limit(oneMoreThan(limit));
  if (type) query = query.where('orders.type', '=', type);
  if (status) query = query.where('orders.status', '=', status);
  if (parentOrderId) query = query.where('orders.parentOrderId', '=', parentOrderId);
  if (partyId) query = query.where('orders.partyId', '=', partyId);
  if (ids) query = query.where('orders.id', 'in', ids);
  if (!partyPatterns) return query;
  const parties = db.selectFrom('parties').select('id').where(matchesPatterns('search', partyPatterns));
  return query.where('orders.partyId', 'in', parties);
}

const newestFirst = prepared((db, {selection, cursor}: Slots<{selection: Selection; cursor?: string}>) => {
  const query = selectOrders(db, selection).orderBy('orders.id', 'desc');
  return cursor ? query.where('orders.id', '<', cursor) : query;
});

type WorkingList = {selection: Selection; stage?: OrderStage; dueBefore?: string; after?: Place};

const dueFirst = prepared((db, {selection, stage, dueBefore, after}: Slots<WorkingList>) => {
  let query = selectOrders(db, selection).where('orders.stage', 'is not', null);
  // The index of open orders starts with the type.
  if (!selection.type) query = query.where('orders.type', 'in', ORDER_TYPES);
  if (stage) query = query.where('orders.stage', '=', stage);
  if (dueBefore) query = query.where('orders.dueDate', '<', dueBefore);
  if (after) query = query.where(past('orders.dueDate', '>', after));
  return query.orderBy('orders.dueDate').orderBy('orders.id');
});

async function matchSearch({db}: Context, q: string): Promise<Pick<Selection, 'ids' | 'partyPatterns'>> {
  const codes = codesMeantBy(q);
  const byCode =
    codes.length > 0 ? await db.selectFrom('orders').select('id').where('code', 'in', codes).execute() : [];
  return byCode.length > 0 ? {ids: byCode.map(order => order.id)} : {partyPatterns: wordPatterns(q)};
}

async function findOrders(ctx: Context, {view, q, cursor, ...filter}: OrderFilter) {
  const selection = {scope: scopeOf(ctx.user), ...filter, ...(q && (await matchSearch(ctx, q)))};
  if (!view) {
    return toPage(await newestFirst(ctx.db, {selection, cursor: cursor || undefined}), filter.limit, row => row.id);
  }
  const rows = await dueFirst(ctx.db, {
    selection,
    stage: view === 'open' || view === 'late' ? undefined : view,
    dueBefore: view === 'late' ? ctx.today : undefined,
    after: cursor ? placeOf(cursor) : undefined,
  });
  return toPage(rows, filter.limit, row => `${row.dueDate}_${row.id}`);
}

export const listOrders = async (ctx: Context, filter: OrderFilter): Promise<JsonText<Page<OrderSummary>>> =>
  pageText(mapPage(await findOrders(ctx, filter), row => toSummary(ctx, row)));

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

export const asOrder = async (ctx: Context, work: Promise<{id: string}>) => getOrder(ctx, (await work).id);

export async function listDeliveries(ctx: Context, {limit, cursor, delivered}: PageRequest & {delivered?: string}) {
  const own = detailQuery(ctx.db).where(visibleTo(ctx.user)).limit(oneMoreThan(limit));
  const isPast = delivered === 'true';
  const [column, direction] = isPast ? (['orders.deliveredAt', 'desc'] as const) : (['orders.dueDate', 'asc'] as const);
  const rows = await own
    .where(isPast ? 'orders.deliveredAt' : 'orders.stage', 'is not', null)
    .$call(query => (cursor ? query.where(past(column, isPast ? '<' : '>', placeOf(cursor))) : query))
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
