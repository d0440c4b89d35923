import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {watchNetwork} from '../platform/network';
import {setOnline, useConnection} from '../store/connection';
import {callApi} from './api';

const PROBE_EVERY_MS = 3000;

// Any answer, or the lack of one, updates the connection store.
const probe = () => callApi('health', {}).catch(() => undefined);

/** Keeps the connection store true, and has lists refetch when the connection or the app comes back. */
export function watchConnection(serverUrl: string): () => void {
  let hasNetwork = true;
  const probeIfOffline = () => hasNetwork && !useConnection.getState().online && probe();
  const stopNetwork = watchNetwork(`${serverUrl}/health`, connected => {
    hasNetwork = connected;
    if (!connected) setOnline(false);
    probeIfOffline();
  });
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  const report = () => onlineManager.setOnline(useConnection.getState().online);
  const stopStore = useConnection.subscribe(report);
  report();
  return () => {
    stopNetwork();
    stopStore();
    clearInterval(timer);
    appState.remove();
  };
}
