import {type adjustmentInput, formatQty, parseQty, type shelfCountInput} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../context';
import {assertProductExists} from '../modules/catalogue';
import {pendingQuantities} from '../modules/orders';
import {holdStock} from '../modules/stock';
import {bookStock} from './stockArrivals';

async function correct(
  ctx: AnyContext,
  productId: string,
  reason: string,
  change: (onHand: bigint) => Promise<bigint>,
) {
  await assertProductExists(ctx.db, productId);
  const onHand = (await holdStock(ctx.db, [productId])).get(productId) ?? 0n;
  const qty = await change(onHand);
  await bookStock(ctx, [{productId, kind: 'adjustment', qty, reason}]);
  return {productId, qty: formatQty(qty), stockOnHand: formatQty(onHand + qty)};
}

export const adjustStock = (ctx: AnyContext, {productId, qty, reason}: z.infer<typeof adjustmentInput>) =>
  correct(ctx, productId, reason, async () => parseQty(qty));

/** Goods that are checked or on a van are off the shelf, but in stock until they are signed for. */
export const countShelf = (ctx: AnyContext, {productId, qtyCounted, reason}: z.infer<typeof shelfCountInput>) =>
  correct(ctx, productId, reason ?? 'Shelf count', async onHand => {
    const loaded = (await pendingQuantities(ctx.db, [productId])).get(productId)?.loaded ?? 0n;
    return parseQty(qtyCounted) + loaded - onHand;
  });
