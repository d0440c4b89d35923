import {inBatches, prepared, type Db, type Slots} from '../../db';

export interface PendingQuantity {
  /** What open sales orders still need. */
  reserved: bigint;
  /** Off the shelf but still in stock: checked, on a van, or to come back. */
  loaded: bigint;
  /** On open purchase orders. */
  incoming: bigint;
}

const pendingLines = prepared((db, productIds: Slots<string[]>) =>
  db
    .selectFrom('order_lines')
    .select(({fn}) => [
      'productId',
      'pending',
      fn.sum<bigint>('qtyOrdered').as('ordered'),
      fn.sum<bigint | null>('qtyCounted').as('counted'),
    ])
    .where('productId', 'in', productIds)
    .where('pending', 'is not', null)
    .groupBy(['productId', 'pending']),
);

const unsettledVanItems = prepared((db, productIds: Slots<string[]>) =>
  db
    .selectFrom('van_items')
    .select(['productId', 'qty'])
    .where('productId', 'in', productIds)
    .where('settledAt', 'is', null),
);

/** Has an entry for each of `productIds`. */
export async function pendingQuantities(db: Db, productIds: readonly string[]): Promise<Map<string, PendingQuantity>> {
  const totals = new Map(productIds.map(id => [id, {reserved: 0n, loaded: 0n, incoming: 0n}]));
  const add = (productId: string, figure: keyof PendingQuantity, qty: bigint | null) => {
    const total = totals.get(productId);
    if (total) total[figure] += BigInt(qty ?? 0n);
  };
  await inBatches([...totals.keys()], async batch => {
    const [lines, toComeBack] = await Promise.all([pendingLines(db, batch), unsettledVanItems(db, batch)]);
    for (const {productId, pending, ordered, counted} of lines) {
      add(productId, pending === 'sales' ? 'reserved' : 'incoming', ordered);
      add(productId, 'loaded', counted);
    }
    for (const {productId, qty} of toComeBack) add(productId, 'loaded', qty);
  });
  return totals;
}
