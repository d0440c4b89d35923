import {formatAmount, startOfDayIn} from '@wdm/domain';
import {sql, type SqlBool} from 'kysely';
import type {AnyContext} from '../../context';
import {unindexed, type Db} from '../../db';
import {heldByDrivers} from '../../modules/billing';

const ITEM = ['item.id', 'item.orderLineId', 'item.qty', 'item.reason'] as const;

export const openSubmissions = (db: Db) =>
  db.selectFrom('submissions').select('orderId').where('reviewedAt', 'is', null);

/** Not those of a stopped order that was signed for all the same: the customer has them, unless its review says no. */
export const goodsToComeBack = (db: Db) =>
  db
    .selectFrom('van_items as item')
    .select([...ITEM, 'item.driverId'])
    .where('item.settledAt', 'is', null)
    .where('item.orderId', 'not in', openSubmissions(db).where('cause', '=', 'stopped'));

export const openReturns = (db: Db) =>
  db
    .selectFrom('outstanding as item')
    .leftJoin('orders', 'orders.id', 'item.orderId')
    .select([...ITEM, 'orders.driverId'])
    .where('item.resolvedAt', 'is', null)
    // A return that a manager took is at the counter, and not on a van.
    .where(eb => unindexed(eb('item.kind', '=', 'returned').and('orders.createdBy', '=', eb.ref('orders.driverId'))));

/** The reason of today's last failed visit for a row of `orders`, or null. */
export const lastAttemptToday = ({today, settings}: AnyContext) => sql<string | null>`(
  select reason from order_events
  where "orderId" = orders.id and kind = 'attempt_failed'
    and at >= ${startOfDayIn(today, settings.timeZone).toISOString()}
  order by id desc limit 1)`;

/** True for a row of `orders` that was tried in vain today, and is now due on a later day. */
export const missedToday = (ctx: AnyContext) => sql<SqlBool>`(
  orders.stage is not null and orders."dueDate" > ${ctx.today}
  and orders."failedAttempts" > 0 and ${lastAttemptToday(ctx)} is not null)`;

export const NOTHING_BACK = {missed: 0, toSettle: 0};

/** By driver. */
export async function countHomecoming(ctx: AnyContext): Promise<Map<string | null, typeof NOTHING_BACK>> {
  const counts = new Map<string | null, typeof NOTHING_BACK>();
  const add = (figure: keyof typeof NOTHING_BACK, rows: {driverId: string | null}[]) => {
    for (const {driverId} of rows) {
      const before = counts.get(driverId) ?? NOTHING_BACK;
      if (driverId !== null) counts.set(driverId, {...before, [figure]: before[figure] + 1});
    }
  };
  add('toSettle', await goodsToComeBack(ctx.db).execute());
  add('toSettle', await openReturns(ctx.db).execute());
  add('missed', await ctx.db.selectFrom('orders').select('driverId').where(missedToday(ctx)).execute());
  return counts;
}

/** By driver. */
export async function cashOnVans({db, settings}: AnyContext): Promise<Map<string | null, string>> {
  const held = await heldByDrivers(db).execute();
  return new Map(held.map(({driverId, amount}) => [driverId, formatAmount(amount, settings.currency)]));
}
