import {z} from 'zod';
import {nameField} from './fields';
import {route} from './route';

export const scanInput = z.object({code: nameField(2000)});

export const scanResult = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('product'), productId: z.string(), name: z.string(), qty: z.string()}),
  z.object({kind: z.literal('order'), orderId: z.string()}),
]);
export type ScanResult = z.output<typeof scanResult>;

export const scanningRoutes = {
  scan: route({
    method: 'POST',
    path: '/scan',
    roles: ['manager'],
    summary: 'Find the product or the order that a scanned code stands for',
    body: scanInput,
    response: scanResult,
  }),
};
