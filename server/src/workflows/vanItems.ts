import type {VanItemOutcome} from '@wdm/domain';
import type {Context} from '../context';
import {settleVanItems} from '../modules/stock';
import {announceStockArrived} from './stockArrivals';

/** Shelves or writes off goods that came back, all or none. */
export async function settleReturnedLoad(
  ctx: Context,
  outcomes: readonly {id: string; outcome: VanItemOutcome}[],
): Promise<void> {
  const items = await settleVanItems(ctx, new Map(outcomes.map(({id, outcome}) => [id, outcome])));
  for (const orderId of new Set(items.map(item => item.orderId))) {
    ctx.emit({to: {managers: true}, event: 'order.changed', payload: {orderId}});
  }
  await announceStockArrived(
    ctx,
    items.flatMap(item => (item.outcome === 'shelved' ? item.productId : [])),
  );
}
