import type {Locale} from '@wdm/domain';
import {Chips, type Choice} from '../../../components/ui';
import {useLocale, useStrings} from '../../../i18n';
import {strings} from '../strings';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGES: Choice<Locale>[] = [
  {value: 'en', label: 'English'},
  {value: 'vi', label: 'Tiếng Việt'},
];

export function LanguageChips({onChange}: {onChange: (locale: Locale) => void}) {
  const t = useStrings(strings);
  return <Chips wrap label={t('language')} options={LANGUAGES} value={useLocale()} onChange={onChange} />;
}
