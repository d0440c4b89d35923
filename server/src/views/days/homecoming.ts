import {startOfDayIn} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {unindexed, type Db} from '../../db';

// What vans bring back. Each query has a `driverId`, which says whose van.

export const goodsToComeBack = (db: Db) =>
  db.selectFrom('van_items as item').select('item.driverId').where('item.settledAt', 'is', null);

export const openReturns = (db: Db) =>
  db
    .selectFrom('outstanding as item')
    .leftJoin('orders', 'orders.id', 'item.orderId')
    .select('orders.driverId')
    .where('item.resolvedAt', 'is', null)
    // A return that a manager took is at the counter, and not on a van.
    .where(eb => unindexed(eb('item.kind', '=', 'returned').and('orders.createdBy', '=', eb.ref('orders.driverId'))));

/** Tried in vain today, and now due on a later day. */
export const missedToday = ({db, today, settings}: AnyContext) =>
  db
    .selectFrom('orders')
    .select('orders.driverId')
    .where('orders.stage', 'is not', null)
    .where('orders.dueDate', '>', today)
    .where('orders.failedAttempts', '>', 0n)
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('order_events')
          .select('id')
          .whereRef('orderId', '=', 'orders.id')
          .where('kind', '=', 'attempt_failed')
          .where('at', '>=', startOfDayIn(today, settings.timeZone).toISOString()),
      ),
    );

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
  add('missed', await missedToday(ctx).execute());
  return counts;
}
