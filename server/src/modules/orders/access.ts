import {canDo, DomainError, orderSteps, type OrderAction} from '@wdm/domain';
import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {Actor, Context} from '../../context';
import {isPostgres, lockRows, type Db, type Tables} from '../../db';
import type {OrderRow} from './tables';

/** The one statement of who may see an order. */
export const visibleTo =
  (user: Actor) =>
  (eb: ExpressionBuilder<Tables, 'orders'>): Expression<SqlBool> => {
    if (user.role === 'driver') return eb('orders.driverId', '=', user.id);
    const notTheirDraft = eb.or([
      eb('orders.draftSide', 'is', null),
      eb('orders.draftSide', '=', user.role === 'manager' ? 'manager' : 'customer'),
    ]);
    if (user.role === 'manager') return notTheirDraft;
    return eb.and([eb('orders.partyId', '=', user.partyId ?? ''), notTheirDraft]);
  };

/** Whoever changes an order first holds the first order of its chain, as follow-ups and returns share its quantities. */
export async function lockChain(db: Db, orderId: string): Promise<void> {
  if (!isPostgres(db)) return;
  await db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', eb => eb.selectFrom('orders').select('rootOrderId').where('id', '=', orderId))
    .$call(lockRows(db))
    .execute();
}

export const readOrder = (db: Db, id: string): Promise<OrderRow> =>
  db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const everDrove = (driverId: string) => (eb: ExpressionBuilder<Tables, 'orders'>) =>
  eb.or([
    eb('orders.driverId', '=', driverId),
    eb.exists(
      eb
        .selectFrom('order_events')
        .select('order_events.id')
        .whereRef('order_events.orderId', '=', 'orders.id')
        .where('order_events.driverId', '=', driverId),
    ),
  ]);

/** Locks an order of the user's. For a driver that includes those since given to another. */
export async function lockOrder(
  {db, user}: Context,
  id: string,
  isReachable = user.role === 'driver' ? everDrove(user.id) : visibleTo(user),
): Promise<OrderRow> {
  await lockChain(db, id);
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).where(isReachable).executeTakeFirst();
  if (!order) throw new DomainError('order_not_found');
  return order;
}

export const isStale = (order: OrderRow, revision: number | undefined): boolean =>
  revision !== undefined && BigInt(revision) !== order.revision;

export function assertStep({user}: Context, order: OrderRow, action: OrderAction, revision?: number): void {
  if (user.role === 'driver' && order.driverId !== user.id) throw new DomainError('order_changed');
  if (orderSteps[order.type][action]?.roles.includes(user.role) === false) throw new DomainError('forbidden');
  if (order.stoppedAt !== null) throw new DomainError('order_stopped');
  if (!canDo(action, order, user.role) || isStale(order, revision)) throw new DomainError('order_changed');
}

export async function lockForStep(ctx: Context, id: string, action: OrderAction, revision?: number): Promise<OrderRow> {
  const order = await lockOrder(ctx, id);
  assertStep(ctx, order, action, revision);
  return order;
}
