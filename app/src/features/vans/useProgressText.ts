import type {VanSummary} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';

/** Counts orders while a van is loaded, and stops once it has left. */
export function useProgressText() {
  const t = useStrings('vans');
  const format = useFormat();
  return (van: VanSummary): string => {
    const {state, stopCount: count, lastDeliveredAt} = van;
    if (count === 0) return t('move.free');
    if (state === 'to_close' || state === 'done') return t('progress.allDone', {count});
    if (state !== 'on_the_road') return t('progress.loaded', {done: van.ordersLoaded, count: van.orderCount});
    const delivered = t('progress.delivered', {done: van.stopsDone, count});
    return lastDeliveredAt ? `${delivered} · ${t('progress.lastAt', {time: format.time(lastDeliveredAt)})}` : delivered;
  };
}
