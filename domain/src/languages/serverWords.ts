// Imported as `@wdm/domain/serverWords`. It holds every language at once, so the app never imports it.
import {createTranslator, isReasonCode, languages, LOCALES, type Locale} from '.';
import type {Change} from '../api/changes';
import type {AppKeys, ServerKeys} from './types';

export type {ServerKeys, ServerWords} from './types';

type Keys = AppKeys & ServerKeys;
export type Words<Namespace extends keyof Keys> = (key: Keys[Namespace], params?: Record<string, unknown>) => string;

const {i18n, addWords} = createTranslator();
for (const locale of LOCALES) {
  addWords(locale, await languages[locale].loadAppWords());
  addWords(locale, await import(`./${locale}/server/index.ts`));
}

/** The wording function for a reader's language. */
export const wordsIn =
  <Namespace extends keyof Keys>(locale: Locale, namespace: Namespace): Words<Namespace> =>
  (key, params) =>
    i18n.t(key as string, {...params, lng: locale, ns: namespace as string});

export const reasonIn = (locale: Locale, stored: string): string =>
  isReasonCode(stored) ? wordsIn(locale, 'reasons')(stored) : stored;

const {formatter} = i18n.services;
formatter?.add('status', (status: string, lng) => i18n.t(`status.${status}`, {lng, ns: 'common'}));
formatter?.add('reason', (reason: string, lng) => reasonIn(lng as Locale, reason));
formatter?.addCached('changes', lng => {
  const t = wordsIn(lng as Locale, 'corrections');
  const numbers = new Intl.NumberFormat(languages[lng as Locale].intlLocale, {maximumFractionDigits: 4});
  const exact = (decimal: string) => numbers.format(decimal as `${number}`);
  const word = ({name, figure, from, to}: Change) =>
    t('change', {name, figure: t(`figure.${figure}`), from: exact(from), to: exact(to)});
  return (json: string) => JSON.parse(json).map(word).join('; ');
});
formatter?.addCached('day', lng => {
  const parts = {weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC'} as const;
  const format = new Intl.DateTimeFormat(languages[lng as Locale].intlLocale, parts);
  return (day: string) => format.format(new Date(day));
});
