import {paymentCorrection, type Party, type Payment} from '@wdm/domain';
import {useState} from 'react';
import {confirm, Sheet, toast} from '../../../components/common';
import {PickerSheet, useForm} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {AmountField, inCurrency} from '../../../components/money';
import {Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {PickerField} from '../../records/PickerField';
import {useSearch} from '../../records/useSearch';
import {InvoiceChoice} from './InvoiceChoice';
import {PaymentFields, toPaymentInput, type PaymentValues} from './PaymentFields';

const PRESETS = ['mistyped', 'miscounted'] as const;

function PayerPicker({onPick, onClose}: {onPick: (party: Party) => void; onClose: () => void}) {
  const t = useStrings('billing');
  const {q, field} = useSearch();
  return (
    <PickerSheet
      title={t('column.customer')}
      source={usePagedQuery('listParties', {query: {kind: 'customer', q}}, {keepPrevious: true})}
      search={field}
      describe={party => ({title: party.name, subtitle: party.code})}
      empty={{icon: 'storefront', title: t('noCustomers')}}
      onPick={party => {
        onPick(party);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

export function CorrectPaymentSheet({payment, onClose}: {payment: Payment; onClose: () => void}) {
  const t = useStrings('billing');
  const words = useStrings('corrections');
  const {money} = useFormat();
  const {id, partyId, amount, note, method, paidOn, invoices} = payment;
  const [payerName, setPayerName] = useState(payment.partyName);

  const reverse = useApiMutation('reversePayment', {onSuccess: onClose});
  const correct = useApiMutation('correctPayment', {
    onSuccess: standing => {
      if (standing.id === id) return toast.info(words('nothingChanged'));
      onClose();
      toast.success(t('correctedTo', {amount: money(standing.amount)}));
    },
  });
  const initialValues: PaymentValues = {partyId, amount, note, method, paidOn, invoices, reason: PRESETS[0]};
  const form = useForm({
    schema: inCurrency(paymentCorrection.required({amount: true}), useSettings().currency),
    initialValues,
    toInput: toPaymentInput,
    onSubmit: body => correct.mutateAsync({params: {id}, body}),
  });

  function choosePayer(party: Party) {
    setPayerName(party.name);
    form.setValues({...form.values, partyId: party.id, invoices: party.id === partyId ? invoices : []});
  }

  async function askToReverse() {
    const message = t('reverseHint', {amount: money(amount), party: payment.partyName});
    if (await confirm({title: t('reverseQuestion'), message, confirmLabel: t('reverse'), danger: true})) {
      reverse.mutate({params: {id}});
    }
  }

  const payerId = form.values.partyId;
  return (
    <Sheet
      title={t('correctPayment')}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Button large label={words('save')} busy={form.isSubmitting} onPress={form.submit} />
          <Button variant="plain" label={t('neverPaid')} busy={reverse.isPending} onPress={askToReverse} />
        </>
      }>
      <Text tone="muted">{words('hint')}</Text>
      <AmountField hint={words('was', {value: money(amount)})} {...form.field('amount')} />
      <PickerField label={t('column.customer')} text={payerName}>
        {close => <PayerPicker onPick={choosePayer} onClose={close} />}
      </PickerField>
      <InvoiceChoice partyId={payerId} paid={payerId === partyId ? invoices : []} {...form.field('invoices')} />
      <PaymentFields field={form.field} />
      <ReasonField
        presets={PRESETS}
        presetsLabel={words('usualReasons')}
        label={words('why')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}
