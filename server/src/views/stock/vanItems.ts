import {formatQty, type Page, type VanItem} from '@wdm/domain';
import type {Context} from '../../context';
import {pageById, type PageRequest} from '../../db';

export async function listVanItems({db}: Context, request: PageRequest): Promise<Page<VanItem>> {
  const query = db
    .selectFrom('van_items as item')
    .innerJoin('orders', 'orders.id', 'item.orderId')
    .innerJoin('order_lines as line', 'line.id', 'item.orderLineId')
    .leftJoin('users', 'users.id', 'item.driverId')
    .select(['item.id', 'item.orderId', 'item.productId', 'item.qty', 'item.driverId', 'item.reason', 'item.createdAt'])
    .select(['orders.code as orderCode', 'line.name', 'line.unit', 'users.displayName as driverName'])
    .where('item.settledAt', 'is', null);
  const page = await pageById(query, request, 'item.id');
  return {...page, items: page.items.map(item => ({...item, qty: formatQty(item.qty)}))};
}
