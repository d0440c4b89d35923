import {queryOptions} from '@tanstack/react-query';
import type {Order, Page} from '@wdm/domain';
import {create} from 'zustand';
import {callApi} from './api';
import {keepOnlyOrders, keepOrder, readKeptOrders} from './keptOrders';
import {queryClient} from './queryClient';
import type {Entry} from './queue/entries';
import {lessReturned, withAnswer} from './queue/withPendingWork';

/** How many delivered orders a return can be taken from without a signal. */
const KEPT_DELIVERED = 50;

/** True while the day's orders could not be written to the phone, so would be gone after a restart. */
export const useKeepingFailed = create(() => false);

async function fetchDeliveries(): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Order> = await callApi('listDeliveries', {query: {limit: 200, cursor}});
    orders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const delivered = await callApi('listDeliveries', {query: {delivered: 'true', limit: KEPT_DELIVERED}});
  // An order delivered between the two requests is in both.
  return [...new Map([...orders, ...delivered.items].map(order => [order.id, order])).values()];
}

/** Every open delivery and the latest delivered ones, whole, as the server last gave them. */
export const deliveriesQuery = (driverId: string) =>
  queryOptions({
    queryKey: ['deliveries', driverId],
    // The shared persister writes a query as one value, and hides a failed write.
    persister: undefined,
    // Socket events and the queue refresh it. Opening a screen need not download the day again.
    staleTime: 60_000,
    refetchOnReconnect: 'always',
    queryFn: async ({signal}) => {
      const orders = await fetchDeliveries();
      if (signal.aborted) return orders;
      await keepOnlyOrders(driverId, orders).then(
        () => useKeepingFailed.setState(false),
        () => useKeepingFailed.setState(true),
      );
      return orders;
    },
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
  const after = entry.kind === 'return' ? lessReturned(before, entry) : withAnswer(before, answer);
  for (const order of after.filter(each => !before.includes(each))) {
    // A full disk must not keep a sent entry in the queue: removing it is what makes room.
    await keepOrder(entry.userId, order).catch(() => useKeepingFailed.setState(true));
  }
  queryClient.setQueryData(queryKey, orders => orders && after);
}
