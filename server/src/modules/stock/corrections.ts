import {formatQty, parseQty, type adjustmentInput, type shelfCountInput} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {assertProductExists} from '../catalogue/productQueries';
import {pendingQuantities} from '../orders/pending';
import {holdStock, moveStock} from './ledger';

async function correct(
  ctx: AnyContext,
  productId: string,
  reason: string,
  change: (onHand: bigint) => Promise<bigint>,
) {
  await assertProductExists(ctx.db, productId);
  const onHand = (await holdStock(ctx.db, [productId])).get(productId) ?? 0n;
  const qty = await change(onHand);
  await moveStock(ctx, [{productId, kind: 'adjustment', qty, reason}]);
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
