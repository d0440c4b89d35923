import {PagedList, Screen} from '../../../components/common';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {MovementRow} from '../../stock/components/MovementRow';
import {useFigureText} from '../useFigureText';

export function StockMovementsScreen() {
  const t = useStrings('stockReport');
  const reports = useStrings('reports');
  const navigation = useAppNavigation();
  const {productId, from, to} = useParams<'StockMovements'>();
  const product = useApiQuery('getProduct', {params: {id: productId}}).data;
  return (
    <Screen
      title={product?.name ?? reports('stock')}
      subtitle={useFigureText().period({from, to})}
      footer={
        <Button
          large
          variant="outline"
          label={t('openProduct')}
          onPress={() => navigation.push('Product', {productId})}
        />
      }>
      <PagedList
        look="rows"
        source={usePagedQuery('listStockMovements', {query: {productId, from, to}})}
        renderItem={movement => <MovementRow movement={movement} />}
        empty={{icon: 'swap-vert', title: t('noMovements')}}
      />
    </Screen>
  );
}
