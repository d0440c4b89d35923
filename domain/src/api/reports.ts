import {z} from 'zod';
import {REPORT_INTERVALS} from '../reportRange';
import {COST_TABLES, costFigures, costRoutes, marginFigures} from './costs';
import {dayField, idField, noteField, pageOf, pageQuery, searchField} from './fields';
import {route} from './route';

export const BREAKDOWNS = ['driver', 'customer', 'supplier', 'product'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

export const CAUSE_KINDS = ['shortfalls', 'returns'] as const;
export type CauseKind = (typeof CAUSE_KINDS)[number];

export const RECORD_LISTS = ['inbound', 'outbound', ...CAUSE_KINDS, 'due', 'purchasesDue', 'delivered'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

export const DUE_MISSES = ['late', 'short', 'either'] as const;
export type DueMiss = (typeof DUE_MISSES)[number];

export const STOCK_FLAGS = ['low', 'oversold', 'negative'] as const;
export type StockFlag = (typeof STOCK_FLAGS)[number];

/** The one flag that a product is shown with. */
export const gravestFlag = (flags: Partial<Record<StockFlag, boolean>>): StockFlag | undefined =>
  STOCK_FLAGS.filter(flag => flags[flag]).at(-1);

export const EXPORT_TABLES = [
  'operations',
  'stock',
  ...BREAKDOWNS,
  ...CAUSE_KINDS,
  'production',
  ...COST_TABLES,
] as const;
export type ExportTable = (typeof EXPORT_TABLES)[number];

export const ACCOUNT_TABLES = [
  'invoices',
  'creditNotes',
  'billedLines',
  'payments',
  'handIns',
  'taxes',
  'accounts',
] as const;
export type AccountTable = (typeof ACCOUNT_TABLES)[number];

/** A quarter of full days. */
export const MAX_EXPORTED_LINES = 150_000;

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const text = z.string();
const count = z.number();
const rate = z.number().nullable().describe('Null when there is nothing to divide by');
const range = {from: dayField, to: dayField};
const stockFilter = {q: searchField, categoryId: idField.optional(), flag: z.enum(STOCK_FLAGS).optional()};

const flowFigures = z.object({
  inboundQty: text,
  inboundValue: text,
  outboundQty: text,
  outboundValue: text,
  returnValue: text,
  returnRate: rate,
  ordersDue: count,
  ordersOnTime: count,
  ordersOnTimeInFull: count,
  orderedValue: text,
  filledValue: text,
  onTimeRate: rate,
  fillRate: rate,
  onTimeInFullRate: rate,
});

const periodFigures = flowFigures.extend({
  from: text,
  to: text,
  ordersDelivered: count,
  secondsToCheck: count.nullable().describe('Mean time from placed to checked'),
  secondsToDeliver: count.nullable().describe('Mean time from checked to delivered'),
  productionRuns: count,
  productionYield: rate,
  ...marginFigures.shape,
});

const summarySchema = periodFigures.extend({
  previous: periodFigures,
  hasData: z.boolean(),
  costs: costFigures.nullable().describe('Null while no product has a cost. Stock is valued at the end of the range'),
  lowStockCount: count,
  oversoldCount: count,
  negativeStockCount: count,
  interval: z.enum(REPORT_INTERVALS),
  volume: z.array(z.object({...range, inboundValue: text, outboundValue: text})),
});

const breakdownRow = flowFigures.extend({
  id: text.describe('Empty for orders that have no driver'),
  name: text,
  unit: text.nullable(),
});

const causeRow = z.object({cause: text.describe('Empty when no reason was given'), lines: count, value: text});

const productionRow = z.object({
  productId: text,
  name: text,
  unit: text,
  runs: count,
  plannedQty: text,
  producedQty: text,
  yield: rate,
});

const recordRow = z.object({
  orderId: text,
  code: text,
  partyName: text,
  day: text,
  value: text,
  due: z
    .object({deliveredDay: text.nullable(), filledValue: text, onTime: z.boolean(), inFull: z.boolean()})
    .nullable(),
  times: z.object({secondsToCheck: count, secondsToDeliver: count}).nullable(),
});

const stockRow = z.object({
  productId: text,
  sku: text,
  name: text,
  unit: text,
  opening: text,
  in: text,
  out: text,
  closing: text,
  onHand: text,
  reserved: text,
  available: text,
  incoming: text,
  lowStockLevel: text,
  daysOfCover: count.nullable().describe('Null when nothing was delivered or used in the range'),
  low: z.boolean(),
  oversold: z.boolean().describe('Less than 0 is available'),
  negative: z.boolean(),
  archived: z.boolean(),
});

export type FlowFigures = z.output<typeof flowFigures>;
export type PeriodFigures = z.output<typeof periodFigures>;
export type ReportSummary = z.output<typeof summarySchema>;
export type BreakdownRow = z.output<typeof breakdownRow>;
export type CauseRow = z.output<typeof causeRow>;
export type ProductionReportRow = z.output<typeof productionRow>;
export type ReportRecord = z.output<typeof recordRow>;
export type StockReportRow = z.output<typeof stockRow>;

const report = {method: 'GET', roles: ['manager']} as const;

export const reportRoutes = {
  reportSummary: route({
    ...report,
    path: '/reports/summary',
    summary: 'The figures of a date range, beside those of the period before',
    query: z.object({...range, interval: z.enum(REPORT_INTERVALS).optional()}),
    response: summarySchema,
  }),
  reportBreakdown: route({
    ...report,
    path: '/reports/breakdown',
    summary: 'The figures of each driver, customer, supplier or product, highest value first',
    query: pageQuery.extend({...range, by: z.enum(BREAKDOWNS)}),
    response: pageOf(breakdownRow),
  }),
  reportCauses: route({
    ...report,
    path: '/reports/causes',
    summary: 'Why goods were short or came back, highest value first',
    query: pageQuery.extend({...range, of: z.enum(CAUSE_KINDS)}),
    response: pageOf(causeRow),
  }),
  reportProduction: route({
    ...report,
    path: '/reports/production',
    summary: 'Planned against made for each product, lowest yield first',
    query: pageQuery.extend(range),
    response: pageOf(productionRow),
  }),
  reportRecords: route({
    ...report,
    path: '/reports/records',
    summary: 'The orders behind a figure, newest first',
    query: pageQuery.extend({
      ...range,
      list: z.enum(RECORD_LISTS),
      missed: z.enum(DUE_MISSES).optional().describe('Of the orders due, only those that were late, short, or either'),
      driverId: idField.or(z.literal('')).optional(),
      partyId: idField.optional(),
      productId: idField.optional(),
      cause: noteField.optional(),
    }),
    response: pageOf(recordRow),
  }),
  reportStock: route({
    ...report,
    path: '/reports/stock',
    summary: "Each product's stock over a date range, and how it stands now",
    query: pageQuery.extend({...range, ...stockFilter}),
    response: pageOf(stockRow),
  }),
  ...costRoutes,
  exportReport: route({
    ...report,
    path: '/reports/export',
    summary: 'A report as a spreadsheet. As XLSX, `operations` has a sheet for each breakdown',
    query: z.object({...range, ...stockFilter, table: z.enum(EXPORT_TABLES), format: z.enum(EXPORT_FORMATS)}),
    response: 'file',
  }),
  exportAccounts: route({
    ...report,
    path: '/reports/accounts',
    summary: "For the accountant: a period's invoices, credit notes, their lines, payments, tax by rate and balances",
    query: z.object({
      ...range,
      format: z.enum(EXPORT_FORMATS),
      table: z
        .enum(ACCOUNT_TABLES)
        .optional()
        .describe('Only this sheet. A CSV file holds one, by default the invoices'),
    }),
    response: 'file',
  }),
};
