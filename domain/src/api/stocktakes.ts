import {z} from 'zod';
import {idField, idParams, MAX_LINES, nameField, okResponse, pageOf, pageQuery, qtyField, timeField} from './fields';
import {EXPORT_FORMATS} from './reports';
import {route} from './route';
import {countingSheetSchema} from './scanning';

const text = z.string();
const maybe = z.string().nullable();
const revisionField = z.coerce.number<number>().int().min(0).optional();

const stocktakeSchema = z.object({
  id: text,
  categoryId: maybe,
  categoryName: maybe,
  shelf: maybe,
  revision: z.number().describe('Rises whenever counts are saved'),
  countedCount: z.number(),
  startedAt: text,
  startedByName: text,
  postedAt: maybe,
  postedByName: maybe,
});
export type Stocktake = z.infer<typeof stocktakeSchema>;

/** `overtaken`: the shelf was counted again later, outside this stocktake, which therefore leaves it alone. */
export const STOCKTAKE_FINDINGS = ['different', 'uncounted', 'matching', 'overtaken'] as const;
export type StocktakeFinding = (typeof STOCKTAKE_FINDINGS)[number];

const stocktakeLineSchema = z.object({
  productId: text,
  sku: text,
  name: text,
  unit: text,
  shelf: text,
  finding: z.enum(STOCKTAKE_FINDINGS),
  qtyCounted: maybe,
  qtyExpected: text.describe('What the shelf should have held when it was counted'),
  difference: text.describe('What posting books'),
  value: text.describe('The difference at cost, or at the sale price where no cost is known'),
  countedAt: maybe,
  countedByName: maybe,
  disputed: z.object({qtyCounted: text, byName: text}).nullable().describe("Another person's earlier, other count"),
});
export type StocktakeLine = z.infer<typeof stocktakeLineSchema>;

const stocktakeReviewSchema = stocktakeSchema.extend({
  findings: z.record(z.enum(STOCKTAKE_FINDINGS), z.number()),
  missingValue: text,
  foundValue: text,
  valuedAt: z.enum(['cost', 'salePrice', 'both']),
  doubtful: z.array(stocktakeLineSchema).describe('Until it is posted: counts far above what was expected'),
});
export type StocktakeReview = z.infer<typeof stocktakeReviewSchema>;

const stocktakeCountSchema = z.object({productId: text, userId: text, userName: text, qtyCounted: maybe, at: text});
export type StocktakeCount = z.infer<typeof stocktakeCountSchema>;

export const stocktakeInput = z.object({
  categoryId: idField.optional().describe('Includes its subcategories'),
  shelf: nameField(100).optional().describe('How the shelves begin: A takes A-2 and A-10, and A-1 takes A-1-3'),
});

const ofOne = {roles: ['manager'], params: idParams} as const;

export const stocktakeRoutes = {
  listStocktakes: route({
    method: 'GET',
    path: '/stocktakes',
    roles: ['manager'],
    summary: 'Stocktakes, newest first',
    query: pageQuery,
    response: pageOf(stocktakeSchema).extend({hasShelves: z.boolean().describe('Whether any product has a shelf')}),
  }),
  startStocktake: route({
    method: 'POST',
    path: '/stocktakes',
    roles: ['manager'],
    summary: 'Start counting everything, a category or a run of shelves',
    body: stocktakeInput,
    response: stocktakeSchema,
  }),
  getStocktake: route({
    ...ofOne,
    method: 'GET',
    path: '/stocktakes/:id',
    summary: 'A stocktake with the totals of what it found',
    response: stocktakeReviewSchema,
  }),
  getStocktakeSheet: route({
    ...ofOne,
    method: 'GET',
    path: '/stocktakes/:id/sheet',
    summary: 'Its products in shelf order with their codes, so that it can be counted without a connection',
    response: countingSheetSchema.extend({stocktake: stocktakeSchema}),
  }),
  listStocktakeCounts: route({
    ...ofOne,
    method: 'GET',
    path: '/stocktakes/:id/counts',
    summary: "Each person's count of each product. The one taken last stands",
    query: z.object({after: revisionField.describe('Only what was saved after this revision')}),
    response: z.object({counts: z.array(stocktakeCountSchema), revision: z.number(), postedAt: maybe, now: text}),
  }),
  saveStocktakeCount: route({
    ...ofOne,
    method: 'PUT',
    path: '/stocktakes/:id/counts/:productId',
    summary: "Save what is on one product's shelf, unless the sender has saved a later count",
    params: idParams.extend({productId: idField}),
    body: z.object({qtyCounted: qtyField, at: timeField.optional().describe('When it was counted. Defaults to now')}),
    response: stocktakeSchema,
  }),
  saveStocktakeCounts: route({
    ...ofOne,
    method: 'PUT',
    path: '/stocktakes/:id/counts',
    summary: "Replace the sender's counts of these products. Null takes one back",
    body: z.object({
      counts: z.array(z.object({productId: idField, qtyCounted: qtyField.nullable(), at: timeField})).max(MAX_LINES),
      sentAt: timeField.describe('Now, on the clock that timed the counts. The server allows for its error'),
    }),
    response: z.object({refused: z.array(text).describe('Products that are not in it, or that come only whole')}),
  }),
  listStocktakeLines: route({
    ...ofOne,
    method: 'GET',
    path: '/stocktakes/:id/lines',
    summary: 'Counts against what was expected: the largest differences by value first, then in shelf order',
    query: pageQuery.extend({finding: z.enum(STOCKTAKE_FINDINGS).optional()}),
    response: pageOf(stocktakeLineSchema),
  }),
  postStocktake: route({
    ...ofOne,
    method: 'POST',
    path: '/stocktakes/:id/post',
    summary: 'Book the differences, once',
    body: z.object({revision: revisionField.describe('If counts were saved since this one, the answer is 409')}),
    response: stocktakeReviewSchema,
  }),
  discardStocktake: route({
    ...ofOne,
    method: 'DELETE',
    path: '/stocktakes/:id',
    summary: 'Drop a stocktake that is not posted, with its counts',
    response: okResponse,
  }),
  exportStocktake: route({
    ...ofOne,
    method: 'GET',
    path: '/stocktakes/:id/export',
    summary: 'Its lines as a spreadsheet',
    query: z.object({format: z.enum(EXPORT_FORMATS)}),
    response: 'file',
  }),
};
