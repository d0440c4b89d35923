import type {StockFlag} from '@wdm/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {type Db, prepared, type Slots} from '../../db';

// These read a row of `products` that is left-joined to `stock_levels`.

export const ON_HAND = sql<bigint>`coalesce(stock_levels."onHand", 0)`;

export const ON_SHELF = sql<bigint>`coalesce(
  stock_levels."onHand" - stock_levels.loaded - stock_levels."toComeBack" - stock_levels.damaged, 0)`;

const RESERVED = sql<bigint>`coalesce((
  select sum("qtyOrdered") from order_lines where order_lines."productId" = products.id and pending = 'sales'), 0)`;

const AVAILABLE = sql<bigint>`(${ON_HAND} - coalesce(stock_levels.damaged, 0) - ${RESERVED})`;

export const HAS_FLAG: Record<StockFlag, RawBuilder<SqlBool>> = {
  low: sql`(products."archivedAt" is null and "lowStockLevel" > 0 and ${ON_HAND} <= "lowStockLevel")`,
  oversold: sql`(${AVAILABLE} < 0)`,
  negative: sql`(${ON_HAND} < 0)`,
};

const soldOutOf = prepared((db, productIds: Slots<string[]>) =>
  db
    .selectFrom('products')
    .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
    .select(['products.id', AVAILABLE.as('available')])
    .where('products.id', 'in', productIds)
    .where(sql<SqlBool>`${AVAILABLE} <= 0`),
);

/** Those of a page of products that have nothing available, each with its figure. */
export async function soldOutAmong(db: Db, productIds: string[]): Promise<Map<string, bigint>> {
  const rows = productIds.length > 0 ? await soldOutOf(db, productIds) : [];
  return new Map(rows.map(({id, available}) => [id, available]));
}
