import {NO_VAN, type OrderSummary, type OrderView, type Page} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {Fixed, mapPage, oneMoreThan, pageById, pageInOrder, pageOfRows, prepared, type Slots, toPage} from '../../db';
import {type JsonText, pageText} from '../../jsonText';
import {scopeOf} from '../../modules/orders';
import {deliveredOnDay, openOnDay} from '../days/layout';
import {vansOfOrders} from '../days/vansOfOrders';
import {readOffThreadIfLong} from '../longReads';
import {searchOrders} from './search';
import {isSelected, newestOf, type OrderFilter, partiesOf, type Selection} from './selection';
import {summaryQuery, toSummary} from './summary';

type Orders = ReturnType<typeof summaryQuery>;

const newestFirst = prepared((db, selection: Slots<Selection>) => {
  const {scope, type, status, parentOrderId, partyId, limit, cursor} = selection;
  let query = summaryQuery(db)
    .where(isSelected(selection))
    .orderBy('orders.id', 'desc')
    .limit(oneMoreThan(limit.fixed));
  if (cursor) query = query.where('orders.id', '<', cursor);
  const byParty = selection.stopped || Boolean(partyId ?? scope.driverId ?? scope.partyId);
  if (parentOrderId || !(byParty || type || status)) return query;
  if (type && !byParty && !status) return query.where('orders.type', '=', type);
  return query.where('orders.id', 'in', newestOf(db, selection, byParty ? partiesOf(db, selection) : undefined));
});

async function dueFirst({today}: Context, orders: Orders, view: OrderView, filter: OrderFilter) {
  let query = orders.where('orders.stage', 'is not', null);
  if (view === 'late') query = query.where('orders.dueDate', '<', today);
  else if (view !== 'open') query = query.where('orders.stage', '=', view);
  return pageInOrder(query, filter, ['orders.dueDate', 'orders.id']);
}

/** Van by van and stop by stop, after what has no van. That order is not stored, so the day is read whole. */
async function inStopOrder(ctx: Context, orders: Orders, filter: OrderFilter) {
  const {day = ctx.today, driverId, view} = filter;
  const ids = sql<string>`(
    select id from orders where ${openOnDay(day, ctx.today)} union all select id from orders where ${deliveredOnDay(day)})`;
  const rows = await orders.where('orders.id', 'in', ids).orderBy('orders.id').execute();
  const vanOf = await vansOfOrders(ctx, rows);
  const listed = rows
    .filter(
      ({stage, dueDate}) =>
        !view || (stage && (view === 'late' ? dueDate < ctx.today : [stage, 'open'].includes(view))),
    )
    .map(row => ({row, driverId: NO_VAN, driverName: '', stop: 0, ...vanOf(row.id)}))
    .filter(place => !driverId || place.driverId === driverId)
    .sort((a, b) => a.driverName.localeCompare(b.driverName) || a.driverId.localeCompare(b.driverId) || a.stop - b.stop)
    .map(place => place.row);
  return pageOfRows(listed, filter);
}

async function findOrders(ctx: Context, filter: OrderFilter) {
  const {db, user} = ctx;
  const {type, status, parentOrderId, partyId, q, view, limit} = filter;
  const cursor = filter.cursor || undefined;
  const stopped = filter.stopped === 'true';
  const selection = {
    scope: scopeOf(user),
    type,
    status,
    parentOrderId,
    partyId,
    stopped,
    cursor,
    limit: new Fixed(limit),
  };
  const onVans = user.role === 'manager' && (filter.day ?? filter.driverId);
  if (!(q || view || onVans)) return toPage(await newestFirst(db, selection), limit, row => row.id);

  const search = q ? await searchOrders(ctx, selection, q) : undefined;
  let orders = summaryQuery(db).where(isSelected(selection));
  if (search) orders = view || onVans ? orders.where(search.fits) : orders.where('orders.id', 'in', search.newest);
  if (onVans) return inStopOrder(ctx, orders, filter);
  return view ? dueFirst(ctx, orders, view, filter) : pageById(orders, filter, 'orders.id');
}

export async function listOrders(ctx: Context, filter: OrderFilter): Promise<JsonText<Page<OrderSummary>>> {
  const page = await findOrders(ctx, filter);
  const vanOf = filter.vans === 'true' && ctx.user.role === 'manager' ? await vansOfOrders(ctx, page.items) : undefined;
  const short =
    vanOf && page.items.some(row => row.stage === 'to_check')
      ? await readOffThreadIfLong(ctx, 'shortOrderIds')
      : undefined;
  return pageText(mapPage(page, row => toSummary(ctx, row, {van: vanOf?.(row.id), shortOfStock: short?.has(row.id)})));
}
