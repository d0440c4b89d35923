import {groupedBy, sum} from '@wdm/domain';
import {type Db, inBatches, prepared, type Slots} from '../../db';
import type {OrderLineRow} from './tables';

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

type ChainPart = Pick<OrderLineRow, 'rootLineId' | 'orderType' | 'qtyOrdered' | 'qtyDelivered' | 'qtyCredited'>;

export const addUpChain = (parts: readonly ChainPart[]): ChainTotals => ({
  delivered: sum(parts.map(part => part.qtyDelivered ?? 0n)),
  returned: sum(parts.map(part => (part.orderType === 'return' ? (part.qtyCredited ?? part.qtyOrdered) : 0n))),
  credited: sum(parts.map(part => part.qtyCredited ?? 0n)),
});

/** Adds up each line's first order, follow-ups and returns. */
export async function chainTotals(db: Db, lines: readonly ChainLine[]): Promise<(line: ChainLine) => ChainTotals> {
  const parts: ChainPart[] = [];
  await inBatches([...new Set(lines.map(line => line.rootLineId))], async ids =>
    parts.push(...(await linesOfChains(db, ids))),
  );
  const partsOf = groupedBy(parts, part => part.rootLineId);
  return line => addUpChain(partsOf(line.rootLineId));
}
