import {useQuery} from '@tanstack/react-query';
import type {Delivery} from '@wdm/domain';
import {useMemo} from 'react';
import {useApiQuery} from '../../services/queries';
import {withPendingWork} from '../../services/queue/withPendingWork';
import {useMyEntries, useQueueState} from '../../store/queue';
import {useUser} from '../../store/session';
import {useSettings} from '../../store/settings';
import {deliveriesQuery} from '../../services/deliveriesQuery';

/** Undefined until the queue is read, so that a signed delivery never shows as open. */
function useWithPendingWork(orders: Delivery[] | undefined) {
  const entries = useMyEntries();
  const settings = useSettings();
  const loaded = useQueueState(state => state.loaded);
  return useMemo(
    () => (loaded ? orders && withPendingWork(orders, entries, settings) : undefined),
    [loaded, orders, entries, settings],
  );
}

/** The driver's orders, with the work that still waits on this phone. */
export function useDeliveries() {
  const user = useUser();
  const {data, error, refetch} = useQuery({...deliveriesQuery(user.id), enabled: user.role === 'driver'});
  return {data: useWithPendingWork(data), error, refetch};
}

/** One order: from the phone if it is kept there, else from the server. */
export function useDelivery(orderId: string) {
  const deliveries = useDeliveries();
  const isDriver = useUser().role === 'driver';
  const kept = deliveries.data?.find(order => order.id === orderId);
  const enabled = !kept && (!isDriver || Boolean(deliveries.data ?? deliveries.error));
  const {data, error, refetch} = useApiQuery('getOrder', {params: {id: orderId}}, {enabled});
  const fetched = useWithPendingWork(useMemo(() => data && [data], [data]))?.[0];
  return kept ? {...deliveries, data: kept} : {data: fetched, error, refetch};
}
