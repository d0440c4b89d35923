import {currencyDecimals} from '@wdm/domain';
import {NumberField} from '../../../components/form';
import type {FieldBinding} from '../../../components/form/Field';
import {useStrings} from '../../../i18n';
import {useSettings} from '../../../store/settings';

export function AmountField(field: FieldBinding<string> & {hint: string}) {
  const t = useStrings('billing');
  const {currency} = useSettings();
  return <NumberField label={t('amount')} suffix={currency} decimals={currencyDecimals(currency)} {...field} />;
}
