import {DomainError, formatQty, MAX_LABELS, parseQty, toGtin} from '@wdm/domain';
import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {categoryIdsUnder} from '../catalogue';
import {print} from './print';

/** One label for each of a product's codes. A product without any gets its SKU, which scans as well. */
export async function getLabelSheet(
  ctx: Context,
  {productId, categoryId, copies}: {productId?: string; categoryId?: string; copies: number},
): Promise<FileResponse> {
  let query = ctx.db
    .selectFrom('products')
    // A scale code has no pack size, and is only the start of what the scale prints.
    .leftJoin('product_barcodes', join => join.onRef('productId', '=', 'products.id').on('packQty', '>', 0n))
    .select(['name', 'sku', 'unit', 'code', 'packQty']);
  query = productId ? query.where('products.id', '=', productId) : query.where('archivedAt', 'is', null);
  if (categoryId) query = query.where('categoryId', 'in', await categoryIdsUnder(ctx.db, categoryId));
  const rows = await query
    .orderBy('search')
    .orderBy('packQty')
    .limit(MAX_LABELS + 1)
    .execute();
  if (rows.length === 0) throw new DomainError('no_labels');
  if (rows.length * copies > MAX_LABELS) throw new DomainError('too_many_labels', {limit: MAX_LABELS});

  const labels = rows.flatMap(({name, sku, unit, code, packQty}) => {
    const gtin = code && toGtin(code);
    const pack = packQty === null || packQty === parseQty('1') ? unit : `${formatQty(packQty)} × ${unit}`;
    return Array(copies).fill({name, detail: `${sku} · ${pack}`, code: gtin || (code ?? sku), isGtin: Boolean(gtin)});
  });
  return print(ctx, 'labels.pdf', {kind: 'labels', labels});
}
