import {partyInput, type Party, type PartyKind} from '@wdm/domain';
import {Screen} from '../../../components/common';
import {CheckField, FoldedFields, NumberField, TextField, useLeaveGuard} from '../../../components/form';
import {Card, Icon, ListRow} from '../../../components/ui';
import {RoundField} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {useSettings} from '../../../store/settings';
import {ArchiveButton} from '../../records/ArchiveButton';
import {EditScreen} from '../../records/EditScreen';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';

const DETAILS = ['deliveryInstructions', 'taxId', 'taxExempt'] as const;

export function PartyFormScreen() {
  const t = useStrings('parties');
  const params = useParams<'PartyForm'>();
  const partyId = params?.partyId ?? '';
  const kind = params?.kind === 'supplier' ? 'supplier' : 'customer';
  const query = useApiQuery('getParty', {params: {id: partyId}}, {enabled: partyId !== ''});
  return (
    <EditScreen title={t(`${kind}.edit`)} isNew={!partyId} query={query}>
      {party => <PartyForm party={party} kind={party?.kind ?? kind} />}
    </EditScreen>
  );
}

function PartyForm({party, kind}: {party?: Party; kind: PartyKind}) {
  const t = useStrings('parties');
  const {paymentTermsDays} = useSettings();
  const navigation = useAppNavigation();
  const create = useApiMutation('createParty', QUIET);
  const update = useApiMutation('updateParty', QUIET);
  const form = useRecordForm({
    schema: partyInput,
    initialValues: {
      name: party?.name ?? '',
      code: party?.code ?? '',
      address: party?.address ?? '',
      phone: party?.phone ?? '',
      paymentTermsDays: String(party?.paymentTermsDays ?? ''),
      creditLimit: party?.creditLimit ?? '',
      deliveryInstructions: party?.deliveryInstructions ?? '',
      roundId: party?.roundId ?? null,
      taxId: party?.taxId ?? '',
      taxExempt: party?.taxExempt ?? false,
    },
    toInput: values => ({
      ...values,
      kind,
      paymentTermsDays: values.paymentTermsDays ? Number(values.paymentTermsDays) : null,
      creditLimit: values.creditLimit || null,
    }),
    save: body => (party ? update.mutateAsync({params: {id: party.id}, body}) : create.mutateAsync({body})),
    refusals: {party_code_taken: 'code', amount_decimals: 'creditLimit'},
    onSaved: () => {
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);

  return (
    <Screen scroll title={t(`${kind}.${party ? 'edit' : 'new'}`)} footer={<SaveButton form={form} />}>
      {party && (
        <Card onPress={() => navigation.navigate('PartyPrices', {partyId: party.id})}>
          <ListRow
            icon="sell"
            title={t(`${kind}.prices`)}
            subtitle={t(`${kind}.pricesHint`)}
            trailing={<Icon name="chevron-right" tone="muted" />}
          />
        </Card>
      )}
      <TextField label={t('name')} autoCapitalize="words" {...form.field('name')} />
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('code')}
      />
      <TextField label={t('address')} multiline {...form.field('address')} />
      <TextField label={t('phone')} keyboardType="phone-pad" {...form.field('phone')} />
      {kind === 'customer' && (
        <>
          <RoundField {...form.field('roundId')} />
          <NumberField
            label={t('terms')}
            hint={t('termsHint', {days: paymentTermsDays})}
            suffix={t('days')}
            kind="whole"
            {...form.field('paymentTermsDays')}
          />
          <NumberField
            label={t('creditLimit')}
            hint={t('creditLimitHint')}
            kind="amount"
            {...form.field('creditLimit')}
          />
        </>
      )}
      <FoldedFields
        title={t('details')}
        hint={t(`${kind}.detailsHint`)}
        inUse={DETAILS.some(name => form.values[name])}
        hasError={DETAILS.some(form.errorOf)}>
        {kind === 'customer' && (
          <TextField
            label={t('instructions')}
            hint={t('instructionsHint')}
            multiline
            {...form.field('deliveryInstructions')}
          />
        )}
        <TextField label={t('taxId')} autoCapitalize="characters" autoCorrect={false} {...form.field('taxId')} />
        {kind === 'customer' && <CheckField label={t('taxExempt')} {...form.field('taxExempt')} />}
      </FoldedFields>
      {party && (
        <ArchiveButton
          route="updateParty"
          record={party}
          consequence={t('archiveParty')}
          dirty={form.dirty}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
