import type {Day} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {lockName, type Db} from '../../db';
import type {VanDayRow} from './tables';

export interface VanKey {
  day: Day;
  driverId: string;
}

/** Held by whoever reads a van's stop order in order to write it. It comes after the locks on orders. */
export const lockVan = (db: Db, {day, driverId}: VanKey): Promise<void> => lockName(db, `van:${day}:${driverId}`);

/** By driver. */
export async function readVanDays(db: Db, day: Day) {
  const rows = await db.selectFrom('van_days').selectAll().where('day', '=', day).execute();
  return new Map<string | null, {stopOrder: string[]; closedAt: string | null}>(
    rows.map(({driverId, stopOrder, closedAt}) => [driverId, {stopOrder: JSON.parse(stopOrder), closedAt}]),
  );
}

/** Refreshes the open apps that show these drivers' vans. */
export function announceVans(ctx: AnyContext, driverIds: readonly (string | null)[]): void {
  ctx.emit({to: {managers: true, userIds: driverIds}, event: 'day.changed', payload: {}});
}

async function save(ctx: AnyContext, {day, driverId}: VanKey, changes: Partial<VanDayRow>): Promise<void> {
  await ctx.db
    .insertInto('van_days')
    .values({day, driverId, stopOrder: '[]', ...changes})
    .onConflict(conflict => conflict.columns(['day', 'driverId']).doUpdateSet(changes))
    .execute();
  announceVans(ctx, [driverId]);
}

export const saveStopOrder = (ctx: AnyContext, van: VanKey, partyIds: readonly string[]): Promise<void> =>
  save(ctx, van, {stopOrder: JSON.stringify(partyIds)});

export const markVanClosed = (ctx: AnyContext, van: VanKey): Promise<void> =>
  save(ctx, van, {closedAt: ctx.now.toISOString()});
