import type {Context} from '../../context';
import {pageInOrder, type PageRequest} from '../../db';
import {detailQuery, toDetails} from './detail';

export async function listDeliveries(ctx: Context, request: PageRequest & {delivered?: string}) {
  const own = detailQuery(ctx.db).where('orders.driverId', '=', ctx.user.id);
  const page = await (request.delivered === 'true'
    ? pageInOrder(own.where('orders.deliveredAt', 'is not', null), request, ['orders.deliveredAt', 'orders.id'], 'desc')
    : pageInOrder(own.where('orders.stage', 'is not', null), request, ['orders.dueDate', 'orders.id']));
  return {...page, items: await toDetails(ctx, page.items)};
}
