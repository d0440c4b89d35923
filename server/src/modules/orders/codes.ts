import {DomainError, type OrderType} from '@wdm/domain';
import type {Context} from '../../context';
import {visibleTo} from './access';

export const CODE_PREFIXES: Record<OrderType, string> = {sales: 'SO', purchase: 'PO', return: 'RT'};

/** The codes that "SO-1042", "so 1042" or "1042" can mean under these restore marks, unless it has its own. */
export function codesMeantBy(q: string, marks: readonly string[] = ['']): string[] {
  const [, prefix, mark, number] =
    /^#?(?:([A-Z]{2})(?:[\s-]*([A-Z]{4}))?)?[\s-]*(\d{1,12})$/.exec(q.toUpperCase()) ?? [];
  if (number === undefined) return [];
  const prefixes = prefix ? [prefix] : Object.values(CODE_PREFIXES);
  return prefixes.flatMap(start => (mark ? [`${mark}-`] : marks).map(middle => `${start}-${middle}${number}`));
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
