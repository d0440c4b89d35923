import {gravestFlag, type StockReportRow} from '@wdm/domain';
import {wordsIn} from '@wdm/domain/serverWords';
import type {Db} from '../../../db';
import {forManager, selectProducts} from '../../../modules/catalogue';
import type {ReportContext} from '../scope';
import {reportStock, type StockFilter} from '../stock';
import {plain, type Sheet, sheetOf} from './sheet';

const PAGE_ROWS = 2000;

async function withCatalogueFacts(db: Db, rows: StockReportRow[]) {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.productId);
  const products = await forManager(selectProducts(db))
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select('categories.name as category')
    .where('products.id', 'in', ids)
    .execute();
  const byId = new Map(products.map(product => [product.id, product]));
  return rows.map(row => {
    const {barcode = null, category = null} = byId.get(row.productId) ?? {};
    return {barcode, category, ...row};
  });
}

export async function stockSheet(ctx: ReportContext, filter: StockFilter): Promise<Sheet> {
  const rows = [];
  let cursor: string | undefined;
  do {
    const page = await reportStock(ctx, {...filter, limit: PAGE_ROWS, cursor});
    rows.push(...(await withCatalogueFacts(ctx.db, page.items)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  return sheetOf(ctx, 'stock', rows, {
    sku: row => row.sku,
    product: row => row.name,
    barcode: row => row.barcode,
    category: row => row.category,
    unit: row => row.unit,
    opening: row => plain(row.opening),
    in: row => plain(row.in),
    out: row => plain(row.out),
    closing: row => plain(row.closing),
    onHand: row => plain(row.onHand),
    reserved: row => plain(row.reserved),
    available: row => plain(row.available),
    incoming: row => plain(row.incoming),
    lowStockLevel: row => plain(row.lowStockLevel),
    daysOfCover: row => plain(row.daysOfCover),
    flag: row => {
      const flag = gravestFlag(row);
      return flag ? wordsIn(ctx.locale, 'sheets')(flag) : null;
    },
  });
}
