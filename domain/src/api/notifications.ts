import {z} from 'zod';
import {ROLES} from '../roles';
import {idField, idParams, okResponse, pageOf, pageQuery} from './fields';
import {route} from './route';

/** Unread notifications are counted up to this many. */
export const MAX_UNREAD_COUNT = 100;
export const MAX_READ_AT_ONCE = 1000;

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** `order_placed` announces a new order. */
  kind: z.string(),
  /** The order's new status, where that is the news. */
  status: z.string().optional(),
  title: z.string(),
  body: z.string(),
  orderId: z.string().nullable(),
  read: z.boolean(),
  at: z.string(),
});
export type Notification = z.output<typeof notificationSchema>;

/** What the socket carries. A client connects to `/socket.io` with `auth: {token}`. */
export interface RealtimeEvents {
  'notification.created': Notification;
  'order.status_changed': {orderId: string; status: string};
  'order.changed': {orderId: string};
  'stock.changed': Record<string, never>;
  'balance.changed': {partyId: string};
  /** Rounds, or the order of a van's stops. */
  'day.changed': Record<string, never>;
}

export const notificationRoutes = {
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    roles: ROLES,
    summary: 'List your notifications, newest first, in your language',
    query: pageQuery,
    response: pageOf(notificationSchema),
  }),
  countUnreadNotifications: route({
    method: 'GET',
    path: '/notifications/unread',
    roles: ROLES,
    summary: 'Count your unread notifications, up to 100',
    response: z.object({count: z.number()}),
  }),
  readNotification: route({
    method: 'POST',
    path: '/notifications/:id/read',
    roles: ROLES,
    summary: 'Mark a notification as read',
    params: idParams,
    response: notificationSchema,
  }),
  readAllNotifications: route({
    method: 'POST',
    path: '/notifications/read',
    roles: ROLES,
    summary: 'Mark all your notifications as read, or only those named',
    body: z.object({ids: z.array(idField).min(1).max(MAX_READ_AT_ONCE).optional()}),
    response: okResponse,
  }),
};
