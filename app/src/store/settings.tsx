import {settingsSchema, type Settings} from '@wdm/domain';
import {createContext, use, useMemo, type ReactNode} from 'react';
import {useLocale} from '../i18n';
import {createFormat, type Format} from '../utils/format';

const Business = createContext<{settings: Settings; format: Format} | null>(null);

/** Hermes throws on a name that the phone's system lacks, as an older Android lacks Europe/Kyiv. Its own zone is next best. */
const knownTimeZone = (name: string) =>
  settingsSchema.shape.timeZone.safeParse(name).success ? name : Intl.DateTimeFormat().resolvedOptions().timeZone;

export function SettingsProvider({settings, children}: {settings: Settings; children: ReactNode}) {
  const locale = useLocale();
  const business = useMemo(() => {
    const usable = {...settings, timeZone: knownTimeZone(settings.timeZone)};
    return {settings: usable, format: createFormat(locale, usable)};
  }, [locale, settings]);
  return <Business value={business}>{children}</Business>;
}

export const useSettings = () => use(Business)!.settings;

/** Money, quantities and days, in the user's language and the business's currency and time zone. */
export const useFormat = () => use(Business)!.format;
