import {z} from 'zod';
import {SHORTFALL_REASONS} from '../reconcile';
import {changeSchema} from './changes';
import {
  flagQuery,
  idField,
  idParams,
  linesField,
  nameField,
  okResponse,
  pageOf,
  pageQuery,
  positiveQtyField,
  qtyField,
  timeField,
} from './fields';
import {orderSchema, signatureSchema} from './orderRecords';
import {reasonField, revisionField} from './orders';
import {route} from './route';

const coordinate = (limit: number) => z.coerce.number<number>().min(-limit).max(limit).nullish();
const place = {lat: coordinate(90), lng: coordinate(180)};

export const visitInput = z.object({at: timeField.optional(), ...place});
export type VisitInput = z.infer<typeof visitInput>;

export const signerNameField = nameField(120);

export const signedDeliveryInput = z.object({
  signerName: signerNameField,
  signedAt: timeField,
  lines: linesField(
    z.object({
      lineId: idField,
      qtyDelivered: qtyField,
      reason: z.enum(SHORTFALL_REASONS).nullish(),
      notWanted: z.boolean().optional().describe('What is short is closed at once, and gets no follow-up'),
    }),
  ),
  revision: revisionField,
  ...place,
});
export type SignedDeliveryInput = z.infer<typeof signedDeliveryInput>;

export const drawnSignature = z.object({signerName: signerNameField, image: z.base64().describe('A PNG')});

export const returnInput = z.object({
  lines: linesField(z.object({lineId: idField, qty: positiveQtyField, reason: reasonField})),
  at: timeField.optional(),
  signature: drawnSignature.optional(),
  entryId: idField.optional().describe('Made by the phone. One entry makes one return, whoever sends it'),
});
export type ReturnInput = z.infer<typeof returnInput>;

const reviewOutcome = z
  .enum(['accepted', 'dismissed', 'corrected'])
  .describe('`corrected` makes the delivery that stands agree with this signature');
export type ReviewOutcome = z.infer<typeof reviewOutcome>;

export const submissionSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  orderCode: z.string(),
  partyName: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  cause: z.enum(['reassigned', 'stopped', 'lines_changed', 'already_delivered', 'sent_by_manager']),
  alreadyDelivered: z.boolean().describe('Accepting will only file the signature'),
  changes: z.array(changeSchema).optional().describe('The latest change to its lines, where that is the cause'),
  paid: z.string().optional().describe('What this driver took at the door for it'),
  signature: signatureSchema,
  lines: z.array(
    z.object({
      lineId: z.string(),
      name: z.string(),
      unit: z.string(),
      qtyOrdered: z.string(),
      qtyDelivered: z.string(),
      qtyBooked: z.string().optional().describe('On the delivery that stands'),
    }),
  ),
  booked: z
    .object({signature: signatureSchema, driverName: z.string()})
    .optional()
    .describe('The delivery that stands, if there is one'),
  outcome: reviewOutcome.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

const driverStep = {method: 'POST', roles: ['driver'], params: idParams, response: orderSchema} as const;

export const deliveryRoutes = {
  acceptDelivery: route({...driverStep, path: '/orders/:id/accept', summary: 'Accept a delivery', body: visitInput}),
  startDelivery: route({...driverStep, path: '/orders/:id/start', summary: 'Set off', body: visitInput}),
  recordAttempt: route({
    ...driverStep,
    path: '/orders/:id/attempts',
    summary:
      'Could not deliver: move the order to the next delivery day. On `attempt_noted` only the managers are told',
    body: z.object({
      at: timeField.optional(),
      reason: reasonField,
      laterToday: z.boolean().optional().describe('Keep its day, and make it the last stop'),
    }),
  }),
  signDelivery: route({
    ...driverStep,
    path: '/orders/:id/signature',
    summary: 'Reconcile and deliver. On `delivery_conflict` the submission is kept for the manager',
    multipart: true,
    body: signedDeliveryInput,
  }),
  createReturn: route({
    ...driverStep,
    path: '/orders/:id/returns',
    roles: ['driver', 'manager'],
    summary: 'Take goods back from a delivered order. Answers with the return order',
    body: returnInput,
  }),
  getSignatureImage: route({
    method: 'GET',
    path: '/signatures/:id',
    roles: ['manager', 'driver', 'customer'],
    summary: 'A signature as a data URI',
    params: idParams,
    response: z.object({uri: z.string()}),
  }),
  submitForDriver: route({
    method: 'POST',
    path: '/orders/:id/submissions',
    roles: ['manager'],
    summary:
      "Send for review a signed delivery from the phone of a driver who cannot sign in, under the entry's own key",
    params: idParams,
    multipart: true,
    body: signedDeliveryInput.extend({driverId: idField}),
    response: okResponse,
  }),
  listSubmissions: route({
    method: 'GET',
    path: '/submissions',
    roles: ['manager'],
    summary: 'Signed deliveries that arrived in conflict',
    query: pageQuery.extend({reviewed: flagQuery.default('false')}),
    response: pageOf(submissionSchema),
  }),
  reviewSubmission: route({
    method: 'POST',
    path: '/submissions/:id/review',
    roles: ['manager'],
    summary: 'Accept or dismiss a signed delivery that arrived in conflict',
    params: idParams,
    body: z.object({outcome: reviewOutcome}),
    response: orderSchema,
  }),
};
