import type {Db} from '../../db';
import type {Movement} from '../../modules/stock';

export const openingMovement = (productId: string, qty: bigint): Movement => ({
  productId,
  kind: 'adjustment',
  qty,
  cause: 'opening',
});

/** The products whose stock anything but an opening figure has changed. */
export async function tradedProducts(db: Db): Promise<Set<string>> {
  const levels = await db
    .selectFrom('stock_levels')
    .select('productId')
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('stock_movements')
          .select('id')
          .whereRef('stock_movements.productId', '=', 'stock_levels.productId')
          .where('cause', 'is distinct from', 'opening'),
      ),
    )
    .execute();
  return new Set(levels.map(level => level.productId));
}

export async function countMovements(db: Db, productId: string): Promise<number> {
  const {count} = await db
    .selectFrom('stock_movements')
    .select(({fn}) => fn.countAll().as('count'))
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
  return Number(count);
}
