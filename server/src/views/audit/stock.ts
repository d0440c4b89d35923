import {formatQty} from '@wdm/domain';
import type {Db} from '../../db';

export async function auditStock(db: Db): Promise<string[]> {
  const wrong = await db
    .selectFrom('products')
    .leftJoin('stock_levels', 'stock_levels.productId', 'products.id')
    .leftJoin(
      eb =>
        eb
          .selectFrom('stock_movements')
          .select(({fn}) => ['productId', fn.sum<bigint>('qty').as('total')])
          .groupBy('productId')
          .as('moved'),
      join => join.onRef('moved.productId', '=', 'products.id'),
    )
    .select(['sku', 'onHand', 'total'])
    .where(eb => eb(eb.fn.coalesce('onHand', eb.lit(0)), '!=', eb.fn.coalesce('total', eb.lit(0))))
    .execute();
  return wrong.map(
    ({sku, onHand, total}) =>
      `Product ${sku}: stock on hand is ${formatQty(onHand ?? 0n)}, but its movements add up to ${formatQty(total ?? 0n)}`,
  );
}
