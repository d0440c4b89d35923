import {z} from 'zod';
import {ORDER_STATUSES} from '../orderSteps';
import {dayField, idField} from './fields';
import {MAX_STOPS, partyIdsField, roundNameField, roundSchema} from './rounds';
import {route} from './route';

const text = z.string();
const maybe = z.string().nullable();
const count = z.number();

/** In place of a driver's id, asks for what has no van. */
export const NO_VAN = 'none';

const stopOrderSchema = z.object({
  id: text,
  code: text,
  status: z.enum(ORDER_STATUSES),
  lineCount: count,
  isRemainder: z.boolean(),
  isLate: z.boolean(),
  overCreditLimit: z.boolean(),
  hasShortfall: z.boolean(),
  inReview: z.boolean().describe('A signature of it waits for the manager'),
  deliveredAt: maybe,
});
export type StopOrder = z.infer<typeof stopOrderSchema>;

const shortLineSchema = z.object({productId: text, name: text, qty: text, share: text, isFixed: z.boolean()});
export type ShortLine = z.infer<typeof shortLineSchema>;

const stopSchema = z.object({
  stop: count.describe('Its place on the van, from 1'),
  partyId: text,
  partyName: text,
  address: text,
  roundId: maybe.describe("The customer's round"),
  orderIds: z.array(text),
  orders: z.array(stopOrderSchema),
  shortLines: z.array(shortLineSchema).optional().describe('Unchecked lines whose share is less than they need'),
  loadedShort: z.literal(true).optional().describe('Less was loaded than ordered, of an order still to deliver'),
});
export type VanStop = z.infer<typeof stopSchema>;

export const VAN_STATES = ['to_load', 'loading', 'loaded', 'on_the_road', 'to_close', 'done'] as const;
export type VanState = (typeof VAN_STATES)[number];

const vanSummarySchema = z.object({
  driverId: maybe.describe('Null for what has no van'),
  driverName: maybe,
  driverDisabled: z.boolean(),
  roundId: maybe.describe('The round that most of its stops are on'),
  roundName: maybe,
  state: z.enum(VAN_STATES),
  stopCount: count,
  stopsDone: count,
  orderCount: count,
  ordersLoaded: count.describe('Delivered ones included'),
  lastDeliveredAt: maybe,
  overCreditLimit: count,
  inReview: count.describe('Signatures of its driver or its orders that wait for the manager. Today only'),
  late: count,
  missed: count.describe('Orders that could not be delivered today, and stay loaded for another day'),
  toSettle: count.describe('Lines of goods to come back and of returns'),
  cash: text.optional().describe('What its driver has yet to hand in. Today only'),
});
export type VanSummary = z.infer<typeof vanSummarySchema>;

const vanSchema = vanSummarySchema.extend({stops: z.array(stopSchema)});
export type Van = z.infer<typeof vanSchema>;

const splitSchema = z.object({
  partyId: text,
  partyName: text,
  driverId: text.describe('The van to join them on'),
  driverName: text,
  orderIds: z.array(text).describe('The orders that are on other vans'),
});
export type SplitStop = z.infer<typeof splitSchema>;

const daySummarySchema = z.object({
  day: text,
  vans: z.array(vanSummarySchema),
  splits: z.array(splitSchema).describe('Customers whose unfinished orders are on several vans'),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

const daySchema = daySummarySchema.extend({vans: z.array(vanSchema)});
export type DayPlan = z.infer<typeof daySchema>;

export const orderIdsField = z.array(idField).min(1).max(MAX_STOPS, 'too_many_stops');

export const dayParams = z.object({day: dayField});
const vanParams = dayParams.extend({driverId: idField});
export const vanQuery = z.object({
  driverId: idField.optional().describe(`Only this van, or "${NO_VAN}" for what has no van`),
});

export const dayRoutes = {
  getDay: route({
    method: 'GET',
    path: '/days/:day',
    roles: ['manager'],
    summary: "A day's vans with their stops in order. Today also holds what is overdue",
    params: dayParams,
    query: vanQuery,
    response: daySchema,
  }),
  getDaySummary: route({
    method: 'GET',
    path: '/days/:day/summary',
    roles: ['manager'],
    summary: "How far each of a day's vans has got, without their stops",
    params: dayParams,
    response: daySummarySchema,
  }),
  planVan: route({
    method: 'PUT',
    path: '/days/:day/vans/:driverId',
    roles: ['manager'],
    summary: "Put these customers' unfinished orders of the day on this van, first and in this order",
    params: vanParams,
    body: z.object({
      partyIds: partyIdsField,
      orderOnly: z.boolean().optional().describe('Only reorder: what is on another van stays there'),
    }),
    response: daySchema,
  }),
  moveToVan: route({
    method: 'POST',
    path: '/van-moves',
    roles: ['manager'],
    summary: "Put orders, checked or not, on a driver's van after its own stops. Finished ones are left alone",
    body: z.object({driverId: idField, orderIds: orderIdsField}),
    response: z.object({moved: count}),
  }),
  saveVanAsRound: route({
    method: 'POST',
    path: '/days/:day/vans/:driverId/round',
    roles: ['manager'],
    summary: "Save a van's stop order to a round, whose other customers keep their places, or as a new round",
    params: vanParams,
    body: z.union([z.object({roundId: idField}), z.object({name: roundNameField})]),
    response: roundSchema,
  }),
};
