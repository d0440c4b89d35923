import {OLDEST_APP_HEADER} from '@wdm/domain';
import {create} from 'zustand';
import {isOutdated} from '../platform/appVersion';
import {useConnection} from '../store/connection';
import {onForeground} from '../utils/onForeground';
import {http, requestFor} from './api';

const CHECK_EVERY_MS = 15 * 60_000;

/** Only ever leads to a notice. An old app goes on working, so that its queue is always sent. */
export const useOutdated = create(() => false);

const askOldestApp = async () => (await http.request(requestFor('health', {}))).headers[OLDEST_APP_HEADER];

export const checkForUpdate = () =>
  isOutdated(askOldestApp).then(
    outdated => useOutdated.setState(outdated, true),
    () => undefined,
  );

export function watchForUpdates(): () => void {
  checkForUpdate();
  const timer = setInterval(checkForUpdate, CHECK_EVERY_MS);
  const stopWaking = onForeground(checkForUpdate);
  const stopWatching = useConnection.subscribe(({online}) => online && checkForUpdate());
  return () => {
    clearInterval(timer);
    stopWaking();
    stopWatching();
  };
}
