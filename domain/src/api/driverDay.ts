import {z} from 'zod';
import {flagQuery, pageOf, pageQuery, textField} from './fields';
import {orderSchema} from './orderRecords';
import {route} from './route';

/** So many versions fit in the address of a request. A phone that holds more orders fetches the others again. */
export const MAX_KNOWN_DELIVERIES = 500;
export const MAX_ASKED_REVIEWS = 50;

const BRING_BACK_CAUSES = ['not_delivered', 'damaged', 'returned'] as const;

const broughtBackSchema = z.object({
  name: z.string(),
  unit: z.string(),
  qty: z.string(),
  cause: z.enum(BRING_BACK_CAUSES),
});
export type BroughtBack = z.infer<typeof broughtBackSchema>;

export const deliverySchema = orderSchema.extend({
  version: z.string().optional().describe('Changes with everything but `stop`'),
  deliveryInstructions: z.string().optional(),
  lastSigners: z.array(z.string()).optional().describe('Who signed for this driver there, latest first'),
  lastAttemptAt: z.string().optional(),
  bringBack: z.array(broughtBackSchema).optional().describe('Its goods on this van that are due at the warehouse'),
  collect: z
    .object({
      prepaid: z.string().optional().describe('Until it is delivered: what the customer has paid ahead'),
      unpaid: z.string().optional().describe('Once it is delivered'),
    })
    .optional()
    .describe('For a customer on terms of 0 days'),
  payments: z
    .array(
      z.object({
        entryId: z.string(),
        amount: z.string(),
        held: z.boolean().describe('Cash that is not handed in yet'),
        isNew: z.boolean().optional().describe('Set by the phone on one that `collect` does not allow for yet'),
      }),
    )
    .optional()
    .describe('What this driver took for it'),
});
/** An order as its driver's phone keeps it. */
export type Delivery = z.infer<typeof deliverySchema>;

const commaList = (most: number) =>
  z
    .string()
    .regex(/^[\w,-]*$/, 'invalid')
    .refine(list => list.split(',').length <= most, 'too_long')
    .default('');

const deliveryChangesSchema = z.object({
  items: z.array(deliverySchema).describe('The orders of this page whose version is not among `known`'),
  knownStops: z
    .array(z.number().nullable())
    .describe('For each of `known`: its stop, 0 if it has none, or null if no order of this page has that version'),
  reviews: z.array(z.object({entryKey: z.string(), accepted: z.boolean()})),
  otherCash: z.string().optional().describe('Cash to hand in for orders that the phone does not keep'),
  now: z.string(),
  nextCursor: z.string().nullable(),
});
export type DeliveryChanges = z.infer<typeof deliveryChangesSchema>;

export const driverDayRoutes = {
  listDeliveries: route({
    method: 'GET',
    path: '/deliveries',
    roles: ['driver'],
    summary: 'Whole orders: the open ones by due date, or the delivered ones, latest first. A page ends at 2,000 lines',
    query: pageQuery.extend({delivered: flagQuery.optional()}),
    response: pageOf(deliverySchema),
  }),
  listDeliveryChanges: route({
    method: 'GET',
    path: '/deliveries/changes',
    roles: ['driver'],
    summary: 'What a phone lacks of its open orders, its latest delivered ones, and those with goods to bring back',
    query: z.object({
      known: commaList(MAX_KNOWN_DELIVERIES).describe('The versions that the phone holds, joined by commas'),
      inReview: commaList(MAX_ASKED_REVIEWS).describe('Ids of orders whose review the phone awaits, joined by commas'),
      cursor: textField(2000).optional(),
    }),
    response: deliveryChangesSchema,
  }),
};
