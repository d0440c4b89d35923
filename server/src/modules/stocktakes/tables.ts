import type {StocktakeFinding} from '@wdm/domain';

export interface StocktakeRow {
  id: string;
  categoryId: string | null;
  /** How the shelves that it counts begin. */
  shelf: string | null;
  revision: bigint;
  /** How many products have a count. */
  countedCount: bigint;
  startedAt: string;
  startedBy: string;
  postedAt: string | null;
  postedBy: string | null;
}

/** One person's count of one product. */
export interface StocktakeCountRow {
  stocktakeId: string;
  productId: string;
  userId: string;
  /** Null once it is taken back, so that other phones hear of that too. */
  qtyCounted: bigint | null;
  at: string;
  /** The stocktake's, when this was saved. */
  revision: bigint;
}

/** What posting found for one product. It never changes. */
export interface StocktakeLineRow {
  stocktakeId: string;
  position: bigint;
  productId: string;
  sku: string;
  name: string;
  unit: string;
  shelf: string;
  finding: StocktakeFinding;
  qtyExpected: bigint;
  difference: bigint;
  /** Where it was not known, `value` is at the sale price. */
  unitCost: bigint | null;
  value: bigint;
}

declare module '../../db/tables' {
  interface Tables {
    stocktakes: StocktakeRow;
    stocktake_counts: StocktakeCountRow;
    stocktake_lines: StocktakeLineRow;
  }
}
