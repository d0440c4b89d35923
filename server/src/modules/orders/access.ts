import {canDo, DomainError, type OrderAction, rolesFor} from '@wdm/domain';
import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {Actor, Context} from '../../context';
import {type Db, isPostgres, lockRows, prepared, preparedCommand, type Slots, type Tables, unindexed} from '../../db';
import type {OrderRow} from './tables';

export interface Scope {
  /** Null for a manager. */
  partyId: string | null;
  driverId: string | null;
}

export const scopeOf = ({role, id, partyId}: Actor): Scope => ({
  partyId: role === 'manager' ? null : (partyId ?? ''),
  driverId: role === 'driver' ? id : null,
});

/** The one statement of who may see an order. */
export const within =
  ({partyId, driverId}: Scope | Slots<Scope>) =>
  (eb: ExpressionBuilder<Tables, 'orders'>): Expression<SqlBool> => {
    if (driverId !== null) return unindexed(eb('orders.driverId', '=', driverId));
    const notTheirDraft = eb('orders.draftSide', 'is distinct from', partyId === null ? 'customer' : 'manager');
    return partyId === null ? notTheirDraft : unindexed(notTheirDraft.and('orders.partyId', '=', partyId));
  };

export const visibleTo = (user: Actor) => within(scopeOf(user));

const lockRoot = preparedCommand((db, orderId: Slots<string>) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', eb => eb.selectFrom('orders').select('rootOrderId').where('id', '=', orderId))
    .$call(lockRows(db)),
);

/** Whoever changes an order first holds the first order of its chain, as follow-ups and returns share its quantities. */
export async function lockChain(db: Db, orderId: string): Promise<void> {
  if (isPostgres(db)) await lockRoot(db, orderId);
}

export const readOrder = (db: Db, id: string): Promise<OrderRow> =>
  db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

const reachableOrder = prepared((db, {id, scope}: Slots<{id: string; scope: Scope}>) => {
  const {driverId} = scope;
  const order = db.selectFrom('orders').selectAll().where('id', '=', id);
  if (driverId === null) return order.where(within(scope));
  const everAssigned = db
    .selectFrom('order_events')
    .select('id')
    .where('orderId', '=', id)
    .where('driverId', '=', driverId);
  return order.where(eb => eb.exists(everAssigned));
});

/** Locks an order of the user's. For a driver that includes those since given to another. */
export async function lockOrder({db, user}: Context, id: string, scope = scopeOf(user)): Promise<OrderRow> {
  await lockChain(db, id);
  const [order] = await reachableOrder(db, {id, scope});
  if (!order) throw new DomainError('order_not_found');
  return order;
}

export const isStale = (order: OrderRow, revision: number | undefined): boolean =>
  revision !== undefined && BigInt(revision) !== order.revision;

export function assertStep({user}: Context, order: OrderRow, action: OrderAction, revision?: number): void {
  if (user.role === 'driver' && order.driverId !== user.id) throw new DomainError('order_changed');
  if (!rolesFor(action, order.type).includes(user.role)) throw new DomainError('forbidden');
  if (order.stoppedAt !== null) throw new DomainError('order_stopped');
  if (!canDo(action, order, user.role) || isStale(order, revision)) throw new DomainError('order_changed');
}

export async function lockForStep(ctx: Context, id: string, action: OrderAction, revision?: number): Promise<OrderRow> {
  const order = await lockOrder(ctx, id);
  assertStep(ctx, order, action, revision);
  return order;
}
