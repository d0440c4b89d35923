import type {Db} from '../../db';
import type {Movement} from '../../modules/stock';

export const openingMovement = (productId: string, qty: bigint): Movement => ({
  productId,
  kind: 'adjustment',
  qty,
  cause: 'opening',
});

/** For each product that has moved: its stock, and whether anything but an opening figure has changed it. */
export async function readOpenedStock(db: Db) {
  const levels = await db
    .selectFrom('stock_levels')
    .select(({exists, selectFrom}) => [
      'productId',
      'onHand',
      exists(
        selectFrom('stock_movements')
          .select('id')
          .whereRef('stock_movements.productId', '=', 'stock_levels.productId')
          .where('cause', 'is distinct from', 'opening'),
      ).as('traded'),
    ])
    .execute();
  return new Map(levels.map(level => [level.productId, level]));
}
