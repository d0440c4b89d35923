import type {PartyProduct} from '@wdm/domain';
import {useState} from 'react';
import {Loaded, PagedList, Screen} from '../../../components/common';
import {PickerSheet, SearchField} from '../../../components/form';
import {ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useSearch} from '../../records/useSearch';
import {OwnPriceSheet} from '../components/OwnPriceSheet';

function usePartyProducts(partyId: string, ownPrice: 'true' | 'false') {
  const search = useSearch();
  const input = {params: {id: partyId}, query: {ownPrice, q: search.q}};
  return {search, products: usePagedQuery('listPartyProducts', input, {keepPrevious: true})};
}

export function PartyPricesScreen() {
  const t = useStrings('parties');
  const format = useFormat();
  const {partyId} = useParams<'PartyPrices'>();
  const party = useApiQuery('getParty', {params: {id: partyId}});
  const {search, products} = usePartyProducts(partyId, 'true');
  const [picking, setPicking] = useState(false);
  const [editing, setEditing] = useState<PartyProduct | null>(null);
  const kind = party.data?.kind ?? 'customer';

  const renderItem = (product: PartyProduct) => (
    <ListRow
      title={product.name}
      subtitle={`${product.unit} · ${t('salePrice', {price: format.money(product.salePrice)})}`}
      trailing={<Text weight="bold">{format.money(product.ownPrice ?? product.salePrice)}</Text>}
      onPress={() => setEditing(product)}
    />
  );
  return (
    <Screen
      title={t(`${kind}.prices`)}
      subtitle={party.data?.name}
      addAction={party.data && {label: t('addPrice'), onPress: () => setPicking(true)}}>
      <SearchField {...search.field} />
      <Loaded query={party}>
        {() => (
          <PagedList
            look="rows"
            source={products}
            renderItem={renderItem}
            empty={search.noMatches ?? {icon: 'sell', title: t(`${kind}.noPrices`), hint: t(`${kind}.noPricesHint`)}}
          />
        )}
      </Loaded>
      {picking && <UnpricedPicker partyId={partyId} onPick={setEditing} onClose={() => setPicking(false)} />}
      {editing && <OwnPriceSheet partyId={partyId} kind={kind} product={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

interface UnpricedPickerProps {
  partyId: string;
  onPick: (product: PartyProduct) => void;
  onClose: () => void;
}

function UnpricedPicker({partyId, onPick, onClose}: UnpricedPickerProps) {
  const t = useStrings('parties');
  const format = useFormat();
  const {search, products} = usePartyProducts(partyId, 'false');
  return (
    <PickerSheet
      title={t('product')}
      source={products}
      search={search.field}
      describe={product => ({title: product.name, subtitle: product.sku, value: format.money(product.salePrice)})}
      empty={{icon: 'inventory-2', title: t('noProductsLeft')}}
      onPick={product => {
        onClose();
        onPick(product);
      }}
      onClose={onClose}
    />
  );
}
