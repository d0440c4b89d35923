import {z} from 'zod';
import {editOf} from '../edits';
import {PRODUCTION_STATUSES} from '../production';
import {changeSchema} from './changes';
import {
  dayField,
  idField,
  idParams,
  MAX_LINES,
  nameField,
  noteField,
  okResponse,
  pageOf,
  pageQuery,
  positiveQtyField,
  qtyField,
  searchField,
} from './fields';
import {route} from './route';

export const MAX_MANAGER_NAME_LENGTH = 80;
export const PRODUCTION_EVENT_KINDS = ['created', 'edited', 'started', 'finished', 'corrected'] as const;
export type ProductionEventKind = (typeof PRODUCTION_EVENT_KINDS)[number];

const materialsField = (qty: typeof qtyField) =>
  z.array(z.object({productId: idField, qty})).max(MAX_LINES, 'too_many_lines');

export const productionPlanSchema = z.object({
  productId: idField,
  plannedQty: positiveQtyField,
  dueDate: dayField,
  managerName: nameField(MAX_MANAGER_NAME_LENGTH),
  notes: noteField.optional(),
  materials: materialsField(positiveQtyField)
    .optional()
    .describe('Left out of an edit, the materials stay as they are'),
});

export const productionResultSchema = z.object({
  producedQty: qtyField,
  materials: materialsField(qtyField)
    .optional()
    .describe('What was really used. A planned material that is left out is taken as planned'),
  plannedMaterials: materialsField(qtyField)
    .optional()
    .describe("The plan's materials as the sender read them. If they have changed, the answer is 409"),
});

const namedProduct = {
  productId: z.string(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  wholeUnits: z.boolean(),
};

const productionSummarySchema = z.object({
  id: z.string(),
  code: z.string(),
  ...namedProduct,
  plannedQty: z.string(),
  producedQty: z.string().nullable(),
  dueDate: z.string(),
  finishedDay: z.string().nullable(),
  managerName: z.string(),
  status: z.enum(PRODUCTION_STATUSES),
  notes: z.string(),
  overdue: z.boolean(),
});

const productionMaterialSchema = z.object({
  ...namedProduct,
  qty: z.string(),
  usedQty: z.string().nullable(),
  available: z.string().describe('On hand, less what sales orders and other runs in progress need'),
  shortQty: z.string(),
});

const runCostSchema = z.object({
  materials: z.array(z.object({productId: z.string(), cost: z.string().nullable()})),
  total: z.string().nullable().describe("Null if any material's cost is unknown"),
  salePrice: z.string(),
  unit: z.object({cost: z.string(), margin: z.string(), marginRate: z.number()}).nullable(),
});

const productionOrderSchema = productionSummarySchema.extend({
  cost: runCostSchema.nullable().describe("An estimate until it is finished. Null if no material's cost is known"),
  materials: z.array(productionMaterialSchema),
  events: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(PRODUCTION_EVENT_KINDS),
      userName: z.string(),
      at: z.string(),
      reason: z.string().nullable(),
      changes: z.array(changeSchema),
    }),
  ),
});

const lastRunSchema = z.object({
  code: z.string(),
  producedQty: z.string(),
  materials: z.array(z.object({...namedProduct, qty: z.string()})),
  archivedMaterials: z.array(z.string()).describe('The names of those that it used and that are left out'),
});

export type ProductionPlan = z.output<typeof productionPlanSchema>;
export type ProductionResult = z.output<typeof productionResultSchema>;
export type ProductionSummary = z.output<typeof productionSummarySchema>;
export type ProductionMaterial = z.output<typeof productionMaterialSchema>;
export type RunCost = z.output<typeof runCostSchema>;
export type ProductionOrder = z.output<typeof productionOrderSchema>;
export type LastProductionRun = z.output<typeof lastRunSchema>;

const roles = ['manager'] as const;

export const productionRoutes = {
  listProductionOrders: route({
    method: 'GET',
    path: '/production-orders',
    roles,
    summary: 'List production orders, newest first; unfinished statuses list the soonest due first',
    query: pageQuery.extend({
      status: z.enum([...PRODUCTION_STATUSES, 'open', 'overdue']).optional(),
      q: searchField,
      productId: idField.optional(),
      finishedFrom: dayField.optional(),
      finishedTo: dayField.optional(),
    }),
    response: pageOf(productionSummarySchema),
  }),
  productionCounts: route({
    method: 'GET',
    path: '/production-orders/counts',
    roles,
    summary: 'Count unfinished production orders',
    response: z.object({draft: z.number(), in_progress: z.number(), overdue: z.number()}),
  }),
  productionSuggestions: route({
    method: 'GET',
    path: '/production-orders/suggestions',
    roles,
    summary: "Recently typed manager names, and the materials of a product's last run",
    query: z.object({productId: idField.optional()}),
    response: z.object({managerNames: z.array(z.string()), lastRun: lastRunSchema.nullable()}),
  }),
  getProductionOrder: route({
    method: 'GET',
    path: '/production-orders/:id',
    roles,
    summary: 'Read a production order with its materials, shortages and history',
    params: idParams,
    response: productionOrderSchema,
  }),
  createProductionOrder: route({
    method: 'POST',
    path: '/production-orders',
    roles,
    summary: 'Draft a production order',
    body: productionPlanSchema,
    response: productionOrderSchema,
  }),
  updateProductionOrder: route({
    method: 'PUT',
    path: '/production-orders/:id',
    roles,
    summary: 'Change an unfinished production order',
    params: idParams,
    body: editOf(productionPlanSchema),
    response: productionOrderSchema,
  }),
  deleteProductionOrder: route({
    method: 'DELETE',
    path: '/production-orders/:id',
    roles,
    summary: 'Delete a draft production order',
    params: idParams,
    response: okResponse,
  }),
  startProductionOrder: route({
    method: 'POST',
    path: '/production-orders/:id/start',
    roles,
    summary: 'Start a production order',
    params: idParams,
    response: productionOrderSchema,
  }),
  completeProductionOrder: route({
    method: 'POST',
    path: '/production-orders/:id/complete',
    roles,
    summary: 'Finish a production order: its output goes into stock and its materials come out',
    params: idParams,
    body: productionResultSchema,
    response: productionOrderSchema,
  }),
  productionSlip: route({
    method: 'GET',
    path: '/production-orders/:id/slip',
    roles,
    summary: 'The printable slip of a production order, as PDF',
    params: idParams,
    response: 'file',
  }),
};
