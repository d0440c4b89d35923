import {useEffect} from 'react';
import type {Notifier} from '../../services/notifier/Notifier';
import {refreshQueries} from '../../services/queryClient';
import {useUser} from '../../store/session';
import {paced} from './paced';

export function useLiveUpdates(notifier: Notifier) {
  const {id} = useUser();
  useEffect(() => {
    const refresh = paced(refreshQueries);
    const stopListening = notifier.onMessage(refresh.ask);
    notifier.register(id);
    return () => {
      refresh.stop();
      stopListening();
      notifier.unregister();
    };
  }, [notifier, id]);
}
