import {
  type DayRange,
  formatAmount,
  formatCost,
  formatQty,
  type LossCause,
  type LossLine,
  type Page,
  sum,
} from '@wdm/domain';
import {sql} from 'kysely';
import {mapPage, pageInOrder, type PageRequest} from '../../db';
import {type Loss, lostGoods} from './costFacts';
import {lookUp} from './margins';
import type {ReportContext} from './scope';

const lossesIn = (ctx: ReportContext, range: DayRange) =>
  ctx.db.selectFrom(sql<Loss>`(${lostGoods(ctx, range)})`.as('record'));

export async function measureLosses(ctx: ReportContext, range: DayRange) {
  const causes = await lossesIn(ctx, range)
    .select(({fn}) => [
      'cause',
      fn.countAll<bigint>().as('lines'),
      fn.count<bigint>('cost').as('costed'),
      fn.sum<bigint | null>('cost').as('cost'),
    ])
    .groupBy('cause')
    .orderBy('cause')
    .execute();
  return {
    lossValue: formatAmount(sum(causes.map(({cost}) => cost ?? 0n)), ctx.currency),
    losses: causes
      .sort((a, b) => Number((b.cost ?? 0n) - (a.cost ?? 0n)))
      .map(({cause, lines, costed, cost}) => ({
        cause,
        lines: Number(lines),
        uncostedLines: Number(lines - costed),
        cost: formatCost(cost, ctx.currency),
      })),
  };
}

export async function listLosses(
  ctx: ReportContext,
  request: DayRange & PageRequest & {cause?: LossCause},
): Promise<Page<LossLine>> {
  let lines = lossesIn(ctx, request)
    .selectAll('record')
    .select([lookUp('products', 'name', 'productId').as('name'), lookUp('products', 'unit', 'productId').as('unit')])
    .select(lookUp<string | null>('orders', 'code', 'orderId').as('code'));
  if (request.cause) lines = lines.where('cause', '=', request.cause);
  return mapPage(await pageInOrder(lines, request, ['record.day', 'record.id'], 'desc'), ({qty, cost, ...line}) => ({
    qty: formatQty(qty),
    cost: formatCost(cost, ctx.currency),
    ...line,
  }));
}
