import {groupBy} from './groupBy';

/** A lookup from a key to its rows, in their order. */
export function groupedBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string | null): (key: string) => Row[] {
  const groups = groupBy(rows, keyOf);
  return key => groups.get(key) ?? [];
}
