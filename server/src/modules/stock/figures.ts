import type {StockFlag} from '@wdm/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {type Db, inBatches, prepared, type Slots} from '../../db';
import type {StockLevelRow} from './tables';

// These read a row of `products` that is left-joined to `stock_levels`.

const levelOf = (column: keyof StockLevelRow) => sql<bigint>`coalesce(${sql.ref(`stock_levels.${column}`)}, 0)`;

export const ON_HAND = levelOf('onHand');

export const ON_SHELF = sql<bigint>`coalesce(
  stock_levels."onHand" - stock_levels.loaded - stock_levels."toComeBack" - stock_levels.damaged, 0)`;

const pendingOn = (type: 'sales' | 'purchase') => sql<bigint>`coalesce((
  select sum("qtyOrdered") from order_lines
  where order_lines."productId" = products.id and pending = ${sql.lit(type)}), 0)`;

export const AVAILABLE = sql<bigint>`(${ON_HAND} - ${levelOf('damaged')} - ${pendingOn('sales')})`;

export const HAS_FLAG: Record<StockFlag, RawBuilder<SqlBool>> = {
  low: sql`(products."archivedAt" is null and "lowStockLevel" > 0 and ${ON_HAND} <= "lowStockLevel")`,
  oversold: sql`(${AVAILABLE} < 0)`,
  negative: sql`(${ON_HAND} < 0)`,
};

/** Gives a function that reads these figures for any number of products. An unknown product has none of each. */
function readerOf<Name extends string>(figures: Record<Name, RawBuilder<bigint>>) {
  type Figures = Record<Name, bigint>;
  const names = Object.keys(figures) as Name[];
  const none = Object.fromEntries(names.map(name => [name, 0n])) as Figures;
  const figuresOf = prepared((db, productIds: Slots<string[]>) =>
    db
      .selectFrom('products')
      .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
      .select(['products.id', ...names.map(name => figures[name].as<string>(name))])
      .where('products.id', 'in', productIds)
      .$castTo<Figures & {id: string}>(),
  );
  return async (db: Db, productIds: readonly string[]): Promise<(productId: string) => Figures> => {
    const found = new Map<string, Figures>();
    await inBatches([...new Set(productIds)], async batch => {
      for (const row of await figuresOf(db, batch)) found.set(row.id, row);
    });
    return productId => found.get(productId) ?? none;
  };
}

/** The one answer to how much there is of each product, and where. */
export const stockFigures = readerOf({
  onHand: ON_HAND,
  onShelf: ON_SHELF,
  loaded: levelOf('loaded'),
  toComeBack: levelOf('toComeBack'),
  damaged: levelOf('damaged'),
  reserved: pendingOn('sales'),
  incoming: pendingOn('purchase'),
  available: AVAILABLE,
});

export const availableStock = readerOf({onHand: ON_HAND, available: AVAILABLE});

export const shelfStock = readerOf({onShelf: ON_SHELF});
