import {z} from 'zod';
import {editOf} from '../edits';
import {
  amountField,
  dayField,
  flagQuery,
  idField,
  idParams,
  pageOf,
  pageQuery,
  positiveAmountField,
  searchField,
  textField,
} from './fields';
import {route} from './route';

export const invoiceSchema = z.object({
  id: z.string(),
  /** An opening balance is owed and paid like an invoice, but has no order and no document. */
  kind: z.enum(['invoice', 'opening_balance']),
  number: z.string(),
  partyId: z.string(),
  orderId: z.string().nullable(),
  orderCode: z.string().nullable(),
  total: z.string(),
  paid: z.string(),
  unpaid: z.string(),
  issuedAt: z.string(),
  dueDate: z.string(),
  overdue: z.boolean(),
  /** The id of its document. */
  pdfKey: z.string().nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

const balanceSchema = z.object({
  total: z.string(),
  /** The part of the total that is past its due date. */
  overdue: z.string(),
  /** Paid or credited beyond what was owed. It pays the next invoice. */
  credit: z.string(),
});

export const debtSchema = balanceSchema.extend({
  openingBalance: invoiceSchema.nullable(),
  /** Unpaid, oldest first. */
  invoices: z.array(invoiceSchema),
  nextCursor: z.string().nullable(),
});
export type Debt = z.output<typeof debtSchema>;

export const customerBalanceSchema = balanceSchema.extend({partyId: z.string(), code: z.string(), name: z.string()});
export type CustomerBalance = z.output<typeof customerBalanceSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  partyId: z.string(),
  partyName: z.string(),
  amount: z.string(),
  note: z.string(),
  at: z.string(),
  reversedAt: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentInput = z.object({partyId: idField, amount: positiveAmountField, note: textField(200).optional()});
export const openingBalanceInput = z.object({amount: amountField, dueDate: dayField});

const partyQuery = pageQuery.extend({partyId: idField.optional()});

export const billingRoutes = {
  listInvoices: route({
    method: 'GET',
    path: '/invoices',
    roles: ['customer', 'manager'],
    summary: 'Invoices, newest first; with `unpaid`, those still owed, oldest first',
    query: partyQuery.extend({unpaid: flagQuery.optional()}),
    response: pageOf(invoiceSchema),
  }),
  getDebt: route({
    method: 'GET',
    path: '/debt',
    roles: ['customer', 'manager'],
    summary: 'What a customer owes, with a page of unpaid invoices. A manager who names no customer gets all together',
    query: partyQuery,
    response: debtSchema,
  }),
  listBalances: route({
    method: 'GET',
    path: '/balances',
    roles: ['manager'],
    summary: 'Who owes what, largest debt first',
    query: pageQuery.extend({q: searchField}),
    response: pageOf(customerBalanceSchema),
  }),
  listPayments: route({
    method: 'GET',
    path: '/payments',
    roles: ['customer', 'manager'],
    summary: 'Payments received, newest first',
    query: partyQuery,
    response: pageOf(paymentSchema),
  }),
  recordPayment: route({
    method: 'POST',
    path: '/payments',
    roles: ['manager'],
    summary: 'Record a payment. It goes to the oldest invoice first',
    body: paymentInput,
    response: paymentSchema,
  }),
  reversePayment: route({
    method: 'POST',
    path: '/payments/:id/reverse',
    roles: ['manager'],
    summary: 'Reverse a payment, so that what it paid is owed again',
    params: idParams,
    response: paymentSchema,
  }),
  setOpeningBalance: route({
    method: 'PUT',
    path: '/parties/:id/opening-balance',
    roles: ['manager'],
    summary: 'Set or correct what a customer owed before these books began',
    params: idParams,
    body: editOf(openingBalanceInput),
    response: invoiceSchema,
  }),
};
