import {z} from 'zod';
import {editOf} from '../edits';
import {idField, idParams, linesField, okResponse, priceField, qtyField} from './fields';
import {orderSchema} from './orderRecords';
import {reasonField, revisionField} from './orders';
import {outstandingSchema, VAN_ITEM_OUTCOMES} from './outstanding';
import {productionResultSchema, productionRoutes} from './production';
import {route} from './route';

const correction = z.object({reason: reasonField});
/** For what has no revision to tell that somebody else corrected it meanwhile. */
const correctionOfSeen = editOf(correction);

export const lineCorrection = z.object({
  lineId: idField,
  qtyCounted: qtyField.optional().describe('What was really loaded, or received'),
  qtyDelivered: qtyField.optional(),
  unitPrice: priceField.optional(),
  notWanted: z.boolean().optional().describe('Whether what the line is short of is called off'),
});
export type LineCorrection = z.infer<typeof lineCorrection>;

/** What can be corrected, each with the values that it should have had. */
export const corrections = {
  order: correction.extend({
    lines: linesField(lineCorrection).describe('Only those that were wrong'),
    revision: revisionField,
  }),
  returned: correctionOfSeen.extend({outcome: z.enum(['restock', 'write_off', 'reject'])}),
  vanItem: correctionOfSeen.extend({outcome: z.enum(VAN_ITEM_OUTCOMES)}),
  run: correctionOfSeen.extend(productionResultSchema.pick({producedQty: true, materials: true}).partial().shape),
};
export type Corrections = {[Subject in keyof typeof corrections]: z.infer<(typeof corrections)[Subject]>};

const trialOf = <Subject extends keyof Corrections>(subject: Subject) =>
  z.object({subject: z.literal(subject), id: idField, correction: corrections[subject]});

const correctionTrial = z.discriminatedUnion('subject', [
  trialOf('order'),
  trialOf('returned'),
  trialOf('vanItem'),
  trialOf('run'),
]);
export type CorrectionTrial = z.infer<typeof correctionTrial>;

const shift = z.object({from: z.string(), to: z.string()});

const correctionEffect = z.object({
  products: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      unit: z.string(),
      onHand: shift,
      onShelf: shift,
      remainder: shift,
    }),
  ),
  debt: shift.nullable().describe("The customer's, below 0 when in credit"),
});
export type CorrectionEffect = z.infer<typeof correctionEffect>;

const byManager = {method: 'POST', roles: ['manager'], params: idParams} as const;

export const correctionRoutes = {
  correctOrder: route({
    ...byManager,
    path: '/orders/:id/corrections',
    summary: "Correct a load, a receipt, or a delivery's quantity or price",
    body: corrections.order,
    response: orderSchema,
  }),
  correctReturned: route({
    ...byManager,
    path: '/outstanding/:id/corrections',
    summary: 'Correct the outcome of returned goods. Undoing a rejection answers with the goods of a new return',
    body: corrections.returned,
    response: outstandingSchema,
  }),
  correctVanItem: route({
    ...byManager,
    path: '/van-items/:id/corrections',
    summary: 'Correct the outcome of goods that came back',
    body: corrections.vanItem,
    response: okResponse,
  }),
  correctRun: route({
    ...byManager,
    path: '/production-orders/:id/corrections',
    summary: 'Correct what a finished production order made or used. What is left out stays as it is',
    body: corrections.run,
    response: productionRoutes.getProductionOrder.response,
  }),
  previewCorrection: route({
    method: 'POST',
    roles: ['manager'],
    path: '/correction-previews',
    summary: 'What a correction would do to stock, debt and remainders. Nothing is saved',
    body: correctionTrial,
    response: correctionEffect,
  }),
};
