import {z} from 'zod';
import {doorMoney} from './cash';
import {drawnSignature} from './delivery';
import {
  flagQuery,
  idField,
  idParams,
  MAX_LINES,
  pageOf,
  pageQuery,
  priceField,
  qtyField,
  textField,
  timeField,
} from './fields';
import {route} from './route';

const goodsSchema = z.object({
  name: textField(200),
  unit: textField(200),
  qty: qtyField,
  // Work queued by the first release has none of the rest.
  productId: idField.optional(),
  unitPrice: priceField.optional(),
  qtyOrdered: qtyField.optional(),
  reason: textField(2000).nullish(),
  notWanted: z.boolean().optional(),
});
/** A line of a driver's work, told without its order. */
export type WorkGoods = z.infer<typeof goodsSchema>;

const workFields = {
  kind: z.enum(['delivery', 'return', 'payment']),
  orderCode: textField(200),
  partyName: textField(200),
  at: timeField,
  goods: z.array(goodsSchema).max(MAX_LINES, 'too_many_lines'),
  payment: doorMoney.optional(),
};

export const unbookedWorkInput = z
  .object({
    ...workFields,
    entryId: idField.describe('Made by the phone. One entry is kept once'),
    driverId: idField.optional().describe('Whose work it is, when a manager sends it'),
    orderId: idField,
    parentOrderId: idField.nullish(),
    partyId: idField.optional(),
    signature: drawnSignature.optional(),
  })
  .refine(work => (work.kind === 'payment' ? work.payment : work.goods.length > 0), 'required');
export type UnbookedWorkInput = z.infer<typeof unbookedWorkInput>;

const orderName = z.object({id: z.string(), code: z.string()});

export const unbookedWorkSchema = z.object({
  ...workFields,
  id: z.string(),
  driverName: z.string(),
  partyId: z.string().nullable().describe('Null if the store does not have that customer'),
  signature: z.object({signerName: z.string(), imageKey: z.string().describe('For GET /signatures/{id}')}).nullable(),
  likelyOrder: orderName.nullable().describe('The order that it was signed for, or the follow-up that took its place'),
  alreadyDelivered: z.boolean().describe('Another signature has delivered its order'),
  outcome: z.enum(['booked', 'dismissed']).nullable(),
  bookedOrder: orderName.nullable(),
});
export type UnbookedWork = z.infer<typeof unbookedWorkSchema>;

export const unbookedWorkRoutes = {
  keepUnbookedWork: route({
    method: 'POST',
    path: '/unbooked-work',
    roles: ['driver', 'manager'],
    summary: 'After a restore, keep for the manager a delivery, return or payment that the restored books refuse',
    body: unbookedWorkInput,
    response: z.object({createdAt: z.string()}),
  }),
  listUnbookedWork: route({
    method: 'GET',
    path: '/unbooked-work',
    roles: ['manager'],
    summary: "Drivers' work that could not be booked after a restore",
    query: pageQuery.extend({reviewed: flagQuery.default('false')}),
    response: pageOf(unbookedWorkSchema),
  }),
  reviewUnbookedWork: route({
    method: 'POST',
    path: '/unbooked-work/:id/review',
    roles: ['manager'],
    summary: 'Book it on an order with the same products, or dismiss it. A delivery without `orderId` gets a new order',
    params: idParams,
    body: z.object({outcome: z.enum(['booked', 'dismissed']), orderId: idField.optional()}),
    response: unbookedWorkSchema,
  }),
};
