import {DomainError, type OrderType} from '@wdm/domain';
import type {Context} from '../../context';
import {visibleTo} from './access';

export const CODE_PREFIXES: Record<OrderType, string> = {sales: 'SO', purchase: 'PO', return: 'RT'};

/** The codes that "SO-1042", "so 1042" or "1042" can mean. */
export function codesMeantBy(q: string): string[] {
  const [, prefix, number] = /^#?([a-z]{2})?[\s-]*(\d{1,12})$/i.exec(q) ?? [];
  if (number === undefined) return [];
  return (prefix ? [prefix.toUpperCase()] : Object.values(CODE_PREFIXES)).map(each => `${each}-${number}`);
}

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
