import {formatQty, type Page, VAN_ITEM_OUTCOMES, type VanItem, type VanItemOutcome} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {pageById, type PageRequest} from '../../db';

// Written out, since a partial index serves only a condition that the planner can read.
const OUTCOMES = VAN_ITEM_OUTCOMES.map(outcome => sql.lit(outcome));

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
        .where('item.outcome', 'in', OUTCOMES)
        .select(eb => eb.ref('item.outcome').$castTo<VanItemOutcome>().as('outcome')),
    );
  const page = await pageById(query, request, 'item.id');
  return {...page, items: page.items.map(item => ({...item, qty: formatQty(item.qty)}))};
}
