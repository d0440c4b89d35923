import type {PartyProduct} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, Sheet} from '../../../components/common';
import {SearchField, Stepper} from '../../../components/form';
import {Button, Chips, Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';
import {lineOf, newLine, withLine} from './formValues';
import {toLineProduct} from './loadValues';
import type {OrderFormState} from './useOrderForm';

/** Stays open, so that a whole phone order is taken in one go. */
export function ProductPicker({
  state: {form, type, changeLines},
  onClose,
}: {
  state: OrderFormState;
  onClose: () => void;
}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const format = useFormat();
  const {partyId, lines} = form.values;
  const [search, setSearch] = useState('');
  const [pricedOnly, setPricedOnly] = useState(type === 'purchase');
  const q = useDebounced(search) || undefined;
  const products = usePagedQuery(
    'listPartyProducts',
    {params: {id: partyId}, query: {q, ownPrice: pricedOnly ? 'true' : undefined}},
    {keepPrevious: true},
  );

  function row(product: PartyProduct) {
    const line = lineOf(lines, product.id) ?? newLine(toLineProduct(product), '0');
    return (
      <Row style={styles.row}>
        <Column grow gap="none">
          <Text>{product.name}</Text>
          <Text size="small" tone="muted">
            {product.price === null ? t('noPrice') : `${format.money(product.price)} / ${product.unit}`} ·{' '}
            {t('inStock', {qty: format.qty(product.stockOnHand)})}
          </Text>
        </Column>
        <Stepper
          name={product.name}
          value={line.qty}
          onChange={qty => changeLines(all => withLine(all, {...line, qty}))}
        />
      </Row>
    );
  }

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
        source={products}
        renderItem={row}
        empty={{
          icon: 'search-off',
          ...nothingFound,
          action: pricedOnly ? {label: t('allProducts'), onPress: () => setPricedOnly(false)} : undefined,
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.sm},
});
