import {searchText} from '@wdm/domain';
import {TextField, type FieldBinding} from '../../../components/form';
import {Chips, Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';

const SUGGESTIONS = 4;

export function ManagerNameField(field: FieldBinding<string>) {
  const t = useStrings('production');
  const earlier = useApiQuery('productionSuggestions', {query: {}}).data?.managerNames ?? [];
  const names = earlier.filter(name => searchText(name).includes(searchText(field.value))).slice(0, SUGGESTIONS);
  return (
    <Column gap="none">
      <TextField {...field} label={t('managerName')} hint={t('managerHint')} autoCapitalize="words" />
      {names.length > 0 && (
        <Chips
          wrap
          label={t('earlierNames')}
          options={names.map(name => ({value: name, label: name}))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
