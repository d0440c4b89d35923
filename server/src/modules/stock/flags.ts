import type {StockFlag} from '@wdm/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

// These read a row of `products` that is left-joined to `stock_levels`.

export const ON_HAND = sql<bigint>`coalesce(stock_levels."onHand", 0)`;

export const ON_SHELF = sql<bigint>`coalesce(
  stock_levels."onHand" - stock_levels.loaded - stock_levels."toComeBack" - stock_levels.damaged, 0)`;

const RESERVED = sql<bigint>`coalesce((
  select sum("qtyOrdered") from order_lines where order_lines."productId" = products.id and pending = 'sales'), 0)`;

export const HAS_FLAG: Record<StockFlag, RawBuilder<SqlBool>> = {
  low: sql`(products."archivedAt" is null and "lowStockLevel" > 0 and ${ON_HAND} <= "lowStockLevel")`,
  oversold: sql`(${ON_HAND} - coalesce(stock_levels.damaged, 0) < ${RESERVED})`,
  negative: sql`(${ON_HAND} < 0)`,
};
