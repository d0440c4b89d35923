import {cashCount, type HeldCash} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {CashCountField, inCurrency, useConfirmCount} from '../../../components/money';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';

export function HandInSheet({held, onClose}: {held: HeldCash; onClose: () => void}) {
  const t = useStrings('cash');
  const {money} = useFormat();
  const {driverId, driverName: name, amount: expected} = held;
  const confirmCount = useConfirmCount();
  const handIn = useApiMutation('handInCash', {
    onSuccess: ({amount}) => {
      onClose();
      toast.success(t('handedIn', {name, amount: money(amount)}));
    },
  });
  const form = useForm({
    schema: inCurrency(cashCount, useSettings().currency),
    initialValues: {amount: ''},
    onSubmit: async ({amount}) =>
      (await confirmCount(amount, expected)) && handIn.mutateAsync({body: {driverId, amount, expected}}),
  });
  return (
    <Sheet
      title={t('handInOf', {name})}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('saveHandIn')} busy={form.isSubmitting} onPress={form.submit} />}>
      <CashCountField expected={expected} {...form.field('amount')} />
    </Sheet>
  );
}
