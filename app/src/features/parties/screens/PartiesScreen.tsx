import type {PartyKind} from '@wdm/domain';
import {Icon, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {RecordsScreen} from '../../records/RecordsScreen';
import {useImportAction} from '../../records/useImportAction';

export const CustomersScreen = () => <PartiesScreen kind="customer" />;
export const SuppliersScreen = () => <PartiesScreen kind="supplier" />;

function PartiesScreen({kind}: {kind: PartyKind}) {
  const t = useStrings('parties');
  const navigation = useAppNavigation();
  return (
    <RecordsScreen
      title={t(`${kind}.list`)}
      route="listParties"
      filter={{kind}}
      searchLabel={t('search')}
      renderItem={party => (
        <ListRow
          title={party.name}
          subtitle={[party.code, party.phone].filter(Boolean).join(' · ')}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => navigation.navigate('PartyForm', {kind, partyId: party.id})}
        />
      )}
      empty={{
        icon: kind === 'customer' ? 'storefront' : 'factory',
        title: t(`${kind}.none`),
        hint: t('noneHint'),
        action: useImportAction(`${kind}s`),
      }}
      add={{label: t(`${kind}.new`), onPress: () => navigation.navigate('PartyForm', {kind})}}
    />
  );
}
