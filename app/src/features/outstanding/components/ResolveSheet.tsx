import {RETURN_OUTCOMES, routes, type Outstanding, type ReturnOutcome} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {Field, TextField, useForm} from '../../../components/form';
import {Button, Chips, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {closeOnConflict} from '../../orders/components/closeOnConflict';

/** For one returned line. */
export function ResolveSheet({row, onClose}: {row: Outstanding; onClose: () => void}) {
  const t = useStrings('outstanding');
  const format = useFormat();
  const resolve = useApiMutation('resolveOutstanding', {
    onSuccess: (_, {body}) => {
      onClose();
      toast.success(`${row.name}: ${t(`outcome.${body.outcome}`)}`);
    },
    onError: closeOnConflict(onClose),
  });
  const form = useForm({
    schema: routes.resolveOutstanding.body,
    initialValues: {outcome: 'restock' as ReturnOutcome, reason: ''},
    toInput: ({outcome, reason}) => ({outcome, reason: reason.trim() || undefined}),
    onSubmit: body => resolve.mutateAsync({params: {id: row.id}, body}),
  });
  const {outcome, reason} = form.values;

  return (
    <Sheet
      title={`${format.qty(row.qty, row.unit)} · ${row.name}`}
      dirty={reason !== ''}
      onClose={onClose}
      footer={<Button large label={t(`resolve.confirm.${outcome}`)} busy={form.isSubmitting} onPress={form.submit} />}>
      {row.reason ? <Text>{t('resolve.returnedFor', {reason: reasonText(row.reason)})}</Text> : null}
      <ValueRow label={t('resolve.worth')} value={format.money(row.amount)} />
      <Field label={t('resolve.question')}>
        <Chips
          wrap
          label={t('resolve.question')}
          options={RETURN_OUTCOMES.map(value => ({value, label: t(`resolve.choice.${value}`)}))}
          {...form.field('outcome')}
        />
      </Field>
      <Text tone="muted">{t(`resolve.effect.${outcome}`)}</Text>
      <TextField
        multiline
        label={t('resolve.optionalReason')}
        hint={outcome === 'reject' ? t('whole.reasonHint') : undefined}
        {...form.field('reason')}
      />
    </Sheet>
  );
}
