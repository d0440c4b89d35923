import type {AnyContext, Audience} from '../../context';
import {insertRows, newId} from '../../db';
import {activeUsersIn} from '../accounts/users';
import {wordNotification, type NotificationKind} from './wording';

export interface Notice {
  to: Audience;
  kind: NotificationKind;
  params: Record<string, string | number>;
  orderId: string | null;
}

/** Stores one notification for each active account in the audience, and sends it to their open apps. */
export async function notify(ctx: AnyContext, {to, kind, params, orderId}: Notice): Promise<void> {
  const shared = {kind, params: JSON.stringify(params), orderId, at: ctx.now.toISOString(), readAt: null};
  const rows = (await activeUsersIn(ctx.db, to)).map(reader => {
    const row = {id: newId(), userId: reader.id, ...shared};
    ctx.emit({
      to: {userIds: [reader.id]},
      event: 'notification.created',
      payload: wordNotification(row, reader.locale),
    });
    return row;
  });
  await insertRows(ctx.db, 'notifications', rows);
}
