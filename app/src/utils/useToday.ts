import {useSyncExternalStore} from 'react';
import {useFormat} from '../store/settings';

function everyMinute(look: () => void) {
  const timer = setInterval(look, 60_000);
  return () => clearInterval(timer);
}

/** The business's day. A screen left open overnight draws itself again, with or without a signal. */
export const useToday = () => useSyncExternalStore(everyMinute, useFormat().today);
