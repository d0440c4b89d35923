import {formatQty, type Page, type StockMovement} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {mapPage, pageInOrder, type PageRequest} from '../../db';

export async function listStockMovements(
  {db}: AnyContext,
  filter: PageRequest & {productId: string; from?: string; to?: string},
): Promise<Page<StockMovement>> {
  let query = db
    .selectFrom('stock_movements as m')
    .leftJoin('orders', 'orders.id', 'm.orderId')
    .leftJoin('parties', 'parties.id', 'm.partyId')
    .leftJoin('production_orders as runs', 'runs.id', 'm.productionOrderId')
    .leftJoin('users', 'users.id', 'm.userId')
    .select([
      'm.id',
      'm.productId',
      'm.kind',
      'm.qty',
      'm.orderId',
      'm.productionOrderId',
      'm.cause',
      'm.reason',
      'm.at',
      'm.day',
    ])
    .select([
      'orders.code as orderCode',
      'runs.code as productionOrderCode',
      'parties.name as partyName',
      'users.displayName as userName',
    ])
    .where('m.productId', '=', filter.productId);
  if (filter.from) query = query.where('m.day', '>=', filter.from);
  if (filter.to) query = query.where('m.day', '<=', filter.to);
  return mapPage(await pageInOrder(query, filter, ['m.day', 'm.id'], 'desc'), row => ({
    ...row,
    qty: formatQty(row.qty),
  }));
}
