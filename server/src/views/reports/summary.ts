import {
  defaultInterval,
  formatAmount,
  intervalsFor,
  rangeBefore,
  splitRange,
  sum,
  type CostFigures,
  type DayRange,
  type PeriodFigures,
  type ReportInterval,
  type ReportSummary,
} from '@wdm/domain';
import {sql} from 'kysely';
import {deliveredOrders, movedGoods} from './facts';
import {measureLosses} from './losses';
import {measureBelowCost, measureMargin} from './margins';
import {overallYield, plannedAgainstMade} from './production';
import {ratio, type ReportContext} from './scope';
import {countStockFlags} from './stock';
import {knowsAnyCost, valueStock} from './stockValue';
import {addUp, measureFlow, NO_FLOW, toFlowFigures} from './totals';

async function leadTimes(ctx: ReportContext, range: DayRange) {
  const [{orders = 0n, toCheck = 0n, toDeliver = 0n} = {}] = await addUp(ctx.db, deliveredOrders(ctx, range), {
    orders: sql`1`,
    toCheck: sql`"secondsToCheck"`,
    toDeliver: sql`"secondsToDeliver"`,
  });
  return {
    ordersDelivered: Number(orders),
    secondsToCheck: ratio(toCheck, orders),
    secondsToDeliver: ratio(toDeliver, orders),
  };
}

async function periodFigures(ctx: ReportContext, range: DayRange): Promise<PeriodFigures> {
  const flows = await measureFlow(ctx, range, {inbound: true, outbound: true, due: 'sales'});
  return {
    from: range.from,
    to: range.to,
    ...toFlowFigures(flows.get('') ?? NO_FLOW, ctx.currency),
    ...(await leadTimes(ctx, range)),
    ...(await measureMargin(ctx, range)),
    ...overallYield(await plannedAgainstMade(ctx, range)),
  };
}

async function costFigures(ctx: ReportContext, range: DayRange): Promise<CostFigures | null> {
  if (!(await knowsAnyCost(ctx.db))) return null;
  const {stockValue, uncostedProducts} = await valueStock(ctx, range.to);
  return {stockValue, uncostedProducts, ...(await measureBelowCost(ctx, range)), ...(await measureLosses(ctx, range))};
}

async function volumeOver({db, currency}: ReportContext, range: DayRange, interval: ReportInterval) {
  async function valueOf(kind: 'receipt' | 'delivery') {
    const days = await addUp(db, movedGoods(kind, range), {value: sql`value`}, 'day');
    return ({from, to}: DayRange) =>
      formatAmount(sum(days.filter(({key}) => key >= from && key <= to).map(day => day.value)), currency);
  }
  const [inbound, outbound] = [await valueOf('receipt'), await valueOf('delivery')];
  return splitRange(range, interval).map(part => ({
    ...part,
    inboundValue: inbound(part),
    outboundValue: outbound(part),
  }));
}

export async function summarise(
  ctx: ReportContext,
  {interval: asked, ...range}: DayRange & {interval?: ReportInterval},
): Promise<ReportSummary> {
  const interval = asked && intervalsFor(range).includes(asked) ? asked : defaultInterval(range);
  const figures = await periodFigures(ctx, range);
  const {inboundQty, outboundQty, returnValue, ordersDue, ordersDelivered, productionRuns} = figures;
  return {
    ...figures,
    previous: await periodFigures(ctx, rangeBefore(range)),
    hasData: [inboundQty, outboundQty, returnValue, ordersDue, ordersDelivered, productionRuns].some(Number),
    ...(await countStockFlags(ctx.db)),
    costs: await costFigures(ctx, range),
    interval,
    volume: await volumeOver(ctx, range, interval),
  };
}
