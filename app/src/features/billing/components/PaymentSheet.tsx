import {formatPrice, parsePrice, paymentInput, PRICE_DECIMALS, tryParseDecimal} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {TextField, useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {inCurrency, isZero} from '../amounts';
import {AmountField} from './AmountField';

export function PaymentSheet({partyId, owed, onClose}: {partyId: string; owed: string; onClose: () => void}) {
  const t = useStrings('billing');
  const {money} = useFormat();
  const {currency} = useSettings();
  const record = useApiMutation('recordPayment', {
    onSuccess: ({amount}) => {
      onClose();
      toast.success(t('recorded', {amount: money(amount)}));
    },
  });
  const form = useForm({
    schema: inCurrency(paymentInput, currency),
    initialValues: {partyId, amount: '', note: ''},
    onSubmit: body => record.mutateAsync({body}),
  });
  const excess = (tryParseDecimal(form.values.amount, PRICE_DECIMALS) ?? 0n) - parsePrice(owed);
  const hint = excess > 0n ? t('becomesCredit', {amount: money(formatPrice(excess, currency))}) : t('oldestFirst');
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
      <TextField label={t('reference')} {...form.field('note')} />
    </Sheet>
  );
}
