import {z} from 'zod';
import {ORDER_STATUSES, ORDER_TYPES} from '../orderSteps';
import {changeSchema} from './changes';

const text = z.string();
const maybe = z.string().nullable();

export const orderSummarySchema = z.object({
  id: text,
  code: text,
  type: z.enum(ORDER_TYPES),
  status: z.enum(ORDER_STATUSES),
  partyId: text,
  partyName: text,
  createdBy: text,
  createdAt: text,
  dueDate: text,
  checkedAt: maybe,
  acceptedAt: maybe.describe('When its present driver accepted it, or its supplier acknowledged its present lines'),
  deliveredAt: maybe,
  stoppedAt: maybe,
  revision: z.number(),
  driverId: maybe,
  driverName: maybe,
  parentOrderId: maybe.describe('The short order that this one follows up, or the order that a return came from'),
  parentOrderCode: maybe,
  total: text,
  deliveredTotal: maybe.describe('The value signed for before tax, or received from the supplier'),
  lineCount: z.number(),
  previewLines: z
    .array(z.object({name: text, unit: text, qty: text, outOf: text.optional(), amount: text}))
    .describe('The first two lines, as delivered once they are. `outOf` is what was ordered, if that differs'),
  hasShortfall: z.boolean(),
  failedAttempts: z.number(),
  discrepancyTotal: maybe.optional().describe('Manager and supplier only'),
  rejects: z
    .object({count: z.number(), first: z.array(z.object({name: text, unit: text, qty: text, reason: maybe}))})
    .optional()
    .describe('On a receipt: how many lines had goods rejected, and the first three'),
  awaitingApproval: z.boolean().optional().describe('Customer only. True until a manager approves'),
  overCreditLimit: z.boolean().optional().describe('Manager only. True until a manager approves'),
  shortOfStock: z.boolean().optional().describe('Manager only. In a list, only one that asks for `vans`'),
  van: z
    .object({driverId: text, driverName: text, stop: z.number()})
    .nullish()
    .describe('Manager only, in a list that asks for `vans`'),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const OUTSTANDING_OUTCOMES = ['delivered', 'carried', 'closed', 'restock', 'write_off', 'reject'] as const;
export type OutstandingOutcome = (typeof OUTSTANDING_OUTCOMES)[number];

export const orderLineSchema = z.object({
  id: text,
  orderId: text,
  rootLineId: text.optional().describe('On a follow-up or a return, the line of the first order'),
  productId: text,
  sku: text,
  name: text,
  unit: text,
  wholeUnits: z
    .boolean()
    .optional()
    .describe('For whoever hands it over or takes it back: true if it has no fractions'),
  qtyOrdered: text,
  qtyRequested: text.optional().describe('What was asked for, where a weight within the tolerance became `qtyOrdered`'),
  qtyExpected: text.optional().describe('Manager only, until the check: its fixed share, or else `qtyOrdered`'),
  qtyToFollow: text.optional().describe('On an open sales order: what a fixed share or a short load leaves for later'),
  qtyRejected: text.optional().describe('On a receipt: what came and was not taken'),
  rejectReason: text.optional(),
  orderedPrice: text.optional().describe('On a receipt whose `unitPrice` is another, the one really charged'),
  qtyCounted: maybe.describe('Loaded for a sale, received on a purchase, or credited on a return'),
  qtyDelivered: maybe,
  qtyBefore: text.describe('Delivered by earlier orders of the chain'),
  unitPrice: text,
  taxRate: text.optional().describe('In percent, as it was when placed. Absent where no tax is charged'),
  amount: text,
  reason: maybe.describe('Why a returned line came back'),
  rejection: z.object({reason: maybe}).optional().describe('On a returned line that was rejected'),
  remainder: z
    .object({
      qty: text.describe('Still to come or called off, wherever the chain has got to'),
      state: z.enum(['coming', 'delivered', 'closed']),
      dueDate: maybe,
      followUpOrderId: maybe,
    })
    .nullable(),
  qtyReturnable: text.optional().describe('Over the whole chain, once any of it is delivered'),
  priceOverridden: z.boolean().optional().describe('Manager only'),
  stockOnHand: text.optional().describe('Manager only, on an open sales order'),
  stockAvailable: text.optional().describe('On hand less all that is reserved, this line included'),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const ORDER_EVENT_KINDS = [
  'status',
  'date_changed',
  'driver_changed',
  'driver_planned',
  'driver_accepted',
  'lines_changed',
  'credit_approved',
  'attempt_failed',
  'stopped',
  'resumed',
  'signature_filed',
  'corrected',
] as const;
export type OrderEventKind = (typeof ORDER_EVENT_KINDS)[number];

export const orderEventSchema = z.object({
  id: text,
  orderId: text,
  kind: z.enum(ORDER_EVENT_KINDS),
  status: z.enum(ORDER_STATUSES),
  at: text,
  dueDate: maybe.describe('The new date of a date_changed event'),
  // The rest is for the manager only.
  byName: text.optional(),
  driverId: maybe.optional(),
  driverName: maybe.optional(),
  lat: z.number().nullable().optional(),
  lng: z.number().nullable().optional(),
  reason: maybe.optional(),
  changes: z.array(changeSchema).optional(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const signatureSchema = z.object({
  id: text,
  orderId: text,
  signerName: text,
  imageKey: text.describe('For GET /signatures/{id}'),
  signedAt: text,
  receivedAt: text,
  clockFlagged: z.boolean(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const orderSchema = orderSummarySchema.extend({
  note: text,
  partyAddress: text,
  partyPhone: maybe,
  lines: z.array(orderLineSchema),
  events: z.array(orderEventSchema).describe('Newest first'),
  signature: signatureSchema.nullable(),
  linkedOrders: z
    .array(
      orderSummarySchema
        .pick({id: true, code: true, type: true, status: true, dueDate: true, stoppedAt: true})
        .extend({deliveredTotal: maybe.optional()}),
    )
    .describe('Its follow-up and returns, as far as the reader may see them'),
  qrToken: text.optional().describe('Manager and supplier only'),
  stop: z.number().optional().describe('On an open order of GET /deliveries, its place in its day from 1'),
  discrepancies: z
    .array(
      z.object({
        lineId: text,
        difference: text,
        amount: text,
        weighed: z.literal(true).optional().describe('Within the tolerance, and so left out of the total'),
      }),
    )
    .optional(),
  // The rest is for the manager only.
  removedLines: z.array(orderLineSchema).optional(),
  otherSignatures: z.array(signatureSchema).optional(),
  inReview: z.boolean().optional().describe('A signature of it waits for the manager'),
  plannedDriverId: maybe.optional().describe('Who gets the order once it is checked'),
});
export type Order = z.infer<typeof orderSchema>;
