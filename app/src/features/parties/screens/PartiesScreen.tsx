import type {Party, PartyKind} from '@wdm/domain';
import {CellText, type TableColumn} from '../../../components/table';
import {Icon, ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {RecordsScreen} from '../../records/RecordsScreen';
import {useImportAction} from '../../records/useImportAction';

export const CustomersScreen = () => <PartiesScreen kind="customer" />;
export const SuppliersScreen = () => <PartiesScreen kind="supplier" />;

function PartiesScreen({kind}: {kind: PartyKind}) {
  const t = useStrings('parties');
  const navigation = useAppNavigation();
  const open = (party: Party) => navigation.navigate('PartyForm', {kind, partyId: party.id});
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
          onPress={() => open(party)}
        />
      )}
      table={{columns: usePartyColumns(), onOpen: open}}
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

function usePartyColumns(): TableColumn<Party>[] {
  const t = useStrings('parties');
  const {money} = useFormat();
  const figure = {width: 120, align: 'right', onlyIfUsed: true} as const;
  return [
    {title: t('name'), width: 200, grow: 1, cell: party => <CellText weight="medium">{party.name}</CellText>},
    {title: t('code'), width: 120, cell: party => party.code},
    {title: t('column.phone'), width: 150, onlyIfUsed: true, cell: party => party.phone},
    {title: t('address'), width: 180, grow: 1, givesWay: 2, onlyIfUsed: true, cell: party => party.address},
    {title: t('column.round'), width: 120, givesWay: 3, onlyIfUsed: true, cell: party => party.roundName},
    {...figure, title: t('column.terms'), givesWay: 1, cell: party => party.paymentTermsDays?.toString()},
    {
      ...figure,
      title: t('column.creditLimit'),
      givesWay: 4,
      cell: party => party.creditLimit && money(party.creditLimit),
    },
  ];
}
