import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient, type QueryKey} from '@tanstack/react-query';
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

export const persister = experimental_createQueryPersister({
  storage: cacheStorage,
  prefix: CACHE_PREFIX,
  maxAge: 14 * DAY_MS,
  refetchOnRestore: 'always',
  filters: {predicate: query => !isSearch(query.queryKey)},
  serialize: writeCachedAnswer,
  deserialize: readCachedAnswer,
});

// With `always`, a request made offline fails at once, instead of waiting unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      gcTime: DAY_MS,
      persister: persister.persisterFn,
    },
    mutations: {networkMode: 'always'},
  },
});

/** Refetches what is on screen, and marks the rest stale. */
export async function refreshQueries() {
  // A first load in flight is joined, not restarted, and its answer may be from before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({fetchStatus: 'fetching', predicate: query => query.state.data === undefined});
  // Marking a query that is asked by the clock would start its wait again.
  await queryClient.invalidateQueries({predicate: query => !query.isStatic()});
  await queryClient.invalidateQueries({predicate: query => firstLoads.includes(query)});
}

export async function forgetCachedData() {
  queryClient.clear();
  await cacheStorage.clear();
}
