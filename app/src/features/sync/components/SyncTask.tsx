import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {keepAppForOfflineStart} from '../../../platform/offlineStart';
import {useQueueState} from '../../../store/queue';
import {useUser} from '../../../store/session';
import {deliveriesQuery, restoreDeliveries, useReviewNews} from '../../../services/deliveriesQuery';
import {queue, sendNow, stored} from '../queue';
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
  const loaded = useQueueState(state => state.loaded);
  // With nothing waiting too: a restored server needs what was sent before.
  useEffect(() => {
    if (loaded) sendNow();
  }, [loaded]);
  const news = useReviewNews();
  useEffect(() => {
    if (!news) return;
    stored(queue.endReviews(news));
    // Either clock can jump ahead, and a copy that is dropped cannot be had again.
    queue.dropExpiredCopies(Math.min(Date.parse(news.now), Date.now())).catch(() => undefined);
  }, [news]);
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
