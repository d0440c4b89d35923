import {Loaded} from '../../../components/common';
import {useApiQuery} from '../../../services/queries';
import {OrderDetail} from './OrderDetail';

/** An order beside a desk's list. */
export function OrderPane({orderId, onOpenOrder}: {orderId: string; onOpenOrder: (orderId: string) => void}) {
  const query = useApiQuery('getOrder', {params: {id: orderId}});
  return (
    <Loaded query={query}>
      {order => <OrderDetail order={order} onRefresh={query.refetch} onOpenOrder={onOpenOrder} />}
    </Loaded>
  );
}
