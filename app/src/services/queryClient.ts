import AsyncStorage from '@react-native-async-storage/async-storage';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient, type QueryKey} from '@tanstack/react-query';
import type {ApiError} from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** What is stored under it goes at sign-out. */
export const CACHE_PREFIX = 'cache';
const MAX_AGE_MS = 14 * 24 * 3600_000;

const cacheKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(CACHE_PREFIX));

// Every pause in typing is a query of its own, and none is worth the disk.
const isSearch = (key: QueryKey) => Boolean((key[1] as {query?: {q?: string}} | undefined)?.query?.q);

/** One storage key for each query: Android cannot read a value above about 2 MB. */
export const persister = experimental_createQueryPersister({
  prefix: CACHE_PREFIX,
  maxAge: MAX_AGE_MS,
  refetchOnRestore: 'always',
  filters: {predicate: query => !isSearch(query.queryKey)},
  storage: {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
    entries: async () => (await AsyncStorage.multiGet(await cacheKeys())).map(([key, value]) => [key, value ?? '']),
  },
});

// With `always`, a request made offline fails at once, instead of waiting unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false, refetchOnReconnect: true, persister: persister.persisterFn},
    mutations: {networkMode: 'always'},
  },
});

/** Refetches what is on screen, and marks the rest stale. */
export const refreshQueries = () => queryClient.invalidateQueries();

export async function forgetCachedData() {
  queryClient.clear();
  await AsyncStorage.multiRemove(await cacheKeys());
}
