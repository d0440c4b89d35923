import {inBatches, prepared, type Db, type Slots} from '../../db';

export interface PendingQuantity {
  /** What open sales orders still need. */
  reserved: bigint;

  /** On open purchase orders. */
  incoming: bigint;
}

const pendingLines = prepared((db, productIds: Slots<string[]>) =>
  db
    .selectFrom('order_lines')
    .select(({fn}) => ['productId', 'pending', fn.sum<bigint>('qtyOrdered').as('ordered')])
    .where('productId', 'in', productIds)
    .where('pending', 'is not', null)
    .groupBy(['productId', 'pending']),
);

/** Has an entry for each of `productIds`. */
export async function pendingQuantities(db: Db, productIds: readonly string[]): Promise<Map<string, PendingQuantity>> {
  const totals = new Map(productIds.map(id => [id, {reserved: 0n, incoming: 0n}]));
  await inBatches([...totals.keys()], async batch => {
    for (const {productId, pending, ordered} of await pendingLines(db, batch)) {
      const total = totals.get(productId);
      if (total) total[pending === 'sales' ? 'reserved' : 'incoming'] = ordered;
    }
  });
  return totals;
}
