import {roundNameField, type Day, type Van} from '@wdm/domain';
import {z} from 'zod';
import {Sheet, toast} from '../../../components/common';
import {TextField, useForm} from '../../../components/form';
import {Button, Chips, Remark, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';

const NEW_ROUND = '';
const schema = z.object({roundId: z.string(), name: roundNameField.optional()});

export function SaveRoundSheet({day, van, onClose}: {day: Day; van: Van; onClose: () => void}) {
  const t = useStrings('rounds');
  const tc = useStrings('common');
  const save = useApiMutation('saveVanAsRound', {
    onSuccess: ({name}) => {
      onClose();
      toast.success(t('fromVan.done', {name}));
    },
  });
  const form = useForm({
    schema,
    initialValues: {roundId: van.roundId ?? NEW_ROUND, name: ''},
    toInput: ({roundId, name}) => (roundId === NEW_ROUND ? {roundId, name} : {roundId}),
    onSubmit: ({roundId, name}) =>
      save.mutateAsync({params: {day, driverId: van.driverId ?? ''}, body: name ? {name} : {roundId}}),
  });
  const {roundId, name} = form.values;
  const taken = van.stops.filter(stop => stop.roundId !== null && stop.roundId !== roundId);
  const targets = van.roundId && [
    {value: van.roundId, label: van.roundName ?? ''},
    {value: NEW_ROUND, label: t('new')},
  ];
  return (
    <Sheet
      title={t('fromVan.title')}
      dirty={name !== ''}
      onClose={onClose}
      footer={<Button large label={tc('save')} busy={form.isSubmitting} onPress={form.submit} />}>
      {targets ? <Chips wrap label={t('round')} options={targets} {...form.field('roundId')} /> : null}
      {roundId === NEW_ROUND && <TextField label={t('name')} autoCapitalize="words" {...form.field('name')} />}
      <Text tone="muted">
        {roundId === NEW_ROUND ? t('fromVan.newEffect', {name: van.driverName}) : t('fromVan.effect')}
      </Text>
      {taken.length > 0 && (
        <Remark
          icon="info"
          tone="warning"
          text={t('fromVan.takes', {count: taken.length, name: taken[0]?.partyName})}
        />
      )}
    </Sheet>
  );
}
