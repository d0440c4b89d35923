import {z} from 'zod';
import {idField, idParams, nameField} from './fields';
import {route} from './route';

const scanInput = z.object({code: nameField(2000)});

export const scanResult = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('product'),
    productId: z.string(),
    name: z.string(),
    qty: z
      .string()
      .nullable()
      .describe('What one scan counts. Null when the label states 0, or a weight finer than a gram'),
  }),
  z.object({kind: z.literal('order'), orderId: z.string()}),
]);
export type ScanResult = z.output<typeof scanResult>;

export const productCodeSchema = z.object({productId: z.string(), key: z.string(), packQty: z.string()});
export type ProductCode = z.output<typeof productCodeSchema>;

export const countedProductSchema = z.object({
  id: z.string(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  shelf: z.string(),
  wholeUnits: z.boolean(),
  tolerance: z.string(),
});
export type CountedProduct = z.output<typeof countedProductSchema>;

/** All that a phone needs to count some products without a connection. */
export const countingSheetSchema = z.object({
  codes: z.array(productCodeSchema),
  products: z.array(countedProductSchema).default([]),
});
export type CountingSheet = z.output<typeof countingSheetSchema>;

export const scanningRoutes = {
  scan: route({
    method: 'POST',
    path: '/scan',
    roles: ['manager'],
    summary: 'Find the product or the order that a scanned code stands for',
    body: scanInput,
    response: scanResult,
  }),
  listOrderCodes: route({
    method: 'GET',
    path: '/orders/:id/codes',
    roles: ['manager'],
    summary: "An order's products with their shelves and every code, so that it can be counted without a connection",
    params: idParams,
    response: countingSheetSchema,
  }),
  getUnorderedProduct: route({
    method: 'GET',
    path: '/orders/:id/codes/:productId',
    roles: ['manager'],
    summary: "A product that came without being ordered, with its codes and the company's price for it",
    params: idParams.extend({productId: idField}),
    response: z.object({
      product: countedProductSchema,
      codes: z.array(productCodeSchema),
      unitPrice: z.string().nullable(),
    }),
  }),
};
