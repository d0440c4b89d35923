import type {notificationRoutes} from '@wdm/domain';
import {ok, type Handlers} from '../../http/handlers';
import {countUnread, listNotifications, markAllRead, markRead} from './inbox';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (ctx, {query}) => listNotifications(ctx, query),
  countUnreadNotifications: async ctx => ({count: await countUnread(ctx)}),
  readNotification: (ctx, {params}) => markRead(ctx, params.id),
  readAllNotifications: ctx => markAllRead(ctx).then(ok),
};
