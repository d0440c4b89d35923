import {type orderRoutes, pairWithEntries, parseQty, type RouteRequest} from '@wdm/domain';
import type {Context} from '../context';
import {isActiveDriver} from '../modules/accounts';
import {liveLines, lockForStep, type OrderRow, stepOrder} from '../modules/orders';
import {loadGoods} from '../modules/stock';
import {giveToDriver} from './assignOrder';
import {releaseCreditHold} from './creditHold';
import {type LineCount, receive} from './receive';

type CheckInput = RouteRequest<typeof orderRoutes.checkOrder>['body'];

async function load(ctx: Context, before: OrderRow, counts: readonly LineCount[]): Promise<OrderRow> {
  const lines = counts.map(({line, qty}) => Object.assign({}, line, {qtyLoaded: qty}));
  const checked = await stepOrder(ctx, before, {action: 'check', at: ctx.now.toISOString(), lines});
  const driverId = checked.plannedDriverId;
  const order =
    driverId !== null && (await isActiveDriver(ctx.db, driverId))
      ? await giveToDriver(ctx, checked, driverId)
      : checked;
  await loadGoods(ctx, counts);
  return order;
}

export async function checkOrder(ctx: Context, id: string, input: CheckInput): Promise<OrderRow> {
  const unchecked = await lockForStep(ctx, id, 'check', input.revision);
  const counts = pairWithEntries(await liveLines(ctx.db, id), input.lines).map(([line, entry]) => ({
    line,
    qty: parseQty(entry.qtyCounted),
  }));
  const order = await releaseCreditHold(ctx, unchecked, input.approveOverLimit);
  return order.type === 'purchase' ? receive(ctx, order, counts, input.expectRest) : load(ctx, order, counts);
}
