import type {Context} from '../../context';
import {pageInOrder, type PageRequest} from '../../db';
import {vansOfOrders} from '../days/vansOfOrders';
import {detailQuery, toDetails} from './detail';

export async function listDeliveries(ctx: Context, request: PageRequest & {delivered?: string}) {
  const own = detailQuery(ctx.db).where('orders.driverId', '=', ctx.user.id);
  const page = await (request.delivered === 'true'
    ? pageInOrder(own.where('orders.deliveredAt', 'is not', null), request, ['orders.deliveredAt', 'orders.id'], 'desc')
    : pageInOrder(own.where('orders.stage', 'is not', null), request, ['orders.dueDate', 'orders.id']));
  const open = page.items.filter(row => row.stage !== null);
  const vanOf = await vansOfOrders(ctx, open, ctx.user.id);
  const orders = await toDetails(ctx, page.items);
  return {...page, items: orders.map(order => ({...order, stop: vanOf(order.id)?.stop}))};
}
