import {adjustmentInput, assertFitsUnits, formatQty, parseQty, shelfCountInput} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../context';
import type {Db} from '../db';
import {assertProductExists} from '../modules/catalogue';
import {recordCounts, stockFigures} from '../modules/stock';
import {announceStockArrived, bookStock} from './stockArrivals';

async function describeChange(db: Db, productId: string, qty: bigint) {
  const {onHand} = (await stockFigures(db, [productId]))(productId);
  return {productId, qty: formatQty(qty), stockOnHand: formatQty(onHand)};
}

async function assertCountable(db: Db, productId: string, qty: string): Promise<void> {
  const product = await assertProductExists(db, productId);
  assertFitsUnits(parseQty(qty), product, (await stockFigures(db, [productId]))(productId).onShelf);
}

export async function adjustStock(ctx: AnyContext, {productId, qty, reason}: z.infer<typeof adjustmentInput>) {
  await assertCountable(ctx.db, productId, qty);
  await bookStock(ctx, [{productId, kind: 'adjustment', qty: parseQty(qty), reason}]);
  return describeChange(ctx.db, productId, parseQty(qty));
}

export async function countShelf(ctx: AnyContext, {productId, qtyCounted, reason}: z.infer<typeof shelfCountInput>) {
  await assertCountable(ctx.db, productId, qtyCounted);
  const count = {productId, qtyCounted: parseQty(qtyCounted), reason, at: ctx.now.toISOString()};
  const differences = await recordCounts(ctx, [count]);
  await announceStockArrived(ctx, [productId]);
  return describeChange(ctx.db, productId, differences.get(productId) ?? 0n);
}
