import {z} from 'zod';
import {ORDER_STAGES, ORDER_STATUSES, ORDER_TYPES} from '../orderSteps';
import {ROLES} from '../roles';
import {NO_VAN, orderIdsField, vanQuery} from './days';
import {
  amountField,
  dayField,
  flagQuery,
  idField,
  idParams,
  linesField,
  MAX_LINES,
  nameField,
  noteField,
  pageOf,
  pageQuery,
  positiveQtyField,
  priceField,
  qtyField,
  searchField,
} from './fields';
import {orderSchema, orderSummarySchema} from './orderRecords';
import {route} from './route';

export const revisionField = z.coerce
  .number<number>()
  .int()
  .min(0)
  .optional()
  .describe('The revision that the sender saw. If the order has moved on, the answer is 409');

export const reasonField = nameField(500);

export const orderLineInput = z.object({
  productId: idField,
  qty: positiveQtyField,
  unitPrice: priceField.optional().describe('Manager only'),
  expectedPrice: priceField.optional().describe('The price that the sender saw. If it changed, the answer is 409'),
});
export type OrderLineInput = z.infer<typeof orderLineInput>;

export const orderContentInput = z.object({
  lines: linesField(orderLineInput),
  note: noteField.optional(),
  dueDate: dayField.optional(),
  draft: z.boolean().optional(),
});
export type OrderContentInput = z.infer<typeof orderContentInput>;

export const ORDER_VIEWS = [...ORDER_STAGES, 'late', 'open'] as const;
export type OrderView = (typeof ORDER_VIEWS)[number];

export const STOP_CAUSES = ['customer_wish', 'other'] as const;
export type StopCause = (typeof STOP_CAUSES)[number];

export const REJECT_REASONS = ['damaged', 'expired', 'wrong_item'] as const;

const countInput = z.object({
  qtyCounted: qtyField.describe('On a receipt: what is accepted'),
  qtyRejected: qtyField.optional().describe('On a receipt: what came and never enters stock'),
  rejectReason: reasonField.optional().describe(`One of ${REJECT_REASONS.join(', ')}, or any words`),
});
export type CountInput = z.infer<typeof countInput>;

const approval = z.object({approveOverLimit: z.boolean().optional(), revision: revisionField});
const orderStep = {method: 'POST', params: idParams, response: orderSchema} as const;

const severalOrders = {
  method: 'POST',
  roles: ['manager'],
  response: z.object({
    changed: z.number(),
    left: z.array(z.string()).describe('The codes of those it did not apply to'),
  }),
} as const;

export const orderRoutes = {
  listOrders: route({
    method: 'GET',
    path: '/orders',
    roles: ROLES,
    summary: 'Orders, newest first. With `view`, a working list by due date',
    query: pageQuery.extend({
      type: z.enum(ORDER_TYPES).optional(),
      status: z.enum(ORDER_STATUSES).optional(),
      view: z.enum(ORDER_VIEWS).optional(),
      parentOrderId: idField.optional(),
      partyId: idField.optional(),
      stopped: z.literal('true').optional().describe('Only stopped orders'),
      day: dayField.optional().describe("Manager only. That day's sales orders, van by van in stop order"),
      driverId: vanQuery.shape.driverId.describe(`Manager only. One van of that day or of today, or "${NO_VAN}"`),
      q: searchField.describe(
        "An order's code or part of it, an invoice number, or words of a company or, for a manager, a product",
      ),
      vans: flagQuery.optional().describe('Gives a manager the `van` of each sales order'),
    }),
    response: pageOf(orderSummarySchema),
  }),
  countOrders: route({
    method: 'GET',
    path: '/order-counts',
    roles: ['manager'],
    summary: 'The length of each working list',
    query: z.object({type: z.enum(['sales', 'purchase'])}),
    response: z.record(z.enum(ORDER_VIEWS), z.number()),
  }),
  getOrder: route({...orderStep, method: 'GET', path: '/orders/:id', roles: ROLES, summary: 'One order'}),
  createOrder: route({
    method: 'POST',
    path: '/orders',
    roles: ['customer', 'manager'],
    summary: 'Place an order or save a draft. A manager names the type and the party',
    body: orderContentInput.extend({type: z.enum(['sales', 'purchase']).optional(), partyId: idField.optional()}),
    response: orderSchema,
  }),
  editDraft: route({
    ...orderStep,
    method: 'PUT',
    path: '/orders/:id',
    roles: ['customer', 'manager'],
    summary: 'Replace the content of a draft, and place it unless `draft` is true',
    body: orderContentInput.extend({revision: revisionField}),
  }),
  placeDraft: route({
    ...orderStep,
    path: '/orders/:id/place',
    roles: ['customer', 'manager'],
    summary: "Place a draft as it is, at today's prices",
    body: z.object({
      revision: revisionField,
      expectDraftPrices: z.boolean().optional().describe('Refuse if a price is no longer the one on the draft'),
    }),
  }),
  amendOrder: route({
    ...orderStep,
    method: 'PUT',
    path: '/orders/:id/lines',
    roles: ['manager'],
    summary: 'Replace the lines of an order until it is delivered or received. Products already on it keep their price',
    body: approval.extend({
      lines: linesField(
        orderLineInput.extend({
          qtyCounted: qtyField
            .optional()
            .describe('What is loaded. After the check, each new or changed line needs it'),
        }),
      ),
    }),
  }),
  acknowledgeOrder: route({
    ...orderStep,
    path: '/orders/:id/acknowledge',
    roles: ['manager', 'supplier'],
    summary: 'Approve a placed order',
    body: approval,
  }),
  cancelOrder: route({
    ...orderStep,
    path: '/orders/:id/cancel',
    roles: ['customer', 'manager'],
    summary: 'Cancel a draft or a placed order',
    body: z.object({revision: revisionField}),
  }),
  stopOrder: route({
    ...orderStep,
    path: '/orders/:id/stop',
    roles: ['manager'],
    summary: 'Stop an unfinished order that is past placed',
    body: z.object({reason: reasonField, cause: z.enum(STOP_CAUSES).default('other'), revision: revisionField}),
  }),
  checkOrder: route({
    ...orderStep,
    path: '/orders/:id/check',
    roles: ['manager'],
    summary: 'Confirm the count of a receipt or a load',
    body: approval.extend({
      lines: linesField(
        countInput.extend({
          lineId: idField,
          unitPrice: priceField.optional().describe('On a receipt: the price really charged'),
          expectRest: z.boolean().optional().describe("For this line, in place of the receipt's"),
        }),
      ),
      extraLines: z
        .array(countInput.extend({productId: idField, unitPrice: priceField}))
        .max(MAX_LINES, 'too_many_lines')
        .optional()
        .describe('On a receipt: goods that were not ordered'),
      expectRest: z.boolean().default(true).describe('Whether the supplier still owes what a receipt is short of'),
    }),
  }),
  assignOrder: route({
    ...orderStep,
    path: '/orders/:id/assign',
    roles: ['manager'],
    summary: 'Give an order to a driver. On a follow-up that is not yet checked, choose who will get it',
    body: z.object({driverId: idField, revision: revisionField}),
  }),
  assignOrders: route({
    method: 'POST',
    path: '/assignments',
    roles: ['manager'],
    summary: 'Give several orders to one driver, all or none',
    body: z.object({
      driverId: idField,
      orders: z
        .array(z.object({id: idField, revision: revisionField}))
        .min(1)
        .max(200),
    }),
    response: z.object({assigned: z.number()}),
  }),
  rescheduleOrder: route({
    ...orderStep,
    path: '/orders/:id/reschedule',
    roles: ['manager'],
    summary: 'Change the due date',
    body: z.object({dueDate: dayField, fromDate: dayField.optional().describe('The date that the sender saw')}),
  }),
  approveOrders: route({
    ...severalOrders,
    path: '/approvals',
    summary: 'Approve each of these sales orders that waits for it',
    body: z.object({
      orderIds: orderIdsField,
      overLimit: z
        .record(idField, amountField)
        .optional()
        .describe('By order id, the total that the manager saw and approves over the credit limit'),
    }),
  }),
  rescheduleOrders: route({
    ...severalOrders,
    path: '/date-changes',
    summary: 'Change the due date of each of these orders that is unfinished',
    body: z.object({orderIds: orderIdsField, dueDate: dayField}),
  }),
  listDrivers: route({
    method: 'GET',
    path: '/drivers',
    roles: ['manager'],
    summary: 'Active drivers with their workload',
    response: pageOf(z.object({id: z.string(), displayName: z.string(), openDeliveries: z.number()})),
  }),
};
