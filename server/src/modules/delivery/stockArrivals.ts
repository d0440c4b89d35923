import {formatQty} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {inBatches} from '../../db';
import {notify} from '../notifications/notify';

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
      await ctx.db
        .updateTable('outstanding')
        .set({stockAnnouncedAt: ctx.now.toISOString()})
        .where('id', '=', id)
        .execute();
      const params = {...names, qty: formatQty(qty)};
      await notify(ctx, {to: {managers: true}, kind: 'stock_arrived', params, orderId: followUpOrderId});
    }
  });
}
