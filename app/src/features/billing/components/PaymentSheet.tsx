import {formatAmount, isDoubtfulFigure, parseAmount, parsePrice, paymentInput, sum} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {AmountField, excessOver, inCurrency, isZero, useConfirmExcess} from '../../../components/money';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {InvoiceChoice, type Payable} from './InvoiceChoice';
import {PaymentFields, toPaymentInput, type PaymentValues} from './PaymentFields';

export function PaymentSheet({partyId, owed, onClose}: {partyId: string; owed: string; onClose: () => void}) {
  const t = useStrings('billing');
  const {money, today} = useFormat();
  const {currency} = useSettings();
  const record = useApiMutation('recordPayment', {
    onSuccess: ({amount}) => {
      onClose();
      toast.success(t('recorded', {amount: money(amount)}));
    },
  });
  const confirmExcess = useConfirmExcess();
  const hasZeroTooMany = (amount: string) => !isZero(owed) && isDoubtfulFigure(parsePrice(amount), parsePrice(owed));
  const initialValues: PaymentValues = {
    partyId,
    amount: '',
    note: '',
    method: 'transfer',
    paidOn: today(),
    invoices: [],
    reason: '',
  };
  const form = useForm({
    schema: inCurrency(paymentInput, currency),
    initialValues,
    toInput: toPaymentInput,
    onSubmit: async body => {
      if (!hasZeroTooMany(body.amount) || (await confirmExcess(body.amount, owed))) await record.mutateAsync({body});
    },
  });
  const {amount, invoices} = form.values;

  const totalOf = (chosen: Payable[]) =>
    chosen.length === 0 ? '' : formatAmount(sum(chosen.map(each => parseAmount(each.amount, currency))), currency);
  // The amount follows the invoices until it is typed.
  const choose = (chosen: Payable[]) =>
    form.setValues({...form.values, invoices: chosen, amount: amount === totalOf(invoices) ? totalOf(chosen) : amount});

  const excess = excessOver(amount, owed, currency);
  const hint = excess
    ? t('becomesCredit', {amount: money(excess)})
    : t(invoices.length > 0 ? 'chosenFirst' : 'oldestFirst');

  return (
    <Sheet
      title={t('recordPayment')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('recordPayment')} busy={form.isSubmitting} onPress={form.submit} />}>
      <AmountField hint={hint} {...form.field('amount')} />
      {!isZero(owed) && (
        <Button
          variant="outline"
          label={t('payInFull', {amount: money(owed)})}
          onPress={() => form.field('amount').onChange(owed)}
        />
      )}
      <InvoiceChoice partyId={partyId} value={invoices} onChange={choose} />
      <PaymentFields field={form.field} />
    </Sheet>
  );
}
