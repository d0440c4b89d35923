import {ORDER_STATUSES, ORDER_TYPES, type orderRoutes, type RouteRequest} from '@wdm/domain';
import {type Expression, expressionBuilder} from 'kysely';
import {type Db, type Fixed, newestIds, type Slots, type Tables, unindexed} from '../../db';
import {type Scope, within} from '../../modules/orders';

export type OrderFilter = RouteRequest<typeof orderRoutes.listOrders>['query'];

export interface Selection extends Pick<OrderFilter, 'type' | 'status' | 'parentOrderId' | 'partyId' | 'cursor'> {
  limit: Fixed;
  scope: Scope;
  stopped: boolean;
}

export const eb = expressionBuilder<Tables, 'orders'>();

const IS_STOPPED = eb('orders.stoppedAt', 'is not', null);

/** Only a parent finds rows here. Without one, the caller says which index to start from. */
export function isSelected({scope, type, status, parentOrderId, partyId, stopped}: Selection | Slots<Selection>) {
  const conditions = [within(scope)(eb)];
  if (parentOrderId) conditions.push(eb('orders.parentOrderId', '=', parentOrderId));
  if (partyId) conditions.push(unindexed(eb('orders.partyId', '=', partyId)));
  if (type) conditions.push(unindexed(eb('orders.type', '=', type)));
  if (status) conditions.push(unindexed(eb('orders.status', '=', status)));
  if (stopped) conditions.push(unindexed(IS_STOPPED));
  return eb.and(conditions);
}

export function partiesOf(db: Db, {scope, partyId}: Selection | Slots<Selection>) {
  let parties = db.selectFrom('parties').select('id as value');
  if (scope.partyId && !scope.driverId) parties = parties.where('id', '=', scope.partyId);
  return partyId ? parties.where('id', '=', partyId) : parties;
}

/** The ids of a page of the selection, newest first, or of those of its orders that belong to `parties`. */
export function newestOf(db: Db, selection: Selection | Slots<Selection>, parties?: Expression<{value: string}>) {
  const {scope, type, status, limit, cursor} = selection;
  const page = {table: 'orders', limit: limit.fixed, cursor} as const;
  const types = type ? [type] : ORDER_TYPES;
  if (selection.stopped) {
    const groups = {partyId: parties ?? partiesOf(db, selection), type: types};
    return newestIds(db, {...page, groups, indexed: IS_STOPPED, where: isSelected(selection)});
  }
  const groups = {
    ...(scope.driverId && {driverId: [scope.driverId]}),
    ...(parties && {partyId: parties}),
    type: types,
    status: status ? [status] : ORDER_STATUSES,
  };
  return newestIds(db, {...page, groups, where: within(scope)(eb)});
}
