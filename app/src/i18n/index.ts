import {createTranslator, languages, LOCALES, type AppKeys, type Locale} from '@wdm/domain';
import {getLocales} from 'expo-localization';
import {useMemo} from 'react';
import {create} from 'zustand';
import {setPageLanguage} from '../platform/page';

const {i18n, addWords} = createTranslator();

export const useLocale = create(() => i18n.language as Locale);

i18n.on('languageChanged', locale => {
  setPageLanguage(locale);
  useLocale.setState(locale as Locale, true);
});

type Namespace = keyof AppKeys;
type Params = Record<string, unknown>;
export type Translate<Name extends Namespace> = (key: AppKeys[Name], params?: Params) => string;

export function useStrings<Name extends Namespace>(namespace: Name): Translate<Name> {
  const locale = useLocale();
  return useMemo(() => i18n.getFixedT(locale, namespace as string) as Translate<Name>, [locale, namespace]);
}

/** For use outside components. A component calls `useStrings`, to follow a change of language. */
export const translate = <Name extends Namespace>(namespace: Name, key: AppKeys[Name], params?: Params): string =>
  i18n.t(key as string, {...params, ns: namespace as string});

export const deviceLocale = LOCALES.find(locale => locale === getLocales()[0].languageCode) ?? 'en';
export const currentLocale = () => i18n.language as Locale;

let lastChosen: Locale;

export async function setLocale(locale: Locale) {
  lastChosen = locale;
  if (!i18n.hasResourceBundle(locale, 'common')) addWords(locale, await languages[locale].loadAppWords());
  if (locale === lastChosen) await i18n.changeLanguage(locale);
}
