import {type CloseVanInput, DomainError, groupBy, parseQty} from '@wdm/domain';
import type {Context} from '../context';
import {handInCash} from '../modules/billing';
import {readOutstanding} from '../modules/delivery';
import {lockForStep} from '../modules/orders';
import {markVanClosed} from '../modules/rounds';
import {getVanClosing} from '../views/days/closing';
import {moveDueDate} from './rescheduleOrder';
import {resolveReturn} from './returns';
import {settleReturnedLoad} from './vanItems';

const byId = <Item extends {id: string}>(items: Item[]) => new Map(items.map(item => [item.id, item]));

/** Each return gets one credit note, however many lines it has. */
async function resolveReturns(ctx: Context, decisions: CloseVanInput['returns']): Promise<void> {
  const decided = await Promise.all(
    decisions.map(async ({id, outcome}) => {
      const {orderId, orderLineId} = await readOutstanding(ctx.db, id);
      return {orderId, lineId: orderLineId, outcome};
    }),
  );
  for (const [returnId, lines] of groupBy(decided, line => line.orderId)) await resolveReturn(ctx, returnId, {lines});
}

/** Settles what the manager saw, and refuses if any of it has changed. What has come since stays on the van. */
export async function closeVan(ctx: Context, driverId: string, seen: CloseVanInput): Promise<void> {
  const van = await getVanClosing(ctx, driverId);
  const [undelivered, goods, returns] = [byId(van.undelivered), byId(van.goods), byId(van.returns)];
  const isAsSeen =
    seen.orderIds.every(id => undelivered.has(id)) &&
    seen.goods.every(({id, qty}) => goods.has(id) && parseQty(goods.get(id)?.qty ?? '0') === parseQty(qty)) &&
    seen.returns.every(({id}) => returns.has(id));
  if (!isAsSeen) throw new DomainError('van_changed');

  for (const {id, newDay} of seen.orderIds.toSorted().flatMap(orderId => undelivered.get(orderId) ?? [])) {
    await moveDueDate(ctx, await lockForStep(ctx, id, 'reschedule'), newDay);
  }
  await settleReturnedLoad(ctx, seen.goods);
  await resolveReturns(ctx, seen.returns);
  if (seen.cash) await handInCash(ctx, driverId, seen.cash);
  await markVanClosed(ctx, {day: ctx.today, driverId});
}
