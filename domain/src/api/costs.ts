import {z} from 'zod';
import {dayField, flagQuery, idField, pageOf, pageQuery} from './fields';
import {route} from './route';

export const MARGIN_BREAKDOWNS = ['product', 'customer'] as const;
export type MarginBreakdown = (typeof MARGIN_BREAKDOWNS)[number];

export const LOSS_CAUSES = ['damaged', 'lost', 'written_off', 'returned', 'count', 'by_hand'] as const;
export type LossCause = (typeof LOSS_CAUSES)[number];

export const COST_TABLES = ['productMargin', 'customerMargin', 'belowCost', 'losses', 'stockValue'] as const;
export type CostTable = (typeof COST_TABLES)[number];

const text = z.string();
const cost = text.nullable().describe('Null when no cost is known');
const goods = {id: text, name: text, unit: text, qty: text};

export const marginFigures = z.object({
  costedSales: text.describe('Sales before tax, less credits, of goods whose cost is known'),
  uncostedSales: text.describe('The same of the other goods, which the margin leaves out'),
  costOfSales: cost,
  margin: cost,
  marginRate: z.number().nullable().describe('`margin` over `costedSales`'),
});

const stockTotal = z.object({
  stockValue: text,
  uncostedProducts: z.number().describe('In stock at an unknown cost, and so left out of the value'),
});

export const costFigures = stockTotal.extend({
  belowCostLines: z.number(),
  belowCostBy: text,
  lossValue: text,
  losses: z.array(z.object({cause: z.enum(LOSS_CAUSES), lines: z.number(), uncostedLines: z.number(), cost})),
});

const marginRow = marginFigures.extend({...goods, unit: text.nullable()});

const marginLine = z.object({
  ...goods,
  qty: text.describe('Below 0 for a credited return, as are its amounts'),
  orderId: text,
  code: text,
  partyName: text,
  day: text,
  sales: text,
  cost,
  margin: cost,
});

const lossLine = z.object({
  ...goods,
  qty: text.describe('Below 0 for what a count found'),
  productId: text,
  cause: z.enum(LOSS_CAUSES),
  day: text,
  orderId: text.nullable(),
  code: text.nullable(),
  reason: text.nullable(),
  cost,
});

const stockValueRow = z.object({...goods, sku: text, unitCost: cost, value: cost});

export type MarginFigures = z.output<typeof marginFigures>;
export type CostFigures = z.output<typeof costFigures>;
export type MarginRow = z.output<typeof marginRow>;
export type MarginLine = z.output<typeof marginLine>;
export type LossLine = z.output<typeof lossLine>;
export type StockValueRow = z.output<typeof stockValueRow>;

const forManagers = {method: 'GET', roles: ['manager']} as const;
const periodQuery = pageQuery.extend({from: dayField, to: dayField});

const uncosted = flagQuery.optional().describe('Only the rows that have goods of unknown cost');

export const costRoutes = {
  reportMargins: route({
    ...forManagers,
    path: '/reports/margins',
    summary: 'The margin of each product or customer, highest first',
    query: periodQuery.extend({by: z.enum(MARGIN_BREAKDOWNS), uncosted}),
    response: pageOf(marginRow),
  }),
  reportMarginLines: route({
    ...forManagers,
    path: '/reports/margin-lines',
    summary: 'The delivered and credited lines behind a margin, newest first',
    query: periodQuery.extend({
      productId: idField.optional(),
      partyId: idField.optional(),
      belowCost: flagQuery.optional(),
    }),
    response: pageOf(marginLine),
  }),
  reportLosses: route({
    ...forManagers,
    path: '/reports/losses',
    summary: 'Each loss of goods with its cost, newest first',
    query: periodQuery.extend({cause: z.enum(LOSS_CAUSES).optional()}),
    response: pageOf(lossLine),
  }),
  reportStockValue: route({
    ...forManagers,
    path: '/reports/stock-value',
    summary: "Each product's stock at the end of a day, at the cost of then, highest value first",
    query: pageQuery.extend({day: dayField, uncosted}),
    response: pageOf(stockValueRow).extend(stockTotal.shape),
  }),
};
