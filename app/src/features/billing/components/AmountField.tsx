import {NumberField} from '../../../components/form';
import type {FieldBinding} from '../../../components/form/Field';
import {useStrings} from '../../../i18n';

export function AmountField(field: FieldBinding<string> & {hint: string}) {
  const t = useStrings('billing');
  return <NumberField label={t('amount')} kind="amount" {...field} />;
}
