import {
  type CostTable,
  type DayRange,
  DomainError,
  type MarginFigures,
  MAX_EXPORTED_LINES,
  type Page,
} from '@wdm/domain';
import {reasonIn, wordsIn} from '@wdm/domain/serverWords';
import {listLosses} from '../losses';
import {listMarginLines, marginsBy} from '../margins';
import type {ReportContext} from '../scope';
import {valueStock} from '../stockValue';
import {type Columns, money, percent, plain, type Sheet, sheetOf} from './sheet';

const limit = MAX_EXPORTED_LINES;

function whole<Line>({items, nextCursor}: Page<Line>): Line[] {
  if (nextCursor !== null) throw new DomainError('too_much_to_export', {limit});
  return items;
}

const GOODS: Columns<{name: string; unit: string | null; qty: string}> = {
  product: row => row.name,
  unit: row => row.unit,
  quantity: row => plain(row.qty),
};

export const marginColumns = (ctx: ReportContext): Columns<MarginFigures> => ({
  costedSales: row => money(ctx, row.costedSales),
  cost: row => money(ctx, row.costOfSales),
  margin: row => money(ctx, row.margin),
  marginRate: row => percent(row.marginRate),
  uncostedSales: row => money(ctx, row.uncostedSales),
});

export const costSheets: Record<CostTable, (ctx: ReportContext, range: DayRange) => Promise<Sheet>> = {
  productMargin: async (ctx, range) =>
    sheetOf(ctx, 'productMargin', await marginsBy(ctx, range, 'product'), {...GOODS, ...marginColumns(ctx)}),

  customerMargin: async (ctx, range) =>
    sheetOf(ctx, 'customerMargin', await marginsBy(ctx, range, 'customer'), {
      customer: row => row.name,
      ...marginColumns(ctx),
    }),

  belowCost: async (ctx, {from, to}) =>
    sheetOf(ctx, 'belowCost', whole(await listMarginLines(ctx, {from, to, belowCost: 'true', limit})), {
      day: row => row.day,
      order: row => row.code,
      customer: row => row.partyName,
      ...GOODS,
      net: row => money(ctx, row.sales),
      cost: row => money(ctx, row.cost),
      margin: row => money(ctx, row.margin),
    }),

  losses: async (ctx, {from, to}) =>
    sheetOf(ctx, 'losses', whole(await listLosses(ctx, {from, to, limit})), {
      day: row => row.day,
      cause: row => wordsIn(ctx.locale, 'costs')(`cause.${row.cause}`),
      ...GOODS,
      cost: row => money(ctx, row.cost),
      order: row => row.code,
      reason: row => row.reason && reasonIn(ctx.locale, row.reason),
    }),

  stockValue: async (ctx, {to}) =>
    sheetOf(ctx, 'stockValue', (await valueStock(ctx, to)).rows, {
      day: () => to,
      sku: row => row.sku,
      ...GOODS,
      unitCost: row => plain(row.unitCost),
      value: row => money(ctx, row.value),
    }),
};
