import {z} from 'zod';
import {dayField, idField, nameField, pageOf, pageQuery, qtyField, signedQtyField} from './fields';
import {route} from './route';

export const MOVEMENT_KINDS = [
  'receipt',
  'delivery',
  'restock',
  'production_output',
  'production_use',
  'adjustment',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const ADJUSTMENT_CAUSES = ['opening', 'count', 'damaged', 'written_off', 'lost'] as const;
export type AdjustmentCause = (typeof ADJUSTMENT_CAUSES)[number];

const stockMovementSchema = z.object({
  id: z.string(),
  productId: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  qty: z.string().describe('The signed change'),
  orderId: z.string().nullable(),
  orderCode: z.string().nullable(),
  partyName: z.string().nullable(),
  productionOrderId: z.string().nullable(),
  productionOrderCode: z.string().nullable(),
  cause: z.enum(ADJUSTMENT_CAUSES).nullable().describe('Of an adjustment that nobody typed in by hand'),
  reason: z.string().nullable(),
  userName: z.string().nullable(),
  at: z.string(),
  day: z.string().describe("The day of `at` in the business's time zone"),
});
export type StockMovement = z.infer<typeof stockMovementSchema>;

const stockChangeSchema = z.object({productId: z.string(), qty: z.string(), stockOnHand: z.string()});

export const stockProposalSchema = z.object({
  productId: z.string(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  stockOnHand: z.string(),
  lowStockLevel: z.string(),
  cause: z.enum(['oversold', 'material', 'low']).describe('`material` if unfinished runs need more than is available'),
  available: z.string(),
  forRuns: z.string().describe('What unfinished runs will use'),
  coming: z.string().describe('From open purchases and unfinished runs'),
  qty: z.string().describe('What brings stock to twice the low level, once open orders and runs are done'),
  drafted: z.string().describe('On purchases that are not placed yet. `qty` does not allow for it'),
  madeHere: z.boolean().describe('It has had a production run'),
  supplier: z.object({id: z.string(), name: z.string(), unitPrice: z.string()}).nullable(),
});
export type StockProposal = z.infer<typeof stockProposalSchema>;

export const adjustmentInput = z.object({
  productId: idField,
  qty: signedQtyField.refine(qty => !/^-?[0.]+$/.test(qty), 'not_zero'),
  reason: nameField(),
});

export const shelfCountInput = z.object({productId: idField, qtyCounted: qtyField, reason: nameField().optional()});

export const stockRoutes = {
  adjustStock: route({
    method: 'POST',
    path: '/stock/adjustments',
    roles: ['manager'],
    summary: 'Change stock by a signed quantity, with a reason',
    body: adjustmentInput,
    response: stockChangeSchema,
  }),
  countShelf: route({
    method: 'POST',
    path: '/stock/counts',
    roles: ['manager'],
    summary: 'Set stock from a shelf count, allowing for what is checked or on a van',
    body: shelfCountInput,
    response: stockChangeSchema,
  }),
  listStockMovements: route({
    method: 'GET',
    path: '/stock/movements',
    roles: ['manager'],
    summary: "List a product's stock movements, newest first",
    query: pageQuery.extend({productId: idField, from: dayField.optional(), to: dayField.optional()}),
    response: pageOf(stockMovementSchema),
  }),
  listStockProposals: route({
    method: 'GET',
    path: '/stock/proposals',
    roles: ['manager'],
    summary:
      'Propose purchases for what is low, oversold or lacking for a run, each from the cheapest supplier or from the one given',
    query: pageQuery.extend({supplierId: idField.optional(), productId: idField.optional()}),
    response: pageOf(stockProposalSchema),
  }),
};
