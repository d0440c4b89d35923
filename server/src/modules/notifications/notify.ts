import type {Locale} from '@wdm/domain';
import type {AnyContext, Audience} from '../../context';
import {insertRows, newId} from '../../db';
import {activeUsersIn} from '../accounts';
import type {NotificationKind} from './wording';

export interface Notice {
  to: Audience;
  kind: NotificationKind;
  params: Record<string, string | number>;
  orderId: string | null;
  /** Whoever caused it knows already, so their copy counts as read. */
  authorId?: string;
}

/** Stores one notification for each reader, and sends it to their open apps. */
export async function notifyReaders(
  ctx: AnyContext,
  readers: readonly {id: string; locale: Locale}[],
  {kind, params, orderId, authorId}: Omit<Notice, 'to'>,
): Promise<void> {
  const shared = {kind, params: JSON.stringify(params), orderId, at: ctx.now.toISOString()};
  const rows = readers.map(reader => {
    const row = {id: newId(), userId: reader.id, readAt: reader.id === authorId ? shared.at : null, ...shared};
    ctx.emit({to: {userIds: [reader.id]}, event: 'notification.created', payload: {row, locale: reader.locale}});
    return row;
  });
  await insertRows(ctx.db, 'notifications', rows);
}

/** Notifies each active account in the audience. */
export const notify = async (ctx: AnyContext, notice: Notice): Promise<void> =>
  notifyReaders(ctx, await activeUsersIn(ctx.db, notice.to), notice);
