import type {OrderView} from '@wdm/domain';
import type {Context} from '../../context';
import {unindexed} from '../../db';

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
