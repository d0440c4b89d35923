import {openingBalanceInput, type Invoice} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {DateField, useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {AmountField, inCurrency} from '../../../components/money';

interface OpeningBalanceSheetProps {
  partyId: string;
  current: Invoice | null;
  onClose: () => void;
}

export function OpeningBalanceSheet({partyId, current, onClose}: OpeningBalanceSheetProps) {
  const t = useStrings('billing');
  const saveLabel = useStrings('common')('save');
  const {today} = useFormat();
  const save = useApiMutation('setOpeningBalance', {onSuccess: onClose});
  const form = useForm({
    schema: inCurrency(openingBalanceInput, useSettings().currency),
    initialValues: {amount: current?.total ?? '', dueDate: current?.dueDate ?? today()},
    onSubmit: (body, was) => save.mutateAsync({params: {id: partyId}, body: {...body, was}}),
  });
  return (
    <Sheet
      title={t('openingBalance')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={saveLabel} busy={form.isSubmitting} onPress={form.submit} />}>
      <AmountField hint={t('openingHint')} {...form.field('amount')} />
      <DateField label={t('dueDate')} {...form.field('dueDate')} />
    </Sheet>
  );
}
