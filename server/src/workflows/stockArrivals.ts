import {formatQty} from '@wdm/domain';
import type {AnyContext} from '../context';
import {type Db, inBatches} from '../db';
import {markStockAnnounced} from '../modules/delivery';
import {notify} from '../modules/notifications';
import {fixLineShares} from '../modules/orders';
import {type Movement, moveStock} from '../modules/stock';
import {goesShort, isShort, sharingsOf, WAITS_FOR_CHECK} from '../views/shortages/shares';

const unannouncedRemainders = (db: Db, productIds: string[]) =>
  db
    .selectFrom('outstanding')
    .innerJoin('orders', 'orders.id', 'outstanding.followUpOrderId')
    .innerJoin('parties', 'parties.id', 'outstanding.partyId')
    .innerJoin('products', 'products.id', 'outstanding.productId')
    .select(['outstanding.id', 'outstanding.productId', 'qty', 'followUpOrderId', 'followUpLineId', 'orders.code'])
    .select(['parties.name as party', 'products.name as product'])
    .where('outstanding.productId', 'in', productIds)
    .where('resolvedAt', 'is', null)
    .where('stockAnnouncedAt', 'is', null)
    .execute();

const linesWithFixedShares = (db: Db, productIds: string[]) =>
  db
    .selectFrom('order_lines')
    .select('productId')
    .where('productId', 'in', productIds)
    .where(WAITS_FOR_CHECK)
    .where('fixedShare', 'is not', null)
    .execute();

/**
 * Ends the fixed shares of each product of which there is now enough for all, and tells the managers, once for each
 * remainder not yet loaded, that its share covers it.
 */
export function announceStockArrived(ctx: AnyContext, productIds: readonly string[]): Promise<void> {
  return inBatches(productIds, async batch => {
    const [waiting, fixed] = await Promise.all([
      unannouncedRemainders(ctx.db, batch),
      linesWithFixedShares(ctx.db, batch),
    ]);
    const withFixed = new Set(fixed.map(line => line.productId));
    const others = waiting.flatMap(({productId}) => (withFixed.has(productId) ? [] : productId));
    const sharings = [
      ...(await sharingsOf(ctx.db, [...withFixed])),
      ...(await sharingsOf(ctx.db, others, {onlyRemainders: true})),
    ];
    const supplied = sharings.flatMap(sharing => (isShort(sharing) ? [] : sharing.lines));
    await fixLineShares(
      ctx,
      supplied.flatMap(line => (line.fixed === null ? [] : {...line, fixed: null})),
    );

    const inFull = sharings.flatMap(sharing => sharing.lines).filter(line => !goesShort(line));
    const covered = new Set<string | null>(
      [...supplied, ...inFull].filter(line => line.onVan < line.qty).map(line => line.lineId),
    );
    for (const {id, qty, followUpOrderId, followUpLineId, code, party, product} of waiting) {
      if (!covered.has(followUpLineId)) continue;
      await markStockAnnounced(ctx, id);
      const params = {code, party, product, qty: formatQty(qty)};
      await notify(ctx, {to: {managers: true}, kind: 'stock_arrived', params, orderId: followUpOrderId});
    }
  });
}

/** Books movements that may bring in goods that someone waits for. */
export async function bookStock(ctx: AnyContext, movements: readonly Movement[]): Promise<void> {
  await moveStock(ctx, movements);
  await announceStockArrived(ctx, [...new Set(movements.flatMap(({productId, qty}) => (qty > 0n ? productId : [])))]);
}
