import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {keepAppForOfflineStart} from '../../../platform/offlineStart';
import {useUser} from '../../../store/session';
import {deliveriesQuery, restoreDeliveries} from '../../../services/deliveriesQuery';
import {queue, stored} from '../queue';
import {useAutoSend} from '../useAutoSend';
import {HandOverSheet} from './HandOverSheet';

function DriverSync() {
  const {id} = useUser();
  useAutoSend();
  // Observed here, the day's orders are fetched ahead on every screen.
  useQuery(deliveriesQuery(id));
  useEffect(() => {
    stored(restoreDeliveries(id));
    keepAppForOfflineStart();
  }, [id]);
  return null;
}

export function SyncTask() {
  const {role} = useUser();
  useEffect(() => {
    stored(queue.load());
    // Another tab of the browser may have added or sent entries meanwhile.
    const appState = AppState.addEventListener('change', state => state === 'active' && stored(queue.load()));
    return () => appState.remove();
  }, []);
  if (role === 'driver') return <DriverSync />;
  return role === 'manager' ? <HandOverSheet /> : null;
}
