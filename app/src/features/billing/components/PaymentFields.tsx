import type {PaymentMethod} from '@wdm/domain';
import {DateField, TextField} from '../../../components/form';
import type {FieldBinding} from '../../../components/form/Field';
import {MethodField} from '../../../components/money';
import {useStrings} from '../../../i18n';
import {useToday} from '../../../utils/useToday';
import type {Payable} from './InvoiceChoice';

interface Particulars {
  method: PaymentMethod | null;
  paidOn: string;
  note: string;
}

export interface PaymentValues extends Particulars {
  partyId: string;
  amount: string;
  invoices: Payable[];
  /** Only a correction has one. */
  reason: string;
}

export const toPaymentInput = ({invoices, ...values}: PaymentValues) => ({
  ...values,
  invoiceIds: invoices.map(({id}) => id),
});

/** How, when and under what reference a payment came. */
export function PaymentFields({
  field,
}: {
  field: <Name extends keyof Particulars>(name: Name) => FieldBinding<PaymentValues[Name]>;
}) {
  const t = useStrings('billing');
  return (
    <>
      <MethodField {...field('method')} />
      <DateField label={t('paidOn')} max={useToday()} {...field('paidOn')} />
      <TextField label={t('reference')} {...field('note')} />
    </>
  );
}
