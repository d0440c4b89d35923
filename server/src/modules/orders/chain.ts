import {inBatches, prepared, type Db, type Slots} from '../../db';

export interface ChainTotals {
  delivered: bigint;
  /** Taken back and not rejected. */
  returned: bigint;
  /** The part of `returned` that has its credit note. */
  credited: bigint;
}

type ChainLine = {rootLineId: string};

const linesOfChains = prepared((db, rootLineIds: Slots<string[]>) =>
  db
    .selectFrom('order_lines')
    .select(['rootLineId', 'qtyDelivered', 'qtyOrdered', 'qtyCredited', 'orderType'])
    .where('rootLineId', 'in', rootLineIds),
);

/** Adds up each line's first order, follow-ups and returns. */
export async function chainTotals(db: Db, lines: readonly ChainLine[]): Promise<(line: ChainLine) => ChainTotals> {
  const chains = new Map<string, ChainTotals>();
  const totalsOf = ({rootLineId}: ChainLine): ChainTotals => {
    const totals = chains.get(rootLineId) ?? {delivered: 0n, returned: 0n, credited: 0n};
    chains.set(rootLineId, totals);
    return totals;
  };
  await inBatches([...new Set(lines.map(line => line.rootLineId))], async rootLineIds => {
    for (const row of await linesOfChains(db, rootLineIds)) {
      const totals = totalsOf(row);
      if (row.orderType !== 'return') {
        totals.delivered += row.qtyDelivered ?? 0n;
      } else {
        totals.returned += row.qtyCredited ?? row.qtyOrdered;
        totals.credited += row.qtyCredited ?? 0n;
      }
    }
  });
  return totalsOf;
}
