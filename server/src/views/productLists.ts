import type {CatalogueItem, Page, Product, ProductFilter} from '@wdm/domain';
import type {AnyContext, Context} from '../context';
import {type Db, mapPage} from '../db';
import {listCatalogue, listProducts} from '../modules/catalogue';
import {stockFigures} from '../modules/stock';

async function withAvailable<Item extends {id: string}>(
  db: Db,
  page: Page<Item>,
  flagsOf: (available: bigint) => Partial<Item>,
): Promise<Page<Item>> {
  const ids = page.items.map(item => item.id);
  const stockOf = await stockFigures(db, ids);
  return mapPage(page, item => Object.assign(item, flagsOf(stockOf(item.id).available)));
}

export const listFlaggedProducts = async (ctx: AnyContext, filter: ProductFilter): Promise<Page<Product>> =>
  withAvailable(ctx.db, await listProducts(ctx, filter), available => (available < 0n ? {oversold: true} : {}));

/** A customer learns that a new order may have to wait, and never a quantity. */
export const listProductsOnSale = async (ctx: Context, filter: ProductFilter): Promise<Page<CatalogueItem>> =>
  withAvailable(ctx.db, await listCatalogue(ctx, filter), available => (available > 0n ? {} : {mayFollowLater: true}));
