import {
  formatAmount,
  isUnfitForSale,
  parseAmount,
  RETURN_OUTCOMES,
  routes,
  sum,
  type Order,
  type OrderLine,
  type ReturnOutcome,
} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Loaded, PagedList, Sheet, toast} from '../../../components/common';
import {Field, TextField, useForm} from '../../../components/form';
import {statusKey} from '../../../components/order';
import {Button, Chips, Column, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {callApi} from '../../../services/api';
import {useApiMutation, useFormStart} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {closeOnConflict} from './closeOnConflict';

function ReturnForm({order, onClose}: {order: Order; onClose: () => void}) {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const format = useFormat();
  const {currency} = useSettings();
  const lines = order.lines.filter(line => line.qtyCounted === null);
  const [chosen, setChosen] = useState<Record<string, ReturnOutcome>>({});
  const outcomeOf = (line: OrderLine) => chosen[line.id] ?? (isUnfitForSale(line.reason) ? 'write_off' : 'restock');
  const resolve = useApiMutation('resolveReturn', {
    onSuccess: resolved => {
      onClose();
      toast.success(`${resolved.code}: ${tc(statusKey(resolved))}`);
    },
    onError: closeOnConflict(onClose),
  });
  const form = useForm({
    schema: routes.resolveReturn.body,
    initialValues: {reason: ''},
    toInput: ({reason}) => ({
      lines: lines.map(line => ({lineId: line.id, outcome: outcomeOf(line)})),
      reason: reason.trim() || undefined,
    }),
    onSubmit: body => resolve.mutateAsync({params: {id: order.id}, body}),
  });
  const credited = lines.filter(line => outcomeOf(line) !== 'reject');
  const credit = formatAmount(sum(credited.map(line => parseAmount(line.amount, currency))), currency);

  const choiceFor = (label: string, some: OrderLine[]) => (
    <Chips
      wrap
      label={label}
      options={RETURN_OUTCOMES.map(value => ({value, label: t(`resolve.choice.${value}`)}))}
      value={RETURN_OUTCOMES.find(outcome => some.every(line => outcomeOf(line) === outcome))}
      onChange={outcome => setChosen({...chosen, ...Object.fromEntries(some.map(line => [line.id, outcome]))})}
    />
  );

  const footer = (
    <>
      {credited.length < lines.length && (
        <TextField label={t('resolve.optionalReason')} hint={t('whole.reasonHint')} {...form.field('reason')} />
      )}
      {credited.length > 0 && <ValueRow label={t('whole.credit')} value={format.money(credit)} />}
      <Button
        large
        label={t(credited.length > 0 ? 'whole.confirm' : 'resolve.confirm.reject')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      fill
      title={t('whole.title', {code: order.code})}
      dirty={form.dirty || Object.keys(chosen).length > 0}
      footer={lines.length > 0 && footer}
      onClose={onClose}>
      <PagedList
        look="rows"
        source={{items: lines}}
        header={lines.length > 1 ? <Field label={t('whole.every')}>{choiceFor(t('whole.every'), lines)}</Field> : null}
        empty={{icon: 'task-alt', title: tc(statusKey(order))}}
        renderItem={line => (
          <Column gap="none" style={styles.line}>
            <Text weight="medium">{line.name}</Text>
            <Text size="small" tone="muted">
              {[format.qty(line.qtyOrdered, line.unit), reasonText(line.reason), format.money(line.amount)].join(' · ')}
            </Text>
            {choiceFor(line.name, [line])}
          </Column>
        )}
      />
    </Sheet>
  );
}

/** Resolves every open line of a return at once. */
export function ReturnSheet({id, code, onClose}: {id: string; code: string; onClose: () => void}) {
  const t = useStrings('outstanding');
  const start = useFormStart(() => callApi('getOrder', {params: {id}}));
  if (start.data) return <ReturnForm order={start.data} onClose={onClose} />;
  return (
    <Sheet fill title={t('whole.title', {code})} onClose={onClose}>
      <Loaded query={start}>{() => null}</Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {paddingTop: space.sm},
});
