import {z} from 'zod';
import {idParams, nameField} from './fields';
import {route} from './route';

export const scanInput = z.object({code: nameField(2000)});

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

const productCodeSchema = z.object({productId: z.string(), key: z.string(), packQty: z.string()});
export type ProductCode = z.output<typeof productCodeSchema>;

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
    summary: "Every barcode of an order's products, so that it can be counted without a connection",
    params: idParams,
    response: z.object({codes: z.array(productCodeSchema)}),
  }),
};
