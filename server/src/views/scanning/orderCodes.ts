import {DomainError, formatQty, type ProductCode} from '@wdm/domain';
import type {Context} from '../../context';
import {visibleTo} from '../../modules/orders';

export async function listOrderCodes({db, user}: Context, orderId: string): Promise<ProductCode[]> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', orderId)
    .where(visibleTo(user))
    .executeTakeFirst();
  if (!order) throw new DomainError('order_not_found');

  const products = db.selectFrom('order_lines').select('productId').where('orderId', '=', orderId);
  const codes = await db
    .selectFrom('product_barcodes')
    .select(['productId', 'key', 'packQty'])
    .where('productId', 'in', products.where('removedAt', 'is', null))
    .orderBy('id')
    .execute();
  return codes.map(code => ({...code, packQty: formatQty(code.packQty)}));
}
