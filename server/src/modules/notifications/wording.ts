import type {Locale, Notification} from '@wdm/domain';
import {type ServerWords, wordsIn} from '@wdm/domain/serverWords';
import type {NotificationTable} from './tables';

export type NotificationKind = keyof ServerWords['notices'];

export function wordNotification(row: NotificationTable, locale: Locale): Notification {
  const params = JSON.parse(row.params);
  const word = (part: 'title' | 'body') => wordsIn(locale, 'notices')(`${row.kind}.${part}`, params);
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    status: params.status,
    title: word('title'),
    body: word('body'),
    orderId: row.orderId,
    read: row.readAt !== null,
    at: row.at,
  };
}
