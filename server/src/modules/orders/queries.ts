import {DomainError, type Order, type OrderView} from '@wdm/domain';
import type {Context} from '../../context';
import {prepared, unindexed, type Slots} from '../../db';
import {scopeOf, visibleTo, within, type Scope} from './access';
import {detailQuery, toDetails} from './detail';
import {CODE_PREFIXES} from './insertOrder';

/** The codes that "SO-1042", "so 1042" or "1042" can mean. */
export function codesMeantBy(q: string): string[] {
  const [, prefix, number] = /^#?([a-z]{2})?[\s-]*(\d{1,12})$/i.exec(q) ?? [];
  if (number === undefined) return [];
  return (prefix ? [prefix.toUpperCase()] : Object.values(CODE_PREFIXES)).map(each => `${each}-${number}`);
}

export async function countOrders({db, today}: Context, type: 'sales' | 'purchase') {
  const groups = await db
    .selectFrom('orders')
    .select(({fn}) => ['stage', 'dueDate', fn.countAll().as('count')])
    .where(eb => unindexed(eb('type', '=', type)))
    .where('stage', 'is not', null)
    .groupBy(['dueDate', 'stage'])
    .execute();
  const counts: Record<OrderView, number> = {open: 0, to_check: 0, to_assign: 0, on_the_road: 0, late: 0};
  for (const {stage, dueDate, count} of groups) {
    counts.open += Number(count);
    if (stage) counts[stage] += Number(count);
    if (dueDate < today) counts.late += Number(count);
  }
  return counts;
}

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

export async function findOrderByQr(ctx: Context, qrToken: string): Promise<string> {
  const order = await ctx.db
    .selectFrom('orders')
    .select('id')
    .where('qrToken', '=', qrToken)
    .where(visibleTo(ctx.user))
    .executeTakeFirst();
  if (!order) throw new DomainError('order_not_found');
  return order.id;
}
