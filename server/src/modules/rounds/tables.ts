export interface RoundRow {
  id: string;
  name: string;
  /** The name in lower case, which is unique. */
  nameKey: string;
  driverId: string | null;
}

export interface RoundStopRow {
  partyId: string;
  roundId: string;
  position: bigint;
}

/** What was decided about one driver's day. A van that nobody has touched has no row. */
export interface VanDayRow {
  day: string;
  driverId: string;
  /** JSON of the customers' ids that come first, in their order. */
  stopOrder: string;
  closedAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    rounds: RoundRow;
    round_stops: RoundStopRow;
    van_days: VanDayRow;
  }
}
