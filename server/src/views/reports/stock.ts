import {
  type DayRange,
  daysInRange,
  formatQty,
  max,
  type Page,
  STOCK_FLAGS,
  type StockFlag,
  type StockReportRow,
} from '@wdm/domain';
import {type RawBuilder, sql} from 'kysely';
import {type Db, mapPage, matchesWords, pageInOrder, type PageRequest} from '../../db';
import {BY_NAME, categoryIdsUnder} from '../../modules/catalogue';
import {HAS_FLAG, ON_HAND, stockFigures} from '../../modules/stock';
import type {ReportContext} from './scope';

export interface StockFilter extends DayRange {
  q?: string;
  categoryId?: string;
  flag?: StockFlag;
}

const flagged = (flag: StockFlag) => sql<bigint>`case when ${HAS_FLAG[flag]} then 1 else 0 end`;

export const productsWithStock = (db: Db) =>
  db.selectFrom('products').leftJoin('stock_levels', 'stock_levels.productId', 'products.id');

export async function countStockFlags(db: Db) {
  const {low, oversold, negative} = await productsWithStock(db)
    .select(({fn}) => STOCK_FLAGS.map(flag => fn.sum(flagged(flag)).as(flag)))
    .executeTakeFirstOrThrow();
  return {lowStockCount: Number(low), oversoldCount: Number(oversold), negativeStockCount: Number(negative)};
}

/** An archived product is listed only if it holds stock or has moved since the range began. */
async function matchingProducts(db: Db, {from, q, categoryId, flag}: StockFilter) {
  let products = productsWithStock(db)
    .select(['products.id', 'sku', 'name', 'unit', 'search', 'lowStockLevel', 'archivedAt', ON_HAND.as('onHand')])
    .select(flagged('low').as('low'))
    .where(({or, eb, exists, selectFrom}) =>
      or([
        eb('archivedAt', 'is', null),
        eb(ON_HAND, '!=', 0n),
        exists(
          selectFrom('stock_movements')
            .select('day')
            .whereRef('stock_movements.productId', '=', 'products.id')
            .where('day', '>=', from),
        ),
      ]),
    );
  if (q) products = products.where(matchesWords('search', q));
  if (categoryId) products = products.where('categoryId', 'in', await categoryIdsUnder(db, categoryId));
  if (flag) products = products.where(HAS_FLAG[flag]);
  return {products};
}

/** Works back from stock on hand, so nothing before the range is read. */
async function movedSince(db: Db, productIds: string[], {from, to}: DayRange) {
  const total = (condition: RawBuilder<unknown>) =>
    sql<bigint>`sum(case when day <= ${to} and ${condition} then qty else 0 end)`;
  // A correction has the time of its mistake, and the two count as one movement.
  const netted = db
    .selectFrom('stock_movements')
    .select(({fn}) => ['productId', 'day', 'kind', fn.sum<bigint>('qty').as('qty')])
    .where('productId', 'in', productIds)
    .where('day', '>=', from)
    .groupBy(['productId', 'day', 'kind', sql`case when kind = 'adjustment' and cause is null then id else at end`]);
  const rows = await db
    .selectFrom(netted.as('netted'))
    .select(({fn}) => [
      'productId',
      fn.sum<bigint>('qty').as('untilNow'),
      total(sql`qty > 0`).as('gained'),
      total(sql`qty < 0`).as('lost'),
      total(sql`kind in ('delivery', 'production_use')`).as('demand'),
    ])
    .groupBy('productId')
    .execute();
  return new Map(rows.map(row => [row.productId, row]));
}

export async function reportStock(
  {db, today}: ReportContext,
  request: StockFilter & PageRequest,
): Promise<Page<StockReportRow>> {
  const {products} = await matchingProducts(db, request);
  const page = await pageInOrder(products, request, BY_NAME);
  if (page.items.length === 0) return {items: [], nextCursor: null};

  const ids = page.items.map(product => product.id);
  const moved = await movedSince(db, ids, request);
  const stockOf = await stockFigures(db, ids);
  const daysPassed = BigInt(daysInRange({from: request.from, to: request.to < today ? request.to : today}));

  return mapPage(page, ({id, sku, name, unit, onHand, lowStockLevel, low, archivedAt}) => {
    const {untilNow = 0n, gained = 0n, lost = 0n, demand = 0n} = moved.get(id) ?? {};
    const {reserved, incoming, available} = stockOf(id);
    const opening = onHand - untilNow;
    return {
      productId: id,
      sku,
      name,
      unit,
      opening: formatQty(opening),
      in: formatQty(gained),
      out: formatQty(-lost),
      closing: formatQty(opening + gained + lost),
      onHand: formatQty(onHand),
      reserved: formatQty(reserved),
      available: formatQty(available),
      incoming: formatQty(incoming),
      lowStockLevel: formatQty(lowStockLevel),
      daysOfCover: demand === 0n || daysPassed <= 0n ? null : Number(max(0n, available * daysPassed) / -demand),
      low: low === 1n,
      oversold: available < 0n,
      negative: onHand < 0n,
      archived: archivedAt !== null,
    };
  });
}
