import {DomainError, type Order} from '@wdm/domain';
import type {Context} from '../../context';
import {prepared, type Slots} from '../../db';
import {type Scope, scopeOf, within} from '../../modules/orders';
import {detailQuery, toDetails} from './detail';

const orderInScope = prepared((db, {id, scope}: Slots<{id: string; scope: Scope}>) =>
  detailQuery(db).where('orders.id', '=', id).where(within(scope)),
);

export async function getOrder(ctx: Context, id: string): Promise<Order> {
  const rows = await orderInScope(ctx.db, {id, scope: scopeOf(ctx.user)});
  const [order] = await toDetails(ctx, rows);
  if (!order) throw new DomainError('order_not_found');
  return order;
}

export const asOrder = async (ctx: Context, work: Promise<{id: string}>) => getOrder(ctx, (await work).id);
