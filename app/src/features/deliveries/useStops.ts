import type {Delivery} from '@wdm/domain';
import {create} from 'zustand';
import {useOtherCash} from '../../services/deliveriesQuery';
import {useMyEntries} from '../../store/queue';
import {useUser} from '../../store/session';
import {useSettings} from '../../store/settings';
import {useToday} from '../../utils/useToday';
import {cashInHand} from './doorMoney';
import {stopsOf, workingDay, type StopOrders} from './stops';
import {useDeliveries} from './useDeliveries';

const useCalendar = () => ({today: useToday(), timeZone: useSettings().timeZone});

export function useWorkingDay() {
  const {data, ...query} = useDeliveries();
  const entries = useMyEntries();
  const calendar = useCalendar();
  return {...query, day: data && workingDay(data, entries, calendar)};
}

export function useCashInHand(): string {
  const driverId = useUser().id;
  const otherCash = useOtherCash(cash => cash[driverId] ?? '0');
  return cashInHand(useDeliveries().data ?? [], useMyEntries(), otherCash, useSettings().currency);
}

/** The order, and those that share its stop. */
export function useStopOrders(order: Delivery): StopOrders {
  const stops = stopsOf(useDeliveries().data ?? [], useMyEntries(), useCalendar());
  return stops.find(stop => stop.orders.some(({id}) => id === order.id))?.orders ?? [order];
}

/** An order of the stop that was signed for last. */
export const useLastDrop = create<{orderId?: string}>(() => ({}));
