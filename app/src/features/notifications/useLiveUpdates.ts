import {useEffect} from 'react';
import type {Notifier} from '../../services/notifier/Notifier';
import {refreshAnswers, refreshQueries} from '../../services/queryClient';
import {useUser} from '../../store/session';
import {paced} from './paced';

const SOCKET_WAIT_MS = 1000;

export function useLiveUpdates(notifier: Notifier) {
  const {id} = useUser();
  useEffect(() => {
    const refresh = paced(refreshQueries);
    // The first screen shows stored answers until the first refresh, which must come without a socket too.
    const withoutSocket = setTimeout(refreshAnswers, SOCKET_WAIT_MS);
    const stopListening = notifier.onMessage(() => {
      clearTimeout(withoutSocket);
      refresh.ask();
    });
    notifier.register(id);
    return () => {
      clearTimeout(withoutSocket);
      refresh.stop();
      stopListening();
      notifier.unregister();
    };
  }, [notifier, id]);
}
