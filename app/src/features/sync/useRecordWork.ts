import type {Order} from '@wdm/domain';
import {useRef} from 'react';
import {draftOf} from '../../services/queue/drafts';
import type {Work} from '../../services/queue/entries';
import {useUser} from '../../store/session';
import {findPlace} from '../../services/findPlace';
import {queue, stored} from './queue';

const WITH_PLACE: Work['kind'][] = ['accept', 'start', 'delivery'];

/** Queues a driver's work, or puts it in place of a refused entry. True once it is on disk. */
export function useRecordWork() {
  const user = useUser();
  const saving = useRef(false);
  return async (order: Order, work: Work, replacesEntryId?: string): Promise<boolean> => {
    // A second tap can land before the first has changed the screen.
    if (saving.current) return false;
    saving.current = true;
    const draft = draftOf(work, order, user);
    const saved = await stored(
      replacesEntryId
        ? queue.sendAgain(replacesEntryId, draft)
        : queue.add(draft, WITH_PLACE.includes(work.kind) ? findPlace() : undefined),
    );
    saving.current = false;
    return saved;
  };
}
