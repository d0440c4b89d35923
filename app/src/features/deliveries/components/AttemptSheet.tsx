import {isReasonCode, routes, type Order} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {useRecordWork} from '../../sync/useRecordWork';
import {useNextDeliveryDay} from '../useNextDeliveryDay';

const USUAL_REASONS = ['closed', 'nobody_there', 'wrong_address', 'out_of_time'] as const;

export function AttemptSheet({order, onClose}: {order: Order; onClose: () => void}) {
  const t = useStrings('deliveries');
  const record = useRecordWork();
  const nextDay = useNextDeliveryDay();
  const day = useFormat().day(nextDay > order.dueDate ? nextDay : order.dueDate);
  const form = useForm({
    schema: routes.recordAttempt.body,
    initialValues: {reason: ''},
    onSubmit: async ({reason}) => {
      if (!(await record(order, {kind: 'attempt', body: {reason, at: new Date().toISOString()}}))) return;
      toast.success(t('attempt.moved', {code: order.code, day}));
      onClose();
      showTab('Deliveries');
    },
  });
  const reason = form.field('reason');
  return (
    <Sheet
      title={t('attempt.title')}
      onClose={onClose}
      dirty={form.dirty && !isReasonCode(reason.value)}
      footer={<Button large label={t('attempt.confirm', {day})} busy={form.isSubmitting} onPress={form.submit} />}>
      <Text tone="muted">{t('attempt.hint', {day})}</Text>
      <ReasonField presets={USUAL_REASONS} presetsLabel={t('attempt.usual')} label={t('attempt.reason')} {...reason} />
    </Sheet>
  );
}
