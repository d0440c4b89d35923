import {keepPreviousData, useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import type {Page} from '@wdm/domain';
import {createContext, use, useEffect, useId, useMemo, useRef} from 'react';
import {toast} from '../components/common/toast';
import {errorText} from '../i18n/errorText';
import {useSession} from '../store/session';
import type {ApiInput, ApiResponse, RouteName} from './api';
import type {ApiError} from './ApiError';
import {refreshQueries} from './queryClient';
import {readAgain, type Reading} from './readAgain';
import {sendOnce} from './sendOnce';

export type PagedRouteName = {[Name in RouteName]: ApiResponse<Name> extends Page<unknown> ? Name : never}[RouteName];
export type ItemOf<Name extends RouteName> = ApiResponse<Name> extends Page<infer Item> ? Item : never;

/** False within a tab that is out of sight. Its lists then refresh on return, not on every event. */
export const InSight = createContext(true);

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last answer on screen while a new search or filter loads. */
  keepPrevious?: boolean;
}

/** The user's id is part of each key, so that nobody is shown another's cached answer. */
export const apiQuery = <Name extends RouteName>(name: Name, input: ApiInput<Name>) => ({
  queryKey: [name, input, useSession.getState().user?.id],
  queryFn: (reading: Reading) => readAgain(name, input, reading),
});

export function useApiQuery<Name extends RouteName>(name: Name, input: ApiInput<Name>, options: ReadOptions = {}) {
  return useQuery<ApiResponse<Name>>({
    ...apiQuery(name, input),
    enabled: options.enabled,
    subscribed: use(InSight),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** The pages loaded so far, joined as `items`. `PagedList` takes the whole result. */
export function usePagedQuery<Name extends PagedRouteName>(
  name: Name,
  input: ApiInput<Name>,
  options: ReadOptions = {},
) {
  const filters = (input as {query?: object}).query;
  const query = useInfiniteQuery({
    queryKey: [...apiQuery(name, input).queryKey, 'pages'],
    queryFn: async reading => {
      const page = {...input, query: {...filters, cursor: reading.pageParam ?? undefined}};
      return (await readAgain(name, page, reading)) as Page<ItemOf<Name>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: options.enabled,
    subscribed: use(InSight),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const {error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage} = query;
  return {items, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage};
}

/** Reads once for each visit and never from the cache: a form starts from fresh data, which must not change under it. */
export const useFormStart = <Start>(load: () => Promise<Start>) =>
  useQuery({queryKey: ['formStart', useId()], queryFn: load, staleTime: 'static', gcTime: 0, persister: undefined});

interface WriteOptions<Name extends RouteName> {
  onSuccess?: (response: ApiResponse<Name>, input: ApiInput<Name>) => void;
  /** Replaces the toast that otherwise shows a failure. */
  onError?: (error: ApiError) => void;
}

/** A write, after which every list refreshes. If its answer is lost, it stays pending until the outcome is known. */
export function useApiMutation<Name extends RouteName>(name: Name, options: WriteOptions<Name> = {}) {
  const sending = useRef<{content: string; answer: Promise<ApiResponse<Name>>}>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: (input: ApiInput<Name>) => {
      const content = JSON.stringify(input);
      if (sending.current?.content === content) return sending.current.answer;
      const answer = sendOnce(name, input, () => isMounted.current).finally(() => (sending.current = null));
      sending.current = {content, answer};
      return answer;
    },
    onSuccess: (response, input) => {
      options.onSuccess?.(response, input);
      refreshQueries();
    },
    onError: error => {
      // A conflict means that what is on screen is out of date.
      if (error.status === 409) refreshQueries();
      if (options.onError) options.onError(error);
      else toast.error(errorText(error));
    },
  });
}
