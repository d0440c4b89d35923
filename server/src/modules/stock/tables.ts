import type {MovementKind} from '@wdm/domain';

/** Rows are only ever added. */
export interface StockMovementRow {
  id: string;
  productId: string;
  kind: MovementKind;
  /** The signed change. */
  qty: bigint;
  /** What was paid, billed or credited for it, in the currency's minor unit. */
  value: bigint | null;
  orderId: string | null;
  partyId: string | null;
  driverId: string | null;
  productionOrderId: string | null;
  reason: string | null;
  userId: string | null;
  at: string;
  /** The day of `at` in the business's time zone. */
  day: string;
}

/** The sum of a product's movements. A product that never moved has no row. */
export interface StockLevelRow {
  productId: string;
  onHand: bigint;
}

declare module '../../db/tables' {
  interface Tables {
    stock_movements: StockMovementRow;
    stock_levels: StockLevelRow;
  }
}
