import {searchText, type PartyProduct} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Sheet} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useDebounced} from '../../../utils/useDebounced';
import {ProductRow} from './ProductRow';
import type {OrderFormState} from './useOrderForm';

/** Stays open, so that a whole phone order is taken in one go. The customer's usual products come first. */
export function ProductPicker({state, onClose}: {state: OrderFormState; onClose: () => void}) {
  const {form, type, guide} = state;
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const {partyId} = form.values;
  const [search, setSearch] = useState('');
  const [pricedOnly, setPricedOnly] = useState(type === 'purchase');
  const q = useDebounced(search) || undefined;
  const products = usePagedQuery(
    'listPartyProducts',
    {params: {id: partyId}, query: {q, ownPrice: pricedOnly ? 'true' : undefined}},
    {keepPrevious: true},
  );

  const words = searchText(q ?? '').split(' ');
  const matches = ({name, sku}: PartyProduct) => words.every(word => searchText(`${name} ${sku}`).includes(word));
  const usual = guide?.usual.filter(matches) ?? [];
  const isUsual = new Set(usual.map(product => product.id));
  const items = products.items && [...usual, ...products.items.filter(product => !isUsual.has(product.id))];

  const nothingFound = q
    ? {title: tc('noMatches'), hint: tc('noMatchesHint')}
    : {title: t(pricedOnly ? 'noSupplierPrices' : 'noProducts'), hint: pricedOnly ? undefined : t('noProductsHint')};

  return (
    <Sheet
      fill
      title={t('addProducts')}
      onClose={onClose}
      footer={<Button large label={tc('done')} onPress={onClose} />}>
      <SearchField label={t('searchProducts')} value={search} onChange={setSearch} />
      {type === 'purchase' && (
        <Chips
          label={t('addProducts')}
          options={[
            {value: true, label: t('supplierPriced')},
            {value: false, label: t('allProducts')},
          ]}
          value={pricedOnly}
          onChange={setPricedOnly}
        />
      )}
      <PagedList
        look="rows"
        source={{...products, items}}
        renderItem={product => <ProductRow state={state} product={product} />}
        empty={{
          icon: 'search-off',
          ...nothingFound,
          action: pricedOnly ? {label: t('allProducts'), onPress: () => setPricedOnly(false)} : undefined,
        }}
      />
    </Sheet>
  );
}
