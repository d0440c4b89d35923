import type {Cost} from '@wdm/domain';
import {sql} from 'kysely';
import {type Db, inBatches, prepared, type Slots} from '../../db';
import type {LevelCost, StockLevelRow} from './tables';

export type HeldLevel = StockLevelRow & LevelCost & {openingCost: Cost};

export const emptyLevel = (productId: string): StockLevelRow => ({
  productId,
  onHand: 0n,
  loaded: 0n,
  toComeBack: 0n,
  damaged: 0n,
});

const LEVEL_COLUMNS = ['onHand', 'loaded', 'toComeBack', 'damaged'] as const;

const upsertLevels = prepared((db, rows: Slots<StockLevelRow[]>) =>
  db
    .insertInto('stock_levels')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('productId')
        .doUpdateSet(eb =>
          Object.fromEntries(
            LEVEL_COLUMNS.map(column => [column, eb(`stock_levels.${column}`, '+', eb.ref(`excluded.${column}`))]),
          ),
        ),
    )
    .returningAll()
    .returning(sql<Cost>`(select "openingCost" from products where id = "productId")`.as('openingCost')),
);

/** The database does the adding, and takes its row locks in id order. Gives each product's new level. */
export async function addToLevels(db: Db, changes: readonly StockLevelRow[]): Promise<HeldLevel[]> {
  const levels: HeldLevel[] = [];
  const inLockOrder = changes.toSorted((a, b) => (a.productId < b.productId ? -1 : 1));
  await inBatches(inLockOrder, async batch => levels.push(...(await upsertLevels(db, batch))));
  return levels;
}

/** Reads the levels, and keeps them from changing until the transaction ends. */
export const holdStock = (db: Db, productIds: readonly string[]): Promise<HeldLevel[]> =>
  addToLevels(db, [...new Set(productIds)].map(emptyLevel));
