import {notifyManager} from '@tanstack/react-query';
import {isDelivered, type Day, type Van, type VanStop} from '@wdm/domain';
import {useRef, useState} from 'react';
import {movedTo} from '../../components/common/SortableList';
import {useApiMutation} from '../../services/queries';

export const unfinishedOrderIds = (stops: readonly VanStop[]): string[] =>
  stops.flatMap(stop => stop.orders).flatMap(order => (isDelivered(order) ? [] : order.id));

/** A van's stops. A move shows at once, and moves made in quick succession are saved one after another. */
export function useStopOrder(day: Day, van: Van, reload: () => Promise<unknown>) {
  const plan = useApiMutation('planVan');
  const [unsaved, setUnsaved] = useState<string[]>([]);
  const saving = useRef<Promise<unknown>>(Promise.resolve());

  const rank = ({partyId}: VanStop) => (unsaved.includes(partyId) ? unsaved.indexOf(partyId) : unsaved.length);
  const stops = [...van.stops].sort((a, b) => rank(a) - rank(b)).map((stop, index) => ({...stop, stop: index + 1}));

  function move(partyId: string, to: number) {
    const partyIds = movedTo(
      stops.map(stop => stop.partyId),
      partyId,
      to,
    );
    setUnsaved(partyIds);
    // In turn after the reloaded van is drawn. Any sooner, the old order would flash back under the finger.
    const settle = () => notifyManager.schedule(() => setUnsaved(latest => (latest === partyIds ? [] : latest)));
    // The mutation shows its own failure, and the stops then fall back to the saved order.
    saving.current = saving.current
      .then(() => plan.mutateAsync({params: {day, driverId: van.driverId ?? ''}, body: {partyIds, orderOnly: true}}))
      .then(reload)
      .then(settle, settle);
  }

  return {stops, move};
}
