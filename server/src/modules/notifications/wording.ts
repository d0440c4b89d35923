import {INTL_LOCALES, type Locale, type Notification} from '@wdm/domain';
import {createInstance} from 'i18next';
import {en, statusEn, statusVi, vi} from './strings';
import type {NotificationTable} from './tables';

export type NotificationKind = keyof typeof en;

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: {en: {translation: en, status: statusEn}, vi: {translation: vi, status: statusVi}},
  // The result is plain text, never markup.
  interpolation: {escapeValue: false},
});
i18n.services.formatter?.add('status', (status: string, lng) => i18n.t(status, {lng, ns: 'status'}));
i18n.services.formatter?.addCached('day', lng => {
  const format = new Intl.DateTimeFormat(INTL_LOCALES[lng as Locale], {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return (day: string) => format.format(new Date(day));
});

export function wordNotification(row: NotificationTable, locale: Locale): Notification {
  const params = JSON.parse(row.params);
  const word = (part: string) => String(i18n.t(`${row.kind}.${part}`, {...params, lng: locale}));
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    title: word('title'),
    body: word('body'),
    orderId: row.orderId,
    read: row.readAt !== null,
    at: row.at,
  };
}
