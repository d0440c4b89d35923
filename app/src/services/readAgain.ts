import {hashKey, type InfiniteData, type QueryFunctionContext} from '@tanstack/react-query';
import {http, NOT_MODIFIED, requestFor, type ApiInput, type ApiResponse, type RouteName} from './api';

type Cursor = string | null;
export type Reading = Pick<QueryFunctionContext, 'client' | 'queryKey'> & {pageParam?: unknown};
type HeldPages = Map<Cursor, {etag?: string; data: unknown}>;

/** They go when their query leaves the cache. */
const pagesByQuery = new WeakMap<object, HeldPages>();

function heldPages({client, queryKey, pageParam}: Reading): HeldPages {
  const query = client.getQueryCache().get<Partial<InfiniteData<unknown>>>(hashKey(queryKey));
  if (!query) return new Map();
  const pages: HeldPages = pagesByQuery.get(query) ?? new Map();
  pagesByQuery.set(query, pages);
  if (!pageParam) {
    const inUse = new Set(query.state.data?.pageParams);
    for (const cursor of pages.keys()) if (cursor && !inUse.has(cursor)) pages.delete(cursor);
  }
  return pages;
}

/** Reads a query, or one page of it. An answer that has not changed is not downloaded again. */
export async function readAgain<Name extends RouteName>(name: Name, input: ApiInput<Name>, reading: Reading) {
  const pages = heldPages(reading);
  const cursor = (reading.pageParam ?? null) as Cursor;
  const held = pages.get(cursor);
  const {status, headers, data} = await http.request({
    ...requestFor(name, input),
    headers: {'If-None-Match': held?.etag},
  });
  if (held && status === NOT_MODIFIED) return held.data as ApiResponse<Name>;
  pages.set(cursor, {etag: headers.etag, data});
  return data as ApiResponse<Name>;
}
