import {Loaded, Screen} from '../../../components/common';
import {statusKey} from '../../../components/order';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {OrderDetail} from '../detail/OrderDetail';

export function OrderScreen() {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const navigation = useAppNavigation();
  const query = useApiQuery('getOrder', {params: {id: useParams<'Order'>().orderId}});
  const order = query.data;
  return (
    <Screen wide title={order?.code ?? t('title')} subtitle={order && tc(statusKey(order))}>
      <Loaded query={query}>
        {loaded => (
          <OrderDetail
            key={loaded.id}
            order={loaded}
            onRefresh={query.refetch}
            onOpenOrder={orderId => navigation.push('Order', {orderId})}
          />
        )}
      </Loaded>
    </Screen>
  );
}
