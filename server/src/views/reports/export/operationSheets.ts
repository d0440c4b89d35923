import {
  intervalsFor,
  type Breakdown,
  type BreakdownRow,
  type CauseKind,
  type DayRange,
  type FlowFigures,
} from '@wdm/domain';
import {reasonIn, wordsIn} from '@wdm/domain/serverWords';
import {breakDown} from '../breakdown';
import {rankCauses} from '../causes';
import {plannedAgainstMade} from '../production';
import type {ReportContext} from '../scope';
import {summarise} from '../summary';
import {marginColumns} from './costSheets';
import {hours, money, percent, plain, sheetOf, type Columns, type Sheet} from './sheet';

const PERIOD: Columns<DayRange> = {from: row => row.from, to: row => row.to};

const PROMISES: Columns<FlowFigures> = {
  ordersDue: row => plain(row.ordersDue),
  onTimeRate: row => percent(row.onTimeRate),
  fillRate: row => percent(row.fillRate),
  onTimeInFullRate: row => percent(row.onTimeInFullRate),
};

const inbound = (ctx: ReportContext): Columns<Pick<FlowFigures, 'inboundValue'>> => ({
  inboundValue: row => money(ctx, row.inboundValue),
});

const outbound = (ctx: ReportContext): Columns<FlowFigures> => ({
  outboundValue: row => money(ctx, row.outboundValue),
  returnValue: row => money(ctx, row.returnValue),
  returnRate: row => percent(row.returnRate),
});

/** The range and the period before it, then the volume in the finest steps that the range allows. */
export async function summarySheets(ctx: ReportContext, {from, to}: DayRange): Promise<[Sheet, Sheet]> {
  const summary = await summarise(ctx, {from, to, interval: intervalsFor({from, to})[0]});
  return [
    sheetOf(ctx, 'operations', [summary, summary.previous], {
      ...PERIOD,
      ...inbound(ctx),
      ...outbound(ctx),
      ...PROMISES,
      hoursToCheck: row => hours(row.secondsToCheck),
      hoursToDeliver: row => hours(row.secondsToDeliver),
      runs: row => plain(row.productionRuns),
      yield: row => percent(row.productionYield),
      ...(summary.costs && marginColumns(ctx)),
    }),
    sheetOf(ctx, 'volume', summary.volume, {
      ...PERIOD,
      ...inbound(ctx),
      outboundValue: row => money(ctx, row.outboundValue),
    }),
  ];
}

export async function breakdownSheet(ctx: ReportContext, range: DayRange, by: Breakdown): Promise<Sheet> {
  const name = (row: BreakdownRow) => row.name || wordsIn(ctx.locale, 'sheets')('noDriver');
  const columns: Record<Breakdown, Columns<BreakdownRow>> = {
    driver: {driver: name, ...outbound(ctx)},
    customer: {customer: name, ...outbound(ctx)},
    supplier: {supplier: name, ...inbound(ctx)},
    product: {
      product: name,
      unit: row => row.unit,
      inboundQty: row => plain(row.inboundQty),
      ...inbound(ctx),
      outboundQty: row => plain(row.outboundQty),
      ...outbound(ctx),
    },
  };
  return sheetOf(ctx, by, await breakDown(ctx, range, by), {...columns[by], ...PROMISES});
}

export const causeSheet = async (ctx: ReportContext, range: DayRange, of: CauseKind): Promise<Sheet> =>
  sheetOf(ctx, of, await rankCauses(ctx, range, of), {
    cause: ({cause}) => (cause ? reasonIn(ctx.locale, cause) : wordsIn(ctx.locale, 'sheets')('noCause')),
    lines: row => plain(row.lines),
    value: row => money(ctx, row.value),
  });

export const productionSheet = async (ctx: ReportContext, range: DayRange): Promise<Sheet> =>
  sheetOf(ctx, 'production', await plannedAgainstMade(ctx, range), {
    product: row => row.name,
    unit: row => row.unit,
    runs: row => plain(row.runs),
    plannedQty: row => plain(row.plannedQty),
    producedQty: row => plain(row.producedQty),
    yield: row => percent(row.yield),
  });
