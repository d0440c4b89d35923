import {doorMoney, type Order, type PaymentMethod} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {AmountField, excessOver, inCurrency, isZero, MethodField, useConfirmExcess} from '../../../components/money';
import {Button, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {useRecordWork} from '../useRecordWork';

export function TakePaymentSheet({order, due, onClose}: {order: Order; due: string; onClose: () => void}) {
  const t = useStrings('cash');
  const {money} = useFormat();
  const {currency} = useSettings();
  const record = useRecordWork();
  const confirmExcess = useConfirmExcess();

  // Only a manager can put a payment right, so a likely slip is queried here.
  const isMeant = (amount: string) => excessOver(amount, due, currency) === null || confirmExcess(amount, due);

  const form = useForm({
    schema: inCurrency(doorMoney, currency),
    initialValues: {amount: isZero(due) ? '' : due, method: 'cash' as PaymentMethod},
    onSubmit: async taken => {
      if (!(await isMeant(taken.amount))) return;
      if (!(await record([{order, work: {kind: 'payment', body: {...taken, at: new Date().toISOString()}}}]))) return;
      onClose();
      toast.success(t('takenFrom', {amount: money(taken.amount), name: order.partyName}));
    },
  });

  return (
    <Sheet
      title={t('takeFrom', {name: order.partyName})}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large icon="check" label={t('save')} busy={form.isSubmitting} onPress={form.submit} />}>
      <ValueRow strong label={t('due')} value={money(due)} />
      <AmountField hint={t('amountHint')} {...form.field('amount')} />
      <MethodField {...form.field('method')} />
    </Sheet>
  );
}
