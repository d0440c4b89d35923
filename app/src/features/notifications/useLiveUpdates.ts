import {useEffect} from 'react';
import type {Notifier} from '../../services/notifier/Notifier';
import {refreshQueries} from '../../services/queryClient';
import {useUser} from '../../store/session';

// One action raises several events, and a van that syncs raises dozens.
const GATHER_MS = 200;

export function useLiveUpdates(notifier: Notifier) {
  const {id} = useUser();
  useEffect(() => {
    let pending: ReturnType<typeof setTimeout> | undefined;
    const stopListening = notifier.onMessage(() => {
      pending ??= setTimeout(() => {
        pending = undefined;
        refreshQueries();
      }, GATHER_MS);
    });
    notifier.register(id);
    return () => {
      clearTimeout(pending);
      stopListening();
      notifier.unregister();
    };
  }, [notifier, id]);
}
