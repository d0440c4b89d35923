import {isReasonCode, routes, type Order} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {Button, Chips, Column, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {useNextDeliveryDay} from '../useNextDeliveryDay';
import {useRecordWork} from '../useRecordWork';

const USUAL_REASONS = ['closed', 'nobody_there', 'wrong_address', 'out_of_time'] as const;

export function AttemptSheet({orders, onClose}: {orders: Order[]; onClose: () => void}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const record = useRecordWork();
  const dueDates = orders.map(order => order.dueDate);
  const day = format.day(dueDates.reduce((later, due) => (due > later ? due : later), useNextDeliveryDay()));
  const form = useForm({
    schema: routes.recordAttempt.body,
    initialValues: {reason: '', laterToday: false},
    onSubmit: async ({reason, laterToday}) => {
      const work = {kind: 'attempt', body: {reason, laterToday, at: new Date().toISOString()}} as const;
      if (!(await record(orders.map(order => ({order, work}))))) return;
      toast.success(t(laterToday ? 'attempt.movedLast' : 'attempt.moved', {name: orders[0]?.partyName, day}));
      onClose();
      showTab('Deliveries');
    },
  });
  const reason = form.field('reason');
  const later = form.field('laterToday');
  const confirm = t(later.value ? 'attempt.confirmLast' : 'attempt.confirm', {day});
  return (
    <Sheet
      title={t('attempt.title')}
      onClose={onClose}
      dirty={reason.value !== '' && !isReasonCode(reason.value)}
      footer={<Button large label={confirm} busy={form.isSubmitting} onPress={form.submit} />}>
      <ReasonField presets={USUAL_REASONS} presetsLabel={t('attempt.usual')} label={t('attempt.reason')} {...reason} />
      {dueDates.some(due => due <= format.today()) && (
        <Column gap="none">
          <Text aria-hidden size="small" weight="medium">
            {t('attempt.when')}
          </Text>
          <Chips
            wrap
            label={t('attempt.when')}
            options={[
              {value: true, label: t('attempt.laterToday')},
              {value: false, label: day},
            ]}
            value={later.value}
            onChange={later.onChange}
          />
        </Column>
      )}
      <Text size="small" tone="muted">
        {t('attempt.hint')}
      </Text>
    </Sheet>
  );
}
