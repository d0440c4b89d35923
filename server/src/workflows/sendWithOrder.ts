import {DomainError} from '@wdm/domain';
import type {Context} from '../context';
import {isActiveDriver} from '../modules/accounts';
import {lockForStep, lockOrder, type OrderRow, readOrder} from '../modules/orders';
import {plannedDriverOf} from '../modules/rounds';
import {moveToVan} from './moveStops';
import {moveDueDate} from './rescheduleOrder';

/** Puts an order on the day and the van of another open order of the same customer. */
export async function sendWithOrder(ctx: Context, id: string, otherId: string): Promise<OrderRow> {
  const order = await lockForStep(ctx, id, 'reschedule');
  const other = await lockOrder(ctx, otherId);
  if (other.partyId !== order.partyId || other.type !== 'sales') throw new DomainError('wrong_party');
  if (other.stage === null) throw new DomainError('order_changed');
  await moveDueDate(ctx, order, other.dueDate < ctx.today ? ctx.today : other.dueDate);
  const driverId = await plannedDriverOf(ctx.db, otherId);
  if (driverId !== null && (await isActiveDriver(ctx.db, driverId))) await moveToVan(ctx, driverId, [id]);
  return readOrder(ctx.db, id);
}
