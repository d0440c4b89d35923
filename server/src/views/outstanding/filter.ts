import {OUTSTANDING_KINDS, type outstandingRoutes, type RouteRequest} from '@wdm/domain';
import {type Expression, expressionBuilder, sql, type SqlBool} from 'kysely';
import type {Context} from '../../context';
import {type Db, matchesWords, newestIds, type Tables, unindexed} from '../../db';
import {codesMeantBy} from '../../modules/orders';

export type Filter = RouteRequest<typeof outstandingRoutes.listOutstanding>['query'];

type Search = Filter & {marks: string[]};

/** A column, and the values of it that match. */
type Match = [column: string, values: Expression<{value: string}>];

const eb = expressionBuilder<Tables, 'outstanding'>();

function partiesOf(db: Db, {partyId, partyKind}: Filter) {
  let parties = db.selectFrom('parties').select('id as value');
  if (partyId) parties = parties.where('id', '=', partyId);
  return partyKind ? parties.where('kind', '=', partyKind) : parties;
}

/** A row is found by its company, its product, its order or its follow-up. */
function matchesOf(db: Db, filter: Search): Match[] {
  const {q} = filter;
  if (!q) return [['partyId', partiesOf(db, filter)]];
  const byName: Match[] = [
    ['partyId', partiesOf(db, filter).where(matchesWords('search', q))],
    ['productId', db.selectFrom('products').select('id as value').where(matchesWords('search', q))],
  ];
  const codes = codesMeantBy(q, filter.marks);
  if (codes.length === 0) return byName;
  const orders = db.selectFrom('orders').select('id as value').where('code', 'in', codes);
  return [...byName, ['orderId', orders], ['followUpOrderId', orders]];
}

function openIds({db, today}: Context, filter: Search) {
  const isFound = eb.or(matchesOf(db, filter).map(([column, values]) => sql<SqlBool>`${sql.id(column)} in ${values}`));
  const conditions = [isFound, eb('partyId', 'in', partiesOf(db, filter))];
  if (filter.kind) conditions.push(eb('kind', '=', filter.kind));
  if (filter.overdue === 'true') {
    const dueDate = eb.selectFrom('orders').select('dueDate').whereRef('orders.id', '=', 'followUpOrderId');
    conditions.push(eb(dueDate, '<', today));
  }
  return sql<string>`(select id from outstanding where "resolvedAt" is null and ${unindexed(eb.and(conditions))})`;
}

function newestIdsInHistory({db}: Context, filter: Search) {
  const {resolved, kind, limit, cursor} = filter;
  const ofParties = eb('partyId', 'in', partiesOf(db, filter));
  const where = resolved ? ofParties.and('resolvedAt', 'is not', null) : ofParties;
  const pages = matchesOf(db, filter).map(([column, values]) => {
    const groups = {[column]: values, kind: kind ? [kind] : OUTSTANDING_KINDS};
    return sql`select id from ${newestIds(db, {table: 'outstanding', groups, where, limit, cursor})} as page`;
  });
  return sql<string>`(${sql.join(pages, sql` union all `)})`;
}

/** The ids of rows that pass the filter, among which is all of the page asked for. */
export const filteredIds = (ctx: Context, filter: Search) =>
  (filter.resolved === 'false' || filter.overdue === 'true' ? openIds : newestIdsInHistory)(ctx, filter);
