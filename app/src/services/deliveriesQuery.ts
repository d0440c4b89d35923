import {queryOptions} from '@tanstack/react-query';
import {amountField, type Delivery, type DeliveryChanges, type Order} from '@wdm/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {useQueueState} from '../store/queue';
import {callApi} from './api';
import {fetchDeliveryChanges} from './fetchDeliveryChanges';
import {keepOnlyOrders, keepOrder, readKeptOrders} from './keptOrders';
import {queryClient} from './queryClient';
import {isWithManager, type Entry} from './queue/entries';
import {withAnswer} from './queue/withPendingWork';
import {storedState} from './storedValues';

/** True while the day's orders could not be written to the phone, so would be gone after a restart. */
export const useKeepingFailed = create(() => false);

/** What the server last said of the deliveries in review, and its time. */
export const useReviewNews = create<Pick<DeliveryChanges, 'reviews' | 'now'> | null>(() => null);

/** By driver: the cash to hand in for orders that have left the phone. */
export const useOtherCash = create(
  persist<Record<string, string>>(() => ({}), storedState('otherCash', z.record(z.string(), amountField))),
);

const keyOf = (driverId: string) => ['deliveries', driverId];

async function refreshDeliveries(driverId: string, signal: AbortSignal): Promise<Delivery[]> {
  const kept =
    queryClient.getQueryData<Delivery[]>(keyOf(driverId)) ?? (await readKeptOrders(driverId).catch(() => []));
  const inReview = useQueueState.getState().entries.filter(isWithManager);
  const {
    orders,
    otherCash = '0',
    ...news
  } = await fetchDeliveryChanges(
    kept ?? [],
    inReview.map(entry => entry.orderId),
    query => callApi('listDeliveryChanges', {query}),
  );
  if (signal.aborted) return orders;
  await keepOnlyOrders(driverId, orders).then(
    () => useKeepingFailed.setState(false),
    () => useKeepingFailed.setState(true),
  );
  if (otherCash !== (useOtherCash.getState()[driverId] ?? '0')) useOtherCash.setState({[driverId]: otherCash});
  useReviewNews.setState(news, true);
  return orders;
}

/** Every open delivery and the latest finished ones, whole, as the server last gave them. */
export const deliveriesQuery = (driverId: string) =>
  queryOptions({
    queryKey: keyOf(driverId),
    // The shared persister writes a query as one value, and hides a failed write.
    persister: undefined,
    // Socket events and the queue refresh it. Opening a screen need not ask again.
    staleTime: 60_000,
    refetchOnReconnect: 'always',
    queryFn: ({signal}) => refreshDeliveries(driverId, signal),
  });

export async function restoreDeliveries(driverId: string) {
  const kept = await readKeptOrders(driverId);
  queryClient.setQueryData(deliveriesQuery(driverId).queryKey, fetched => fetched ?? kept, {updatedAt: 0});
}

/** Takes the answer to an entry into the kept orders, so that a signal lost right now cannot reopen a delivery. */
export async function keepAnswer(entry: Entry, answer: Order) {
  const {queryKey} = deliveriesQuery(entry.userId);
  // A list that is still on its way was read before this entry arrived.
  await queryClient.cancelQueries({queryKey});
  const before = queryClient.getQueryData(queryKey) ?? [];
  const after = withAnswer(before, entry, answer);
  for (const order of after.filter(each => !before.includes(each))) {
    // A full disk must not keep a sent entry in the queue: removing it is what makes room.
    await keepOrder(entry.userId, order).catch(() => useKeepingFailed.setState(true));
  }
  queryClient.setQueryData(queryKey, orders => orders && after);
}
