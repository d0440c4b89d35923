import {z} from 'zod';
import {dayParams, orderIdsField, vanQuery} from './days';
import {idField, idParams, pageOf, pageQuery} from './fields';
import {route} from './route';

export const DOCUMENT_KINDS = ['invoice', 'credit_note', 'delivery_note', 'receipt_slip'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const MAX_LABELS = 2400;

export const documentSchema = z.object({
  id: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  /** A delivery note and a receipt slip go by their order's code. */
  number: z.string(),
  orderId: z.string(),
  orderCode: z.string(),
  partyId: z.string(),
  total: z.string().nullable(),
  issuedAt: z.string(),
  fileName: z.string(),
});
export type IssuedDocument = z.output<typeof documentSchema>;

export const documentRoutes = {
  listDocuments: route({
    method: 'GET',
    path: '/documents',
    roles: ['manager', 'supplier', 'driver', 'customer'],
    summary: 'Your documents, newest first',
    query: pageQuery.extend({orderId: idField.optional(), kind: z.enum(DOCUMENT_KINDS).optional()}),
    response: pageOf(documentSchema),
  }),
  getDocumentPdf: route({
    method: 'GET',
    path: '/documents/:id/pdf',
    roles: ['manager', 'supplier', 'driver', 'customer'],
    summary: 'A document as a PDF, worded in your language',
    params: idParams,
    response: 'file',
  }),
  getPickingSlip: route({
    method: 'GET',
    path: '/orders/:id/picking-slip',
    roles: ['manager'],
    summary: 'The picking slip of a sales order as it stands now, with its QR code',
    params: idParams,
    response: 'file',
  }),
  getDayPapers: route({
    method: 'GET',
    path: '/days/:day/papers',
    roles: ['manager'],
    summary: "One PDF with each van's picking totals, its picking slips from the last stop, and its run sheet",
    params: dayParams,
    query: vanQuery,
    response: 'file',
  }),
  getOrderPapers: route({
    method: 'POST',
    path: '/order-papers',
    roles: ['manager'],
    summary: "A day's papers for these orders only. It changes nothing",
    body: z.object({orderIds: orderIdsField}),
    response: 'file',
  }),
  getLabelSheet: route({
    method: 'GET',
    path: '/labels',
    roles: ['manager'],
    summary: 'A4 sheets of 24 barcode labels, for one product, one category or the whole catalogue',
    query: z.object({
      productId: idField.optional(),
      categoryId: idField.optional(),
      copies: z.coerce
        .number<number>('not_a_number')
        .int('invalid')
        .min(1, 'not_positive')
        .max(MAX_LABELS, 'too_many_copies')
        .default(1),
    }),
    response: 'file',
  }),
};
