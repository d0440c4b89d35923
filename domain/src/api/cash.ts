import {z} from 'zod';
import {paymentMethodField, paymentSchema} from './billing';
import {amountField, idField, idParams, pageOf, pageQuery, positiveAmountField, timeField} from './fields';
import {route} from './route';

export const doorMoney = z.object({amount: positiveAmountField, method: paymentMethodField});

export const doorPaymentInput = doorMoney.extend({
  at: timeField.optional(),
  entryId: idField.optional().describe('Made by the phone. One entry is booked once, whoever sends it'),
  driverId: idField.optional().describe('Who took it, when a manager sends it'),
});
export type DoorPaymentInput = z.output<typeof doorPaymentInput>;

export const cashCount = z.object({
  amount: amountField,
  expected: amountField.optional().describe('What the driver was seen to hold. Any other figure gets 409'),
});
export type CashCount = z.output<typeof cashCount>;

const heldCashSchema = z.object({driverId: z.string(), driverName: z.string(), amount: z.string()});
export type HeldCash = z.output<typeof heldCashSchema>;

const handInSchema = heldCashSchema.extend({
  id: z.string(),
  at: z.string(),
  expected: z.string().describe('Follows the payments that arrive late, or are corrected or reversed'),
  difference: z.string().describe('A shortfall is below 0'),
});
export type HandIn = z.output<typeof handInSchema>;

export const cashRoutes = {
  takePayment: route({
    method: 'POST',
    path: '/orders/:id/payments',
    roles: ['driver', 'manager'],
    summary: "Money that an order's present or former driver took at the door. It pays that stop's invoices first",
    params: idParams,
    body: doorPaymentInput,
    response: paymentSchema,
  }),
  listHeldCash: route({
    method: 'GET',
    path: '/cash',
    roles: ['manager'],
    summary: 'The cash that each driver has yet to hand in',
    query: pageQuery,
    response: pageOf(heldCashSchema),
  }),
  listHandIns: route({
    method: 'GET',
    path: '/cash/hand-ins',
    roles: ['manager'],
    summary: 'Cash handed in, newest first, with any difference',
    query: pageQuery,
    response: pageOf(handInSchema),
  }),
  handInCash: route({
    method: 'POST',
    path: '/cash/hand-ins',
    roles: ['manager'],
    summary: "Count a driver's cash. They then hold nothing, and a difference changes no customer's debt",
    body: cashCount.extend({driverId: idField}),
    response: handInSchema,
  }),
};
