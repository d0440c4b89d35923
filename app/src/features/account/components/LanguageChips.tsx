import {languages, LOCALES, type Locale} from '@wdm/domain';
import {Chips} from '../../../components/ui';
import {useLocale, useStrings} from '../../../i18n';

const LANGUAGES = LOCALES.map(value => ({value, label: languages[value].name}));

export function LanguageChips({onChange}: {onChange: (locale: Locale) => void}) {
  const t = useStrings('account');
  return <Chips wrap label={t('language')} options={LANGUAGES} value={useLocale()} onChange={onChange} />;
}
