import {DomainError, MAX_UNREAD_COUNT, type Notification, type Page} from '@wdm/domain';
import type {Context} from '../../context';
import {pageById, type Db, type PageRequest} from '../../db';
import {wordNotification} from './wording';

const ownNotifications = ({db, user}: Context) => db.selectFrom('notifications').where('userId', '=', user.id);

export async function listNotifications(ctx: Context, request: PageRequest): Promise<Page<Notification>> {
  const page = await pageById(ownNotifications(ctx).selectAll(), request);
  return {...page, items: page.items.map(row => wordNotification(row, ctx.user.locale))};
}

export async function countUnread(ctx: Context): Promise<number> {
  const unread = ownNotifications(ctx).select('userId').where('readAt', 'is', null);
  return (await unread.limit(MAX_UNREAD_COUNT).execute()).length;
}

export async function markRead({db, user, now}: Context, id: string): Promise<Notification> {
  const row = await db
    .updateTable('notifications')
    .set(({fn, val}) => ({readAt: fn.coalesce('readAt', val(now.toISOString()))}))
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  return wordNotification(row, user.locale);
}

export async function markAllRead({db, user, now}: Context, ids?: string[]): Promise<void> {
  await db
    .updateTable('notifications')
    .set({readAt: now.toISOString()})
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .where(eb => eb.and(ids ? [eb('id', 'in', ids)] : []))
    .execute();
}

export async function clearInbox(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
}
