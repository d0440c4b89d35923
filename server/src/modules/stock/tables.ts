import type {AdjustmentCause, Cost, MovementKind, ShortfallReason, Valuation, VanItemOutcome} from '@wdm/domain';

/** Each unit in stock is in exactly one of these. */
export type Place = 'shelf' | 'loaded' | 'toComeBack' | 'damaged';

/** Rows are only ever added. Their valuation alone changes, when an earlier entry does. */
export interface StockMovementRow extends Valuation {
  id: string;
  productId: string;
  kind: MovementKind;
  /** The signed change. */
  qty: bigint;
  /** Where the goods entered stock, or left it from. */
  place: Place;
  /** For tracing lots, which nothing sets. */
  lot: string | null;
  /** What was paid, billed or credited for it, in the currency's minor unit. */
  value: bigint | null;
  orderId: string | null;
  orderLineId: string | null;
  partyId: string | null;
  driverId: string | null;
  productionOrderId: string | null;
  cause: AdjustmentCause | null;
  /** In a person's own words. */
  reason: string | null;
  userId: string | null;
  at: string;
  /** The day of `at` in the business's time zone. */
  day: string;
}

/** Rows are only ever added. */
export interface PlaceChangeRow {
  id: string;
  productId: string;
  orderLineId: string;
  fromPlace: Place;
  toPlace: Place;
  qty: bigint;
  userId: string | null;
  at: string;
}

/** The sums of a product's movements and changes of place. A product that never moved has no row. */
export interface StockLevelRow extends Record<Exclude<Place, 'shelf'>, bigint> {
  productId: string;
  onHand: bigint;
}

export interface LevelCost {
  /** Null until it is first worked out. The product's opening cost holds until then. */
  averageCost: Cost;
  /** When goods last came in at a cost of their own. */
  averagedAt: string | null;
}

/** Goods that were loaded and not handed over. */
export interface VanItemRow {
  id: string;
  orderId: string;
  orderLineId: string;
  rootLineId: string;
  productId: string;
  driverId: string | null;
  qty: bigint;
  reason: ShortfallReason | null;
  createdAt: string;
  settledAt: string | null;
  /** `void` when the goods turn out to have been handed over, or never loaded. */
  outcome: VanItemOutcome | 'reloaded' | 'void' | null;
  reloadedForLineId: string | null;
}

export interface StockCountRow {
  id: string;
  productId: string;
  qtyCounted: bigint | null;
  userId: string | null;
  at: string;
}

declare module '../../db/tables' {
  interface Tables {
    stock_movements: StockMovementRow;
    place_changes: PlaceChangeRow;
    stock_levels: StockLevelRow & LevelCost;
    van_items: VanItemRow;
    stock_counts: StockCountRow;
  }
}
