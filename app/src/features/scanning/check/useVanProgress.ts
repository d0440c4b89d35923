import {dayOf, nextToCheck, type Order} from '@wdm/domain';
import {useApiQuery} from '../../../services/queries';
import {useToday} from '../../../utils/useToday';

/** The van that an order is being loaded on, its stop there, and the order to check after it. Null without a van. */
export function useVanProgress(order: Order) {
  const driverId = order.plannedDriverId ?? undefined;
  const params = {day: dayOf(order, useToday())};
  const van = useApiQuery('getDay', {params, query: {driverId}}, {enabled: driverId !== undefined}).data?.vans[0];
  const stop = van?.stops.find(({orderIds}) => orderIds.includes(order.id));
  const rest = van?.stops.map(each => ({...each, orders: each.orders.filter(({id}) => id !== order.id)}));
  const nextOrderId = nextToCheck({stops: rest ?? []})?.order.id;

  // Fetched ahead, so that the next check opens at once.
  const next = {params: {id: nextOrderId ?? ''}};
  useApiQuery('getOrder', next, {enabled: nextOrderId !== undefined});
  useApiQuery('listOrderCodes', next, {enabled: nextOrderId !== undefined});

  return driverId && van && stop ? {van, stop: stop.stop, nextOrderId} : null;
}

export type VanProgress = ReturnType<typeof useVanProgress>;
