import {formatAmount, parseAmount, routes, sum, type Outstanding} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {Button, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';

const PRESETS = ['not_wanted', 'bought_elsewhere', 'too_little', 'discontinued'] as const;
const ROWS_NAMED = 4;

interface CloseRemaindersSheetProps {
  rows: Outstanding[];
  onClosed: () => void;
  onCancel: () => void;
}

export function CloseRemaindersSheet({rows, onClosed, onCancel}: CloseRemaindersSheetProps) {
  const t = useStrings('outstanding');
  const format = useFormat();
  const {currency} = useSettings();
  const count = rows.length;
  const close = useApiMutation('closeRemainders', {
    onSuccess: ({closed}) => {
      onClosed();
      if (closed === count) toast.success(t('close.done', {count}));
      else toast.warning(t('close.someResolved', {closed, others: count - closed}));
    },
  });
  const form = useForm({
    schema: routes.closeRemainders.body,
    initialValues: {ids: rows.map(row => row.id), reason: ''},
    onSubmit: body => close.mutateAsync({body}),
  });
  const worth = formatAmount(sum(rows.map(row => parseAmount(row.amount, currency))), currency);

  return (
    <Sheet
      title={t('close.title', {count})}
      dirty={form.values.reason !== ''}
      onClose={onCancel}
      footer={<Button large label={t('close.confirm', {count})} busy={form.isSubmitting} onPress={form.submit} />}>
      {rows.slice(0, ROWS_NAMED).map(row => (
        <ValueRow key={row.id} label={`${row.partyName}: ${row.name}`} value={format.qty(row.qty, row.unit)} />
      ))}
      {count > ROWS_NAMED && (
        <Text size="small" tone="muted">
          {t('close.others', {count: count - ROWS_NAMED})}
        </Text>
      )}
      <ValueRow label={t('resolve.worth')} value={format.money(worth)} />
      <Text>{t('close.effect')}</Text>
      <ReasonField
        presets={PRESETS}
        presetsLabel={t('close.presets')}
        label={t('resolve.reason')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}
