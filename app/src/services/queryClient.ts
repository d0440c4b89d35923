import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {notifyManager, QueryClient, type Query, type QueryKey} from '@tanstack/react-query';
import type {ApiError} from './ApiError';
import {readCachedAnswer, writeCachedAnswer} from './cachedAnswer';
import {CACHE_PREFIX, cacheStorage} from './cacheStorage';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const DAY_MS = 24 * 3600_000;

// Every pause in typing is a query of its own, and none is worth the disk.
const isSearch = (key: QueryKey) => Boolean((key[1] as {query?: {q?: string}} | undefined)?.query?.q);

const createPersister = (refetchOnRestore: 'always' | false) =>
  experimental_createQueryPersister({
    storage: cacheStorage,
    prefix: CACHE_PREFIX,
    maxAge: 14 * DAY_MS,
    refetchOnRestore,
    filters: {predicate: query => !isSearch(query.queryKey)},
    serialize: writeCachedAnswer,
    deserialize: readCachedAnswer,
  });

export const persister = createPersister('always');

// Everything is refreshed once the socket has connected. What is restored before that need not be asked for twice.
const startPersister = createPersister(false);
let hasRefreshed = false;

// Answers that arrive together are drawn together.
const notifications: (() => void)[] = [];
notifyManager.setScheduler(notify => {
  notifications.push(notify);
  setTimeout(() => notifications.splice(0).forEach(each => each()));
});

// With `always`, a request made offline fails at once, instead of waiting unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      gcTime: DAY_MS,
      persister: (...query) => (hasRefreshed ? persister : startPersister).persisterFn(...query),
    },
    mutations: {networkMode: 'always'},
  },
});

async function refresh(isWanted: (query: Query) => boolean) {
  hasRefreshed = true;
  // A first load in flight is joined, not restarted, and its answer may be from before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({fetchStatus: 'fetching', predicate: query => query.state.data === undefined});
  // Marking a query that is asked by the clock would start its wait again.
  await queryClient.invalidateQueries({predicate: query => !query.isStatic() && isWanted(query)});
  await queryClient.invalidateQueries({predicate: query => firstLoads.includes(query) && isWanted(query)});
}

/** Refetches what is on screen, and marks the rest stale. */
export const refreshQueries = () => refresh(() => true);

/** Leaves alone what could not be loaded, which has its own button. */
export const refreshAnswers = () => refresh(query => query.state.status !== 'error');

export async function forgetCachedData() {
  queryClient.clear();
  await cacheStorage.clear();
}
