import {roundInput, type Round} from '@wdm/domain';
import {confirm, Screen, toast} from '../../../components/common';
import {TextField, useLeaveGuard} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {EditScreen} from '../../records/EditScreen';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {DriverField} from '../components/DriverField';
import {RoundStops} from '../components/RoundStops';

export function RoundFormScreen() {
  const t = useStrings('rounds');
  const id = useParams<'RoundForm'>()?.roundId ?? '';
  const query = useApiQuery('getRound', {params: {id}}, {enabled: id !== ''});
  return (
    <EditScreen title={t('edit')} isNew={!id} query={query}>
      {round => <RoundForm round={round} />}
    </EditScreen>
  );
}

function RoundForm({round}: {round?: Round}) {
  const t = useStrings('rounds');
  const {goBack} = useAppNavigation();
  const create = useApiMutation('createRound', QUIET);
  const update = useApiMutation('updateRound', QUIET);
  const remove = useApiMutation('deleteRound', {
    onSuccess: () => {
      toast.success(t('deleted'));
      leave();
    },
  });
  const form = useRecordForm({
    schema: roundInput,
    initialValues: {name: round?.name ?? '', driverId: round?.driverId ?? null, partyIds: round?.partyIds ?? []},
    save: body => (round ? update.mutateAsync({params: {id: round.id}, body}) : create.mutateAsync({body})),
    refusals: {round_exists: 'name', not_a_driver: 'driverId'},
    onSaved: leave,
  });
  const release = useLeaveGuard(form.dirty);

  function leave() {
    release();
    goBack();
  }

  async function askToDelete({id, name}: Round) {
    const question = {title: t('deleteTitle', {name}), message: t('deleteEffect'), confirmLabel: t('delete')};
    if (await confirm({...question, danger: true})) remove.mutate({params: {id}});
  }

  return (
    <Screen
      title={t(round ? 'edit' : 'new')}
      headerRight={round && <IconButton icon="delete-outline" label={t('delete')} onPress={() => askToDelete(round)} />}
      footer={<SaveButton form={form} />}>
      <RoundStops round={round} {...form.field('partyIds')}>
        <TextField label={t('name')} autoCapitalize="words" {...form.field('name')} />
        <DriverField round={round} {...form.field('driverId')} />
      </RoundStops>
    </Screen>
  );
}
