import type {PersistedQuery} from '@tanstack/query-persist-client-core';
import {routeNamed, type RouteName} from '@wdm/domain';
import {z} from 'zod';
import {storedFormat} from './storedFormat';

const PAGES_ON_DISK = 4;

const format = storedFormat(z.custom<PersistedQuery>());

const withData = (query: PersistedQuery, data: unknown): PersistedQuery => ({...query, state: {...query.state, data}});
const pagesOf = (query: PersistedQuery) => (query.state.data ?? {}) as {pages?: unknown[]; pageParams?: unknown[]};

export function writeCachedAnswer(query: PersistedQuery): string {
  const {pages, pageParams} = pagesOf(query);
  const firstPages = pages && {pages: pages.slice(0, PAGES_ON_DISK), pageParams: pageParams?.slice(0, PAGES_ON_DISK)};
  return format.write(firstPages ? withData(query, firstPages) : query);
}

/** Throws unless the answer is what this version expects of the route that its key names. The persister then drops it. */
export function readCachedAnswer(text: string): PersistedQuery {
  const query = format.read(text);
  const {response} = routeNamed(query?.queryKey[0] as RouteName);
  if (!query || response === 'file') throw new Error('Not the answer of a route');
  const {pages, pageParams} = pagesOf(query);
  return withData(
    query,
    pages ? {pages: pages.map(page => response.parse(page)), pageParams} : response.parse(query.state.data),
  );
}
