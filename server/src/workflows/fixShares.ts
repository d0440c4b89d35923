import {assertFitsUnits, assertUnchanged, DomainError, fromShelf, parseQty, type SharesInput, sum} from '@wdm/domain';
import type {Context} from '../context';
import {type Db, lockName} from '../db';
import {readProduct} from '../modules/catalogue';
import {fixLineShares, lockChain} from '../modules/orders';
import {type Share, type Sharing, sharingsOf} from '../views/shortages/shares';

const byLine = (shares: SharesInput['shares']) => new Map(shares.map(({lineId, qty}) => [lineId, parseQty(qty)]));

/** Keeps the orders whose shares may change from being checked or changed meanwhile, and reads the lines afresh. */
async function holdSharing(
  db: Db,
  productId: string,
  wanted: ReadonlyMap<string, bigint>,
): Promise<Sharing | undefined> {
  await lockName(db, `shares ${productId}`);
  const lines = (await sharingsOf(db, [productId])).flatMap(sharing => sharing.lines);
  const orderIds = lines.flatMap(line => (line.fixed === (wanted.get(line.lineId) ?? null) ? [] : line.orderId));
  for (const orderId of new Set(orderIds.sort())) await lockChain(db, orderId);
  return (await sharingsOf(db, [productId]))[0];
}

export async function fixShares(ctx: Context, productId: string, {shares, fixedBefore}: SharesInput): Promise<void> {
  const product = await readProduct(ctx, productId);
  const wanted = byLine(shares);
  if (wanted.size < shares.length) throw new DomainError('share_repeated');
  const {lines = [], onShelf = 0n} = (await holdSharing(ctx.db, productId, wanted)) ?? {};

  if (fixedBefore) {
    const seen = byLine(fixedBefore);
    const listed = (fixedOf: (line: Share) => bigint | null | undefined) => ({shares: lines.map(fixedOf).join()});
    assertUnchanged(
      listed(line => line.fixed),
      listed(line => seen.get(line.lineId)),
    );
  }
  const chosen = lines.flatMap(line => {
    const qty = wanted.get(line.lineId);
    return qty === undefined ? [] : {line, qty};
  });
  if (chosen.length < wanted.size) throw new DomainError('order_changed');
  for (const {line, qty} of chosen) {
    if (qty > line.qty) throw new DomainError('share_exceeds_line');
    assertFitsUnits(qty, product, line.qty);
  }
  if (sum(chosen.map(({line, qty}) => fromShelf(line, qty))) > onShelf) {
    throw new DomainError('shares_exceed_supply', {product: product.name});
  }

  await fixLineShares(
    ctx,
    lines.flatMap(line => {
      const fixed = wanted.get(line.lineId) ?? null;
      return fixed === line.fixed ? [] : {...line, fixed};
    }),
  );
}
