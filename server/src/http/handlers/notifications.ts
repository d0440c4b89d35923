import type {notificationRoutes} from '@wdm/domain';
import {countUnread, listNotifications, markAllRead, markRead} from '../../modules/notifications';
import {type Handlers, ok} from './types';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (ctx, {query}) => listNotifications(ctx, query),
  countUnreadNotifications: async ctx => ({count: await countUnread(ctx)}),
  readNotification: (ctx, {params}) => markRead(ctx, params.id),
  readAllNotifications: (ctx, {body}) => markAllRead(ctx, body.ids).then(ok),
};
