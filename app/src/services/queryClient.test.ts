import {QueryObserver} from '@tanstack/react-query';
import {queryClient, refreshQueries} from './queryClient';

test('a refresh does not put off a query that is asked by the clock', async () => {
  jest.useFakeTimers();
  const queryFn = jest.fn(async () => 'well');
  const byTheClock = {staleTime: 'static', refetchInterval: 60_000, persister: undefined} as const;
  const stop = new QueryObserver(queryClient, {queryKey: ['status'], queryFn, ...byTheClock}).subscribe(() => {});

  await jest.advanceTimersByTimeAsync(59_000);
  await refreshQueries();
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(queryFn).toHaveBeenCalledTimes(2);

  stop();
  queryClient.clear();
  jest.useRealTimers();
});
