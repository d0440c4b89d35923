import {formatQty} from '@wdm/domain';
import type {AnyContext} from '../context';
import {inBatches} from '../db';
import {markStockAnnounced} from '../modules/delivery';
import {notify} from '../modules/notifications';
import {type Movement, moveStock} from '../modules/stock';

/** Tells the managers, once for each remainder not yet loaded, that the stock now covers it. */
export function announceStockArrived(ctx: AnyContext, productIds: readonly string[]): Promise<void> {
  return inBatches(productIds, async batch => {
    const waiting = await ctx.db
      .selectFrom('outstanding')
      .innerJoin('orders', 'orders.id', 'outstanding.followUpOrderId')
      .innerJoin('parties', 'parties.id', 'outstanding.partyId')
      .innerJoin('products', 'products.id', 'outstanding.productId')
      .innerJoin('stock_levels', 'stock_levels.productId', 'outstanding.productId')
      .select(['outstanding.id', 'qty', 'onHand', 'followUpOrderId', 'orders.code', 'orders.type', 'orders.stage'])
      .select(['parties.name as party', 'products.name as product'])
      .where('outstanding.productId', 'in', batch)
      .where('resolvedAt', 'is', null)
      .where('stockAnnouncedAt', 'is', null)
      .execute();
    for (const {id, qty, onHand, followUpOrderId, type, stage, ...names} of waiting) {
      if (type !== 'sales' || stage !== 'to_check' || onHand < qty) continue;
      await markStockAnnounced(ctx, id);
      const params = {...names, qty: formatQty(qty)};
      await notify(ctx, {to: {managers: true}, kind: 'stock_arrived', params, orderId: followUpOrderId});
    }
  });
}

/** Books movements that may bring in goods that someone waits for. */
export async function bookStock(ctx: AnyContext, movements: readonly Movement[]): Promise<void> {
  await moveStock(ctx, movements);
  await announceStockArrived(ctx, [...new Set(movements.flatMap(({productId, qty}) => (qty > 0n ? productId : [])))]);
}
