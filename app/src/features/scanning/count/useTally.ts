import type {Order} from '@wdm/domain';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {toast} from '../../../components/common';
import {useUser} from '../../../store/session';
import {translate} from '../../../i18n';
import {openSavedCounts, type SavedCounts} from './savedCounts';
import {Tally} from './Tally';

const warnNotKept = () => toast.error(translate('scanning', 'check.notKept'));

/** The order's count, picked up where it was left. Null until the device has been read. */
export function useTally(order: Order): Tally | null {
  // Lines also carry live stock figures. Only a new revision may interrupt a count.
  const [{id, lines, revision}, setCountedOrder] = useState(order);
  if (revision !== order.revision) setCountedOrder(order);
  const userId = useUser().id;
  const [saved, setSaved] = useState<SavedCounts | null>(null);
  useEffect(() => {
    openSavedCounts(userId, id).then(setSaved, warnNotKept);
  }, [userId, id]);
  // When the order is amended meanwhile, the lines that remain keep their counts.
  return useMemo(
    () => saved && new Tally(lines, saved.all(), changes => saved.save(changes).catch(warnNotKept)),
    [saved, lines],
  );
}

/** Renders again only when this one value changes. */
export const useTallyValue = <Value>(tally: Tally, read: () => Value): Value =>
  useSyncExternalStore(tally.subscribe, read);
