import {LOCALES, type Locale} from '@wdm/domain';
import {getLocales} from 'expo-localization';
import i18next from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {setPageLanguage} from '../platform/page';

const deviceLocale = LOCALES.find(locale => locale === getLocales()[0].languageCode) ?? 'en';

i18next.on('languageChanged', setPageLanguage);
i18next.use(initReactI18next).init({
  lng: deviceLocale,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React already shows every value as text.
  interpolation: {escapeValue: false},
});

interface Texts {
  [key: string]: string | Texts;
}

/** Vietnamese has one plural form, so it needs no `_one` keys. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

type KeyOf<English> = {
  [Key in keyof English & string]: English[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem | Key
      : Key
    : `${Key}.${KeyOf<English[Key]>}`;
}[keyof English & string];

export type Translate<Key extends string> = (key: Key, params?: Record<string, unknown>) => string;

export interface Strings<Key extends string> {
  namespace: string;
  /** For use outside components. A component calls `useStrings`, to follow a change of language. */
  t: Translate<Key>;
}

export function defineStrings<English extends Texts>(
  namespace: string,
  texts: {en: English; vi: NoInfer<Translation<English>>},
): Strings<KeyOf<English>> {
  for (const locale of LOCALES) i18next.addResourceBundle(locale, namespace, texts[locale]);
  return {namespace, t: (key, params) => i18next.t(key as string, {...params, ns: namespace})};
}

export const useStrings = <Key extends string>(strings: Strings<Key>) =>
  useTranslation(strings.namespace).t as Translate<Key>;

export const currentLocale = () => i18next.language as Locale;
export const useLocale = () => useTranslation().i18n.language as Locale;
export const setLocale = (locale: Locale) => i18next.changeLanguage(locale);
