import {type Product} from '@wdm/domain';
import {flagOf, StockFlag} from '../../../components/common/StockFlag';
import {CellText, type TableColumn} from '../../../components/table';
import {Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {LabelsButton} from '../components/LabelsButton';
import {RecordsScreen} from '../../records/RecordsScreen';
import {useImportAction} from '../../records/useImportAction';

export function ProductsScreen() {
  const t = useStrings('products');
  const navigation = useAppNavigation();
  const open = (product: Product) => navigation.navigate('Product', {productId: product.id});
  return (
    <RecordsScreen
      title={t('products')}
      headerRight={<LabelsButton />}
      route="listProducts"
      searchLabel={t('searchProducts')}
      renderItem={product => <ProductRow product={product} onPress={() => open(product)} />}
      table={{columns: useProductColumns(), onOpen: open}}
      empty={{
        icon: 'inventory-2',
        title: t('noProducts'),
        hint: t('noProductsHint'),
        action: useImportAction('products'),
      }}
      add={{label: t('newProduct'), onPress: () => navigation.navigate('ProductForm', {})}}
    />
  );
}

const STOCK_TONES = {negative: 'danger', oversold: 'danger', low: 'warning', inStock: 'muted'} as const;

function useProductColumns(): TableColumn<Product>[] {
  const t = useStrings('products');
  const format = useFormat();
  return [
    {title: t('name'), width: 200, grow: 1, cell: product => <CellText weight="medium">{product.name}</CellText>},
    {title: t('sku'), width: 130, cell: product => product.sku},
    {title: t('barcode'), width: 150, givesWay: 1, onlyIfUsed: true, cell: product => product.barcode},
    {title: t('column.shelf'), width: 90, givesWay: 2, onlyIfUsed: true, cell: product => product.shelf},
    {title: t('salePrice'), width: 110, align: 'right', cell: product => format.money(product.salePrice)},
    {
      title: t('column.onHand'),
      width: 130,
      align: 'right',
      cell: product => format.qty(product.stockOnHand, product.unit),
    },
    {
      title: t('column.flag'),
      width: 150,
      onlyIfUsed: true,
      cell: product => flagOf(product) && <StockFlag flag={flagOf(product)} />,
    },
  ];
}

function ProductRow({product, onPress}: {product: Product; onPress: () => void}) {
  const t = useStrings('products');
  const format = useFormat();
  const state = flagOf(product) ?? 'inStock';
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
      onPress={onPress}
    />
  );
}
