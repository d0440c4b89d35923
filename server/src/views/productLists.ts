import type {CatalogueItem, Page, Product, ProductFilter} from '@wdm/domain';
import type {AnyContext, Context} from '../context';
import {type Db, mapPage} from '../db';
import {listCatalogue, listProducts} from '../modules/catalogue';
import {soldOutAmong} from '../modules/stock';

async function flagSoldOut<Item extends {id: string}>(
  db: Db,
  page: Page<Item>,
  flagsOf: (available: bigint) => Partial<Item>,
): Promise<Page<Item>> {
  const ids = page.items.map(item => item.id);
  const soldOut = await soldOutAmong(db, ids);
  return mapPage(page, item => {
    const available = soldOut.get(item.id);
    return available === undefined ? item : Object.assign(item, flagsOf(available));
  });
}

export const listFlaggedProducts = async (ctx: AnyContext, filter: ProductFilter): Promise<Page<Product>> =>
  flagSoldOut(ctx.db, await listProducts(ctx, filter), available => (available < 0n ? {oversold: true} : {}));

/** A customer learns that a new order may have to wait, and never a quantity. */
export const listProductsOnSale = async (ctx: Context, filter: ProductFilter): Promise<Page<CatalogueItem>> =>
  flagSoldOut(ctx.db, await listCatalogue(ctx, filter), () => ({mayFollowLater: true}));
