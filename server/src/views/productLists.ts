import type {Page, Product, ProductFilter} from '@wdm/domain';
import type {AnyContext} from '../context';
import {mapPage} from '../db';
import {listProducts} from '../modules/catalogue';
import {availableStock} from '../modules/stock';

export async function listFlaggedProducts(ctx: AnyContext, filter: ProductFilter): Promise<Page<Product>> {
  const page = await listProducts(ctx, filter);
  const ids = page.items.map(product => product.id);
  const stockOf = await availableStock(ctx.db, ids);
  return mapPage(page, product => (stockOf(product.id).available < 0n ? {oversold: true, ...product} : product));
}
