import {z} from 'zod';
import {editOf} from '../edits';
import {
  amountField,
  dayField,
  flagQuery,
  idField,
  idParams,
  nameField,
  pageOf,
  pageQuery,
  positiveAmountField,
  searchField,
  textField,
} from './fields';
import {route} from './route';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export const paymentMethodField = z.enum(PAYMENT_METHODS, 'required');

const MAX_NAMED_INVOICES = 500;

/** By the days past the due date. */
export const DEBT_AGES = ['notDue', 'upTo30', 'upTo60', 'over60'] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

const taxRowSchema = z.object({rate: z.string(), net: z.string(), tax: z.string()});
export type TaxRow = z.output<typeof taxRowSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  /** An opening balance is owed and paid like an invoice, but has no order and no document. */
  kind: z.enum(['invoice', 'opening_balance']),
  number: z.string(),
  partyId: z.string(),
  orderId: z.string().nullable(),
  orderCode: z.string().nullable(),
  total: z.string().describe('With tax'),
  tax: z.string(),
  taxes: z.array(taxRowSchema),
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
  ages: z
    .object({notDue: z.string(), upTo30: z.string(), upTo60: z.string(), over60: z.string()})
    .describe('The total, by the days past the due date'),
});

export const debtSchema = balanceSchema.extend({
  openingBalance: invoiceSchema.nullable(),
  /** Unpaid, oldest first. */
  invoices: z.array(invoiceSchema),
  nextCursor: z.string().nullable(),
});
export type Debt = z.output<typeof debtSchema>;

export const customerBalanceSchema = balanceSchema.extend({
  partyId: z.string(),
  code: z.string(),
  name: z.string(),
  phone: z.string(),
});
export type CustomerBalance = z.output<typeof customerBalanceSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  partyId: z.string(),
  partyName: z.string(),
  amount: z.string(),
  note: z.string(),
  at: z.string().describe('When it was recorded'),
  paidOn: z.string(),
  method: paymentMethodField.nullable(),
  driverName: z.string().nullable().describe('Who took it at the door'),
  invoices: z
    .array(
      z.object({
        id: z.string(),
        number: z.string().nullable().describe('Null for an opening balance'),
        amount: z.string(),
      }),
    )
    .describe('What it pays. Empty for a driver'),
  reversedAt: z.string().nullable(),
  corrected: z.boolean().describe('It was reversed by a correction, and another payment stands in its place'),
  reason: z.string().optional().describe('Why it was corrected. Manager only'),
  correctsId: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentInput = z.object({
  partyId: idField,
  amount: positiveAmountField,
  note: textField(200).optional(),
  paidOn: dayField.optional().describe('Today unless given, and never later'),
  method: paymentMethodField.nullish(),
  invoiceIds: z.array(idField).max(MAX_NAMED_INVOICES, 'too_long').optional().describe('Paid first, in this order'),
});
export type PaymentInput = z.output<typeof paymentInput>;

export const paymentCorrection = paymentInput.partial().extend({reason: nameField(200)});
export type PaymentCorrection = z.output<typeof paymentCorrection>;

const statementEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['invoice', 'credit_note', 'payment', 'reversal']),
  day: z.string(),
  number: z.string().nullable(),
  orderCode: z.string().nullable(),
  method: paymentMethodField.nullable(),
  note: z.string(),
  pdfKey: z.string().nullable(),
  amount: z.string().describe('A payment or a credit is below 0'),
  balance: z.string().describe('After this entry'),
});
export type StatementEntry = z.output<typeof statementEntrySchema>;

const statementSchema = z.object({
  partyId: z.string(),
  opening: z.string().describe('Includes the opening balance, whenever that was entered. Credit is below 0'),
  closing: z.string(),
  entries: z.array(statementEntrySchema).describe('By day, and then as recorded'),
});
export type Statement = z.output<typeof statementSchema>;

const statementQuery = z.object({partyId: idField.optional(), from: dayField, to: dayField});
export type StatementQuery = z.output<typeof statementQuery>;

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
    query: pageQuery.extend({q: searchField, overdue: flagQuery.optional().describe('Only those who are late')}),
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
    summary: 'Record a payment. It goes to the invoices named, and then to the oldest',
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
  correctPayment: route({
    method: 'POST',
    path: '/payments/:id/corrections',
    roles: ['manager'],
    summary: 'Give what a payment should have been. Answers with the payment that takes its place',
    params: idParams,
    body: paymentCorrection,
    response: paymentSchema,
  }),
  getStatement: route({
    method: 'GET',
    path: '/statement',
    roles: ['customer', 'manager'],
    summary: "A customer's invoices, credit notes and payments over a period, with a running balance",
    query: statementQuery,
    response: statementSchema,
  }),
  getStatementPdf: route({
    method: 'GET',
    path: '/statement/pdf',
    roles: ['customer', 'manager'],
    summary: 'The statement as a PDF, worded in your language',
    query: statementQuery,
    response: 'file',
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
