import {useMemo} from 'react';
import {create} from 'zustand';
import type {Entry} from '../services/queue/entries';
import type {QueueState} from '../services/queue/entryStore';
import {useSession, useUser} from './session';

/** What the queue holds, for every user of this phone. Only the queue writes it. */
export const useQueueState = create<QueueState & {loaded: boolean}>(() => ({
  entries: [],
  unreadable: 0,
  loaded: false,
}));

export function useMyEntries(): Entry[] {
  const {id} = useUser();
  const entries = useQueueState(state => state.entries);
  return useMemo(() => entries.filter(entry => entry.userId === id), [entries, id]);
}

const isUnsent = (entry: Entry) => entry.userId === useSession.getState().user?.id && !entry.setAside;

export const unsentCount = () => useQueueState.getState().entries.filter(isUnsent).length;
export const useUnsentCount = () => useQueueState(unsentCount);
