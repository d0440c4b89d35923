import type {Locale} from '@wdm/domain';
import {createInstance} from 'i18next';

/** Gives the wording function for a reader's language. Its results are plain text, never markup. */
export function defineWords<Key extends string>({en, vi}: Record<Locale, Record<Key, string>>) {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    resources: {en: {translation: en}, vi: {translation: vi}},
    interpolation: {escapeValue: false},
  });
  return (lng: Locale) =>
    (key: Key, params?: Record<string, string>): string =>
      i18n.t(key as string, {replace: params, lng});
}
