import {NumberField} from '../form';
import type {FieldBinding} from '../form/Field';
import {useStrings} from '../../i18n';

export function AmountField(field: FieldBinding<string> & {hint: string}) {
  const t = useStrings('billing');
  return <NumberField label={t('amount')} kind="amount" {...field} />;
}
