import {DomainError, type Order} from '@wdm/domain';
import type {Context} from '../../context';
import {prepared, type Slots} from '../../db';
import {type JsonText, withFields} from '../../jsonText';
import {type Scope, scopeOf, within} from '../../modules/orders';
import {detailQuery, detailsViewer} from './detail';
import {toSummary} from './summary';

const orderInScope = prepared((db, {id, scope}: Slots<{id: string; scope: Scope}>) =>
  detailQuery(db).where('orders.id', '=', id).where(within(scope)),
);

export async function getOrder(ctx: Context, id: string): Promise<JsonText<Order>> {
  const [row] = await orderInScope(ctx.db, {id, scope: scopeOf(ctx.user)});
  if (!row) throw new DomainError('order_not_found');
  const detailsOf = await detailsViewer(ctx, [row]);
  return withFields(toSummary(ctx, row), detailsOf(row));
}

export const asOrder = async (ctx: Context, work: Promise<{id: string}>) => getOrder(ctx, (await work).id);
