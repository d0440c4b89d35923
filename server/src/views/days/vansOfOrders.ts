import {dayOf, type OrderSummary} from '@wdm/domain';
import type {AnyContext} from '../../context';
import type {OrderRow} from '../../modules/orders';
import {layOutDay, readDrivers} from './layout';

/** Gives the van and stop of each of these orders. It reads each of their days once, or only `driverId`'s van. */
export async function vansOfOrders(
  ctx: AnyContext,
  orders: readonly Pick<OrderRow, 'type' | 'stage' | 'dueDate' | 'deliveredDay'>[],
  driverId?: string,
) {
  const days = orders
    .filter(order => order.type === 'sales')
    .flatMap(order => (order.stage === null ? (order.deliveredDay ?? []) : dayOf(order, ctx.today)));
  const drivers = await readDrivers(ctx.db);
  const places = new Map<string, OrderSummary['van']>();
  // In order of time, so that an overdue order ends up with today's place and not that of its own day.
  for (const day of [...new Set(days)].sort()) {
    for (const van of await layOutDay(ctx, day, driverId)) {
      const driver = drivers.get(van.driverId);
      if (!driver) continue;
      van.stops.forEach((stop, index) => {
        const place = {driverId: driver.id, driverName: driver.displayName, stop: index + 1};
        for (const {id} of stop.orders) places.set(id, place);
      });
    }
  }
  return (orderId: string) => places.get(orderId) ?? null;
}
