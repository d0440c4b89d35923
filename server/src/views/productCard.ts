import {formatQty, parseQty, type ProductDetail} from '@wdm/domain';
import type {AnyContext} from '../context';
import {readProduct} from '../modules/catalogue';
import {pendingQuantities} from '../modules/orders';

export async function getProduct(ctx: AnyContext, id: string): Promise<ProductDetail> {
  const {db} = ctx;
  const product = await readProduct(ctx, id);
  const category = await db
    .selectFrom('categories')
    .select('name')
    .where('id', '=', product.categoryId)
    .executeTakeFirstOrThrow();
  const barcodes = await db
    .selectFrom('product_barcodes')
    .selectAll()
    .where('productId', '=', id)
    .orderBy('id')
    .execute();
  const {reserved = 0n, loaded = 0n, incoming = 0n} = (await pendingQuantities(db, [id])).get(id) ?? {};
  const onHand = parseQty(product.stockOnHand);
  return {
    ...product,
    categoryName: category.name,
    barcodes: barcodes.map(barcode => ({id: barcode.id, code: barcode.code, packQty: formatQty(barcode.packQty)})),
    reserved: formatQty(reserved),
    available: formatQty(onHand - reserved),
    loaded: formatQty(loaded),
    onShelf: formatQty(onHand - loaded),
    incoming: formatQty(incoming),
  };
}
