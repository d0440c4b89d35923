import {z} from 'zod';
import {dayField, idField, MAX_LINES, pageOf, pageQuery, qtyField} from './fields';
import {route} from './route';
import {stockProposalSchema} from './stock';

const text = z.string();
const maybe = z.string().nullable();
const roles = ['manager'] as const;

export const arrivalSchema = z.object({
  kind: z.enum(['purchase', 'run']),
  id: text,
  code: text,
  qty: text,
  dueDate: text,
});
export type Arrival = z.infer<typeof arrivalSchema>;

const shortageLineSchema = z.object({
  orderId: text,
  orderCode: text,
  lineId: text,
  partyName: text,
  driverName: maybe,
  dueDate: text,
  isRemainder: z.boolean(),
  qty: text,
  onVan: text.describe('Sound goods that its own chain has yet to bring back. They are part of its share'),
  share: text,
  fixed: maybe.describe('What the manager chose. `share` is less if the supply has fallen since'),
});

const shortageSchema = z.object({
  productId: text,
  name: text,
  unit: text,
  wholeUnits: z.boolean(),
  needed: text.describe('By unchecked sales lines'),
  supply: text.describe("What is on the shelf, and its lines' `onVan`"),
  neededBy: maybe.describe('The first day on which a line goes short'),
  coming: z.array(arrivalSchema).describe('Open purchases and unfinished runs, the soonest first'),
  drafted: text.describe('On purchases that are not placed yet'),
  lines: z.array(shortageLineSchema).describe('Remainders, oldest first; then by due date and time of placing'),
});
export type Shortage = z.infer<typeof shortageSchema>;

const sharesField = z.array(z.object({lineId: idField, qty: qtyField}), 'required').max(MAX_LINES, 'too_many_lines');

const sharesInput = z.object({
  shares: sharesField,
  fixedBefore: sharesField
    .optional()
    .describe('The fixed shares as the sender read them. If they have changed, the answer is 409'),
});
export type SharesInput = z.infer<typeof sharesInput>;

const draftSchema = z.object({id: text, code: text, partyName: text, lineCount: z.number(), total: text});

const supplyPlanSchema = z.object({
  toMake: z.array(stockProposalSchema),
  toBuy: z.array(z.object({supplierId: text, supplierName: text, total: text, lines: z.array(stockProposalSchema)})),
  unpriced: z.array(stockProposalSchema).describe('Not made here, and priced by no supplier'),
  drafts: z.array(draftSchema).describe('Purchases that wait to be placed. What they hold is not proposed again'),
});
export type SupplyPlan = z.infer<typeof supplyPlanSchema>;

const productParams = z.object({productId: idField});
const drafted = z.object({drafts: z.array(z.object({id: text}))});
const chosenProducts = z.object({
  productIds: z.array(idField).optional().describe('Only these. Otherwise, all that the plan holds'),
});

export const shortageRoutes = {
  listShortages: route({
    method: 'GET',
    path: '/shortages',
    roles,
    summary: 'Products of which an unchecked sales line gets less than it needs, the soonest need first',
    query: pageQuery,
    response: pageOf(shortageSchema),
  }),
  countShortages: route({
    method: 'GET',
    path: '/shortage-counts',
    roles,
    summary: 'How many products are short, and how many of them are yet to be shared out',
    query: z.object({day: dayField.optional().describe("Only those that leave a line of this day's vans short")}),
    response: z.object({short: z.number(), unshared: z.number()}),
  }),
  getShortage: route({
    method: 'GET',
    path: '/shortages/:productId',
    roles,
    summary: 'Who waits for a product, short or not, and the share of each',
    params: productParams,
    response: shortageSchema,
  }),
  fixShares: route({
    method: 'PUT',
    path: '/shortages/:productId',
    roles,
    summary: "Replace a product's fixed shares, and tell each customer whose delivery changes",
    params: productParams,
    body: sharesInput,
    response: shortageSchema,
  }),
  getSupplyPlan: route({
    method: 'GET',
    path: '/supply-plan',
    roles,
    summary: 'What to make and what to buy for all that is oversold, low, or lacking for a planned run',
    response: supplyPlanSchema,
  }),
  draftPurchases: route({
    method: 'POST',
    path: '/supply-plan/purchases',
    roles,
    summary: 'Draft a purchase for each supplier of the plan',
    body: chosenProducts,
    response: drafted,
  }),
  draftRuns: route({
    method: 'POST',
    path: '/supply-plan/runs',
    roles,
    summary: "Draft a run for each product of the plan that is made here, with its last run's materials",
    body: chosenProducts,
    response: drafted,
  }),
};
