import type {Order} from '@wdm/domain';
import {useRef} from 'react';
import {findPlace} from '../../services/findPlace';
import {draftOf} from '../../services/queue/drafts';
import type {Work} from '../../services/queue/entries';
import {useUser} from '../../store/session';
import {queue, stored} from '../sync/queue';

const WITH_PLACE: Work['kind'][] = ['accept', 'start', 'delivery'];

export interface OrderWork {
  order: Order;
  work: Work;
  /** A refused entry whose place it takes. */
  replacesEntryId?: string;
}

/** Queues what a driver did at one moment, as one entry for each order. True once all of it is on disk. */
export function useRecordWork() {
  const user = useUser();
  const saving = useRef(false);
  // If storage runs out halfway, the next try adds only the rest.
  const savedOrderIds = useRef(new Set<string>());

  async function save(all: OrderWork[]) {
    const place = all.some(({work}) => WITH_PLACE.includes(work.kind)) ? findPlace() : undefined;
    for (const {order, work, replacesEntryId} of all) {
      if (savedOrderIds.current.has(order.id)) continue;
      const draft = draftOf(work, order, user);
      await (replacesEntryId ? queue.sendAgain(replacesEntryId, draft) : queue.add(draft, place));
      savedOrderIds.current.add(order.id);
    }
    savedOrderIds.current.clear();
  }

  return async (all: OrderWork[]): Promise<boolean> => {
    // A second tap can land before the first has changed the screen.
    if (saving.current) return false;
    saving.current = true;
    const saved = await stored(save(all));
    saving.current = false;
    return saved;
  };
}
