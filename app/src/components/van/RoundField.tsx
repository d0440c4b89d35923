import {useStrings} from '../../i18n';
import {useApiQuery} from '../../services/queries';
import {Field, type FieldBinding} from '../form';
import {Chips} from '../ui';

/** A customer's round. A business without rounds is not shown it. */
export function RoundField({value, onChange, error}: FieldBinding<string | null>) {
  const t = useStrings('rounds');
  const rounds = useApiQuery('listRounds', {}).data?.items ?? [];
  if (rounds.length === 0) return null;
  const options = [{value: null, label: t('noRound')}, ...rounds.map(({id, name}) => ({value: id, label: name}))];
  return (
    <Field label={t('round')} hint={t('roundHint')} error={error}>
      <Chips<string | null> wrap label={t('round')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
