import {PAYMENT_METHODS, type PaymentMethod} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {Chips} from '../ui';

interface MethodFieldProps {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
}

export function MethodField({value, onChange}: MethodFieldProps) {
  const t = useStrings('billing');
  const options = PAYMENT_METHODS.map(method => ({value: method, label: t(`methods.${method}`)}));
  return <Chips wrap label={t('method')} options={options} value={value} onChange={onChange} />;
}
