import {AppState} from 'react-native';

/** Calls `handler` each time the user comes back to the app, until the returned function is called. */
export function onForeground(handler: () => unknown): () => void {
  const watcher = AppState.addEventListener('change', state => state === 'active' && handler());
  return () => watcher.remove();
}
