import {useEffect} from 'react';
import {AppState} from 'react-native';
import {isWaiting} from '../../services/queue/entries';
import {useOnline} from '../../store/connection';
import {useMyEntries} from '../../store/queue';
import {sendNow} from './queue';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Sends when work is added and when the connection or the app comes back, and keeps trying for as long as any waits. */
export function useAutoSend() {
  const online = useOnline();
  const waiting = useMyEntries().filter(isWaiting);
  const waitingIds = waiting.map(entry => entry.id).join();

  useEffect(() => {
    if (!online || !waitingIds) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout>;
    async function sendThenWait(waitMs: number) {
      await sendNow();
      if (!stopped) timer = setTimeout(() => sendThenWait(Math.min(waitMs * 2, LONGEST_RETRY_MS)), waitMs);
    }
    sendThenWait(FIRST_RETRY_MS);
    const appState = AppState.addEventListener('change', state => state === 'active' && sendNow());
    return () => {
      stopped = true;
      clearTimeout(timer);
      appState.remove();
    };
  }, [online, waitingIds]);
}
