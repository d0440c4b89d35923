import type {Settings} from '@wdm/domain';
import {createContext, use, useMemo, type ReactNode} from 'react';
import {useLocale} from '../i18n';
import {createFormat, type Format} from '../utils/format';

const Business = createContext<{settings: Settings; format: Format} | null>(null);

export function SettingsProvider({settings, children}: {settings: Settings; children: ReactNode}) {
  const locale = useLocale();
  const business = useMemo(() => ({settings, format: createFormat(locale, settings)}), [locale, settings]);
  return <Business value={business}>{children}</Business>;
}

export const useSettings = () => use(Business)!.settings;

/** Money, quantities and days, in the user's language and the business's currency and time zone. */
export const useFormat = () => use(Business)!.format;
