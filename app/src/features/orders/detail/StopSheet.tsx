import {isFollowUp, routes, type Order} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {CheckField, TextField, useForm} from '../../../components/form';
import {Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';

export function StopSheet({order, onClose}: {order: Order; onClose: () => void}) {
  const t = useStrings('orderDetail');
  const tl = useStrings('orders');
  const stop = useApiMutation('stopOrder', {
    onSuccess: () => {
      onClose();
      toast.success(t('done.stopped', {code: order.code}));
    },
  });
  const form = useForm({
    schema: routes.stopOrder.body,
    initialValues: {reason: '', customerWish: false},
    toInput: ({reason, customerWish}) => ({reason, cause: customerWish ? 'customer_wish' : 'other'}),
    onSubmit: body => stop.mutateAsync({params: {id: order.id}, body: {...body, revision: order.revision}}),
  });
  return (
    <Sheet
      title={t('stop.title', {code: order.code})}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button large variant="danger" label={t('action.stop')} busy={form.isSubmitting} onPress={form.submit} />
      }>
      <Text tone="muted">{t(isFollowUp(order) ? 'closesRemainder' : 'stop.message')}</Text>
      <TextField multiline label={tl('reason')} hint={t('stop.reasonHint')} {...form.field('reason')} />
      {order.type === 'sales' && <CheckField label={t('stop.customerWish')} {...form.field('customerWish')} />}
    </Sheet>
  );
}
