import {z} from 'zod';
import {ORDER_STATUSES} from '../orderSteps';
import {flagQuery, idField, idParams, linesField, okResponse, pageOf, pageQuery, searchField} from './fields';
import {orderSchema, OUTSTANDING_OUTCOMES} from './orderRecords';
import {reasonField} from './orders';
import {route} from './route';
import {arrivalSchema} from './shortages';

const text = z.string();
const maybe = z.string().nullable();

export const OUTSTANDING_KINDS = ['remainder_next_day', 'returned'] as const;
export type OutstandingKind = (typeof OUTSTANDING_KINDS)[number];

const partyKind = z.enum(['customer', 'supplier']);

export const outstandingSchema = z.object({
  id: text,
  kind: z.enum(OUTSTANDING_KINDS),
  orderId: text,
  orderCode: text,
  orderLineId: text,
  partyId: text,
  partyName: text,
  partyKind,
  productId: text,
  name: text,
  unit: text,
  qty: text,
  amount: text.describe('What the goods are worth at the price of their order'),
  qtyFirstOrdered: text.describe('For a remainder, what the first order of the chain asked for'),
  reason: maybe.describe('A shortfall reason, or the words given for a return'),
  shortfallNumber: z.number().describe('1 for the first shortfall of a chain'),
  createdAt: text,
  resolved: z.boolean(),
  resolvedAt: maybe,
  outcome: z.enum(OUTSTANDING_OUTCOMES).nullable(),
  resolutionReason: maybe,
  stockOnHand: text,
  share: text.optional().describe("Of a customer's open remainder: what there is for it, or what is loaded for it"),
  onVan: text.optional().describe('The part of `share` that has yet to come back from a van'),
  expected: arrivalSchema.optional().describe('The purchase or run that completes it, after those before it in line'),
  nextOrder: z
    .object({id: text, code: text, dueDate: text})
    .optional()
    .describe("The customer's next order that it could go with, if that is due on another day"),
  nextPurchase: z.object({orderId: text, code: text, qty: text, dueDate: text}).nullable(),
  followUpOrderId: maybe,
  followUp: z
    .object({
      code: text,
      status: z.enum(ORDER_STATUSES),
      dueDate: text,
      revision: z.number(),
      failedAttempts: z.number(),
      driverId: maybe.describe('The assigned driver, or the one who gets it once it is checked'),
      driverName: maybe,
    })
    .nullable(),
});
export type Outstanding = z.infer<typeof outstandingSchema>;

export const VAN_ITEM_OUTCOMES = ['shelved', 'written_off', 'lost'] as const;
export type VanItemOutcome = (typeof VAN_ITEM_OUTCOMES)[number];

export const vanItemSchema = z.object({
  id: text,
  orderId: text,
  orderCode: text,
  productId: text,
  name: text,
  unit: text,
  qty: text,
  driverId: maybe.describe('Null for goods that were checked and never left the dock'),
  driverName: maybe,
  reason: maybe.describe("The driver's shortfall reason. With `damaged` the goods are not available"),
  createdAt: text,
  outcome: z.enum(VAN_ITEM_OUTCOMES).optional(),
});
export type VanItem = z.infer<typeof vanItemSchema>;

export const RETURN_OUTCOMES = ['restock', 'write_off', 'reject'] as const;
export type ReturnOutcome = (typeof RETURN_OUTCOMES)[number];

const returnResolution = z.object({
  lines: linesField(z.object({lineId: idField, outcome: z.enum(RETURN_OUTCOMES)})),
  reason: reasonField.optional().describe('The customer reads it on each rejected line'),
});
export type ReturnResolution = z.infer<typeof returnResolution>;

export const outstandingRoutes = {
  listOutstanding: route({
    method: 'GET',
    path: '/outstanding',
    roles: ['manager'],
    summary: 'Remainders and returned goods, newest first. With `resolved=false` they come party by party',
    query: pageQuery.extend({
      resolved: flagQuery.optional(),
      kind: z.enum(OUTSTANDING_KINDS).optional(),
      partyId: idField.optional(),
      partyKind: partyKind.optional(),
      overdue: flagQuery.optional(),
      by: z.enum(['party', 'product']).optional().describe('How open rows are grouped'),
      q: searchField,
    }),
    response: pageOf(outstandingSchema),
  }),
  countOutstanding: route({
    method: 'GET',
    path: '/outstanding-counts',
    roles: ['manager'],
    summary: 'What waits for the manager',
    response: z.record(z.enum(['remainders', 'overdue', 'returns', 'submissions', 'vanItems']), z.number()),
  }),
  resolveOutstanding: route({
    method: 'POST',
    path: '/outstanding/:id/resolve',
    roles: ['manager'],
    summary: 'Close a remainder, or restock, write off or reject returned goods',
    params: idParams,
    body: z.object({outcome: z.enum(['closed', ...RETURN_OUTCOMES]), reason: reasonField.optional()}),
    response: outstandingSchema,
  }),
  closeRemainders: route({
    method: 'POST',
    path: '/outstanding-closings',
    roles: ['manager'],
    summary: 'Close several remainders, which will then not be delivered. Those already resolved are left alone',
    body: z.object({ids: linesField(idField), reason: reasonField}),
    response: z.object({closed: z.number()}),
  }),
  sendWithOrder: route({
    method: 'POST',
    path: '/orders/:id/send-with',
    roles: ['manager'],
    summary: "Move a follow-up to the day and the van of another of its customer's orders",
    params: idParams,
    body: z.object({orderId: idField}),
    response: orderSchema,
  }),
  resolveReturn: route({
    method: 'POST',
    path: '/orders/:id/resolve',
    roles: ['manager'],
    summary: 'Restock, write off or reject lines of a return at once, with one credit note',
    params: idParams,
    body: returnResolution,
    response: orderSchema,
  }),
  listVanItems: route({
    method: 'GET',
    path: '/van-items',
    roles: ['manager'],
    summary: 'Goods that were loaded and not delivered, and are still to come back',
    query: pageQuery.extend({settled: flagQuery.optional().describe('Lists those that have an outcome instead')}),
    response: pageOf(vanItemSchema),
  }),
  settleVanItem: route({
    method: 'POST',
    path: '/van-items/:id/settle',
    roles: ['manager'],
    summary: 'Mark goods as back on the shelf, or as written off or lost, which takes them out of stock',
    params: idParams,
    body: z.object({outcome: z.enum(VAN_ITEM_OUTCOMES)}),
    response: okResponse,
  }),
};
