import {parseQty, type Product} from '@wdm/domain';
import {Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {LabelsButton} from '../components/LabelsButton';
import {RecordsScreen} from '../../records/RecordsScreen';

export function ProductsScreen() {
  const t = useStrings('products');
  const navigation = useAppNavigation();
  return (
    <RecordsScreen
      title={t('products')}
      headerRight={<LabelsButton />}
      route="listProducts"
      searchLabel={t('searchProducts')}
      renderItem={product => <ProductRow product={product} />}
      empty={{icon: 'inventory-2', title: t('noProducts'), hint: t('noProductsHint')}}
      add={{label: t('newProduct'), onPress: () => navigation.navigate('ProductForm', {})}}
    />
  );
}

const STOCK_TONES = {negative: 'danger', low: 'warning', inStock: 'muted'} as const;

function stockState(product: Product): keyof typeof STOCK_TONES {
  const [onHand, level] = [parseQty(product.stockOnHand), parseQty(product.lowStockLevel)];
  if (onHand < 0n) return 'negative';
  return level > 0n && onHand <= level ? 'low' : 'inStock';
}

function ProductRow({product}: {product: Product}) {
  const t = useStrings('products');
  const format = useFormat();
  const navigation = useAppNavigation();
  const state = stockState(product);
  return (
    <ListRow
      title={product.name}
      subtitle={product.sku}
      trailing={
        <Column gap="none" align="flex-end">
          <Text weight="medium">{format.money(product.salePrice)}</Text>
          <Text size="small" tone={STOCK_TONES[state]}>
            {t(state, {qty: format.qty(product.stockOnHand, product.unit)})}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate(product.archivedAt ? 'ProductForm' : 'Product', {productId: product.id})}
    />
  );
}
