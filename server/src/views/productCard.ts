import {formatQty, isScaleKey, max, type ProductDetail} from '@wdm/domain';
import type {AnyContext} from '../context';
import {readProduct} from '../modules/catalogue';
import {stockFigures} from '../modules/stock';
import {plannedOutput} from './shortages/arrivals';
import {sharingsOf} from './shortages/shares';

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
  const stock = (await stockFigures(db, [id]))(id);
  const [{needed = 0n, supply = 0n} = {}] = await sharingsOf(db, [id]);
  return {
    ...product,
    categoryName: category.name,
    barcodes: barcodes.map(barcode => ({
      id: barcode.id,
      code: barcode.code,
      packQty: formatQty(barcode.packQty),
      scale: isScaleKey(barcode.key),
    })),
    oversold: stock.available < 0n || undefined,
    reserved: formatQty(stock.reserved),
    available: formatQty(stock.available),
    loaded: formatQty(stock.onHand - stock.onShelf),
    onShelf: formatQty(stock.onShelf),
    incoming: formatQty(stock.incoming),
    inProduction: formatQty((await plannedOutput(db)).get(id) ?? 0n),
    shortBy: formatQty(max(0n, needed - supply)),
  };
}
