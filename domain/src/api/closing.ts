import {z} from 'zod';
import {cashCount} from './cash';
import {idField, MAX_LINES, qtyField} from './fields';
import {VAN_ITEM_OUTCOMES} from './outstanding';
import {route} from './route';

const text = z.string();
const maybe = z.string().nullable();

const goodsSchema = z.object({id: text, name: text, unit: text, qty: text});

const goodsBackSchema = goodsSchema.extend({orderCode: text, partyName: text, reason: maybe});
export type GoodsBack = z.infer<typeof goodsBackSchema>;

const undeliveredSchema = z.object({
  id: text,
  code: text,
  partyName: text,
  reason: maybe.describe("Why today's visit failed. Null if the driver has reported nothing"),
  newDay: text,
  goods: z.array(goodsSchema).describe('What stays loaded'),
});
export type Undelivered = z.infer<typeof undeliveredSchema>;

const vanClosingSchema = z.object({
  driverName: text,
  undelivered: z.array(undeliveredSchema),
  inReview: z.number().describe('Orders whose signature waits for the manager. Closing leaves them alone'),
  goods: z.array(goodsBackSchema).describe('Loaded, and not handed over'),
  returns: z.array(goodsBackSchema).describe('Returns that this driver took, by their Outstanding'),
  cash: maybe.describe('What the driver has to hand in, if anything'),
});
export type VanClosing = z.infer<typeof vanClosingSchema>;

export const RETURN_DECISIONS = ['restock', 'write_off', 'reject'] as const;

const some = <Item extends z.ZodType>(item: Item) => z.array(item).max(MAX_LINES, 'too_many_lines').default([]);

const closeVanInput = z.object({
  orderIds: some(idField).describe('The undelivered orders, which go to their new day'),
  goods: some(z.object({id: idField, qty: qtyField.describe('As it was seen'), outcome: z.enum(VAN_ITEM_OUTCOMES)})),
  returns: some(z.object({id: idField, outcome: z.enum(RETURN_DECISIONS)})),
  cash: cashCount.optional(),
});
export type CloseVanInput = z.infer<typeof closeVanInput>;

const closing = {
  path: '/vans/:driverId/closing',
  roles: ['manager'],
  params: z.object({driverId: idField}),
  response: vanClosingSchema,
} as const;

export const closingRoutes = {
  getVanClosing: route({...closing, method: 'GET', summary: "What a driver's van brings back today"}),
  closeVan: route({
    ...closing,
    method: 'POST',
    summary: 'Settle what a van brings back, all or none. Answers with what is on it afterwards',
    body: closeVanInput,
  }),
};
