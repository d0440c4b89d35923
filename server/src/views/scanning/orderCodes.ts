import {type CountingSheet, DomainError, formatPrice} from '@wdm/domain';
import type {Context} from '../../context';
import {pricedProducts} from '../../modules/catalogue';
import {visibleTo} from '../../modules/orders';
import {countingSheet, productsToCount} from './countingSheet';

const partyOf = ({db, user}: Context, orderId: string) =>
  db
    .selectFrom('parties')
    .select(['id', 'kind'])
    .where('id', '=', db.selectFrom('orders').select('partyId').where('id', '=', orderId).where(visibleTo(user)))
    .executeTakeFirstOrThrow(() => new DomainError('order_not_found'));

export async function listOrderCodes(ctx: Context, orderId: string): Promise<CountingSheet> {
  const {db} = ctx;
  await partyOf(ctx, orderId);
  const ordered = db
    .selectFrom('order_lines')
    .select('productId')
    .where('orderId', '=', orderId)
    .where('removedAt', 'is', null);
  return countingSheet(db, await productsToCount(db).where('products.id', 'in', ordered).execute());
}

export async function getUnorderedProduct(ctx: Context, orderId: string, productId: string) {
  const prices = await pricedProducts(ctx, await partyOf(ctx, orderId), [productId]);
  const rows = await productsToCount(ctx.db).where('products.id', '=', productId).execute();
  const {
    codes,
    products: [product],
  } = await countingSheet(ctx.db, rows);
  if (!product) throw new DomainError('not_found');
  const price = prices.get(productId)?.price;
  return {product, codes, unitPrice: price ? formatPrice(price, ctx.settings.currency) : null};
}
