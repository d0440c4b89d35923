import {formatQty, type Page, VAN_ITEM_OUTCOMES, type VanItem, type VanItemOutcome} from '@wdm/domain';
import type {Context} from '../../context';
import {pageById, type PageRequest} from '../../db';

export async function listVanItems({db}: Context, request: PageRequest & {settled?: string}): Promise<Page<VanItem>> {
  const query = db
    .selectFrom('van_items as item')
    .innerJoin('orders', 'orders.id', 'item.orderId')
    .innerJoin('order_lines as line', 'line.id', 'item.orderLineId')
    .leftJoin('users', 'users.id', 'item.driverId')
    .select(['item.id', 'item.orderId', 'item.productId', 'item.qty', 'item.driverId', 'item.reason', 'item.createdAt'])
    .select(['orders.code as orderCode', 'line.name', 'line.unit', 'users.displayName as driverName'])
    .$if(request.settled !== 'true', open => open.where('item.settledAt', 'is', null))
    .$if(request.settled === 'true', settled =>
      settled
        .where('item.outcome', 'in', VAN_ITEM_OUTCOMES)
        .select(eb => eb.ref('item.outcome').$castTo<VanItemOutcome>().as('outcome')),
    );
  const page = await pageById(query, request, 'item.id');
  return {...page, items: page.items.map(item => ({...item, qty: formatQty(item.qty)}))};
}
