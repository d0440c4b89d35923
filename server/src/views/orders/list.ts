import {
  ORDER_STATUSES,
  ORDER_TYPES,
  type orderRoutes,
  type OrderStage,
  type OrderSummary,
  type Page,
  type RouteRequest,
} from '@wdm/domain';
import {expressionBuilder, sql, type SqlBool} from 'kysely';
import type {Context} from '../../context';
import {
  type Db,
  Fixed,
  mapPage,
  matchesPatterns,
  newestIds,
  numberMarks,
  oneMoreThan,
  prepared,
  type Slots,
  type Tables,
  toPage,
  unindexed,
  wordPatterns,
} from '../../db';
import {type JsonText, pageText} from '../../jsonText';
import {codesMeantBy, type Scope, scopeOf, within} from '../../modules/orders';
import {vansOfOrders} from '../days/vansOfOrders';
import {summaryQuery, toSummary} from './summary';

type OrderFilter = RouteRequest<typeof orderRoutes.listOrders>['query'];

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

interface Selection extends Pick<OrderFilter, 'type' | 'status' | 'parentOrderId' | 'partyId'> {
  limit: Fixed;
  scope: Scope;
  ids?: string[];
  partyPatterns?: string[];
}

const namesParties = ({scope, partyId, partyPatterns}: Slots<Selection>) =>
  Boolean(partyId ?? partyPatterns ?? (!scope.driverId && scope.partyId));

function partiesOf(db: Db, {scope, partyId, partyPatterns}: Slots<Selection>) {
  let parties = db.selectFrom('parties').select('id as value');
  if (scope.partyId && !scope.driverId) parties = parties.where('id', '=', scope.partyId);
  if (partyId) parties = parties.where('id', '=', partyId);
  return partyPatterns ? parties.where(matchesPatterns('search', partyPatterns)) : parties;
}

/** Only a code or a parent is left to find rows. Without one, the caller says which index to start from. */
function selectOrders(db: Db, selection: Slots<Selection>) {
  const {scope, type, status, parentOrderId, ids, limit} = selection;
  let query = summaryQuery(db).where(within(scope)).limit(oneMoreThan(limit.fixed));
  if (ids) query = query.where('orders.id', 'in', ids);
  if (parentOrderId) query = query.where('orders.parentOrderId', '=', parentOrderId);
  if (type) query = query.where(eb => unindexed(eb('orders.type', '=', type)));
  if (status) query = query.where(eb => unindexed(eb('orders.status', '=', status)));
  if (!namesParties(selection)) return query;
  return query.where(eb => unindexed(eb('orders.partyId', 'in', partiesOf(db, selection))));
}

const newestFirst = prepared((db, {selection, cursor}: Slots<{selection: Selection; cursor?: string}>) => {
  const {scope, type, status, parentOrderId, ids, limit} = selection;
  let query = selectOrders(db, selection).orderBy('orders.id', 'desc');
  if (cursor) query = query.where('orders.id', '<', cursor);
  const byParty = namesParties(selection) || scope.driverId !== null;
  if (ids || parentOrderId || !(byParty || type || status)) return query;
  if (type && !byParty && !status) return query.where('orders.type', '=', type);

  const groups = {
    ...(scope.driverId && {driverId: [scope.driverId]}),
    ...(byParty && {partyId: partiesOf(db, selection)}),
    type: type ? [type] : ORDER_TYPES,
    status: status ? [status] : ORDER_STATUSES,
  };
  const where = within(scope)(expressionBuilder<Tables, 'orders'>());
  return query.where('orders.id', 'in', newestIds(db, {table: 'orders', groups, where, limit: limit.fixed, cursor}));
});

type WorkingList = {selection: Selection; stage?: OrderStage; dueBefore?: string; after?: Place};

const dueFirst = prepared((db, {selection, stage, dueBefore, after}: Slots<WorkingList>) => {
  let query = selectOrders(db, selection).where('orders.stage', 'is not', null);
  if (stage) query = query.where('orders.stage', '=', stage);
  if (dueBefore) query = query.where('orders.dueDate', '<', dueBefore);
  if (after) query = query.where(past('orders.dueDate', '>', after));
  return query.orderBy('orders.dueDate').orderBy('orders.id');
});

async function matchSearch({db}: Context, q: string): Promise<Pick<Selection, 'ids' | 'partyPatterns'>> {
  const codes = codesMeantBy(q, await numberMarks(db));
  const byCode =
    codes.length > 0 ? await db.selectFrom('orders').select('id').where('code', 'in', codes).execute() : [];
  return byCode.length > 0 ? {ids: byCode.map(order => order.id)} : {partyPatterns: wordPatterns(q)};
}

async function findOrders(ctx: Context, {view, q, cursor, ...filter}: OrderFilter) {
  const selection = {
    scope: scopeOf(ctx.user),
    ...filter,
    limit: new Fixed(filter.limit),
    ...(q && (await matchSearch(ctx, q))),
  };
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

export async function listOrders(ctx: Context, {vans, ...filter}: OrderFilter): Promise<JsonText<Page<OrderSummary>>> {
  const page = await findOrders(ctx, filter);
  const vanOf = vans === 'true' && ctx.user.role === 'manager' ? await vansOfOrders(ctx, page.items) : undefined;
  return pageText(mapPage(page, row => toSummary(ctx, row, vanOf?.(row.id))));
}
