import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type { Topic } from '@townbell/contract/live';
import { useMemo } from 'react';
import { newestRow } from '../cache/listings';
import type { Api } from '../network/client';
import { useUserSession } from '../session/context';

/** One thing to read from the server. */
export interface Source {
  topic: Topic;
  path: string;
  params?: object;
  /** Needed for field work with no signal, and so the last to leave the phone's cache. */
  essential?: boolean;
}

/** A read as screens see it. After a failed refetch it has both the last `data` and an `error`. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadMore: () => Promise<unknown>;
}

export const keyOf = ({ topic, path, params = {} }: Source): QueryKey => [topic, path, params];

const keepOf = ({ essential }: Source): 'essential' | 'ordinary' =>
  essential ? 'essential' : 'ordinary';

type ReadOptions<Data> = Partial<UseQueryOptions<Data>>;

export const queryFor = <Data>(api: Api, source: Source): UseQueryOptions<Data> => ({
  queryKey: keyOf(source),
  queryFn: () => api.get<Data>(source.path, source.params),
  meta: { keep: keepOf(source) },
});

/** A screen that is out of sight does not refetch, since the user pays for each byte. */
export function useRead<Data>(source: Source, options?: ReadOptions<Data>): Read<Data> {
  const { api } = useUserSession();
  const { data, error, refetch } = useQuery({
    ...queryFor<Data>(api, source),
    subscribed: useIsFocused(),
    ...options,
  });
  // On a slow link, starting afresh at each live event would mean that no reply ever came.
  return { data, error, refetch: () => refetch({ cancelRefetch: false }) };
}

/** For a list that the server sends whole. */
export function useListRead<Item>(source: Source, options?: ReadOptions<Page<Item>>): Read<Item[]> {
  const read = useRead(source, options);
  return { ...read, data: read.data?.items };
}

type PagesQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  InfiniteData<Page<Item>>,
  QueryKey,
  string | null
>;

export const pagesFor = <Item>(api: Api, source: Source): PagesQuery<Item> => ({
  queryKey: keyOf(source),
  queryFn: ({ pageParam }) =>
    api.get<Page<Item>>(source.path, { ...source.params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  meta: { keep: keepOf(source) },
});

export function usePagedRead<Item>(
  source: Source,
  options?: { staleTime: number | 'static'; enabled?: boolean },
): PagedRead<Item> {
  const { api } = useUserSession();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...pagesFor<Item>(api, source),
    subscribed: useIsFocused(),
    ...options,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
  };
}

/**
 * One record of a kind whose lists hold whole records. Its row in a list stands in until the record
 * itself has been read more lately, so anything that was listed opens with no signal.
 */
export function useRecordRead<Item extends { id: string }>(
  topic: Topic,
  path: string,
  id: string,
  options?: { staleTime: number },
): Read<Item> {
  const { queryClient } = useUserSession();
  const source = { topic, path: `${path}/${id}` };
  const read = useRead<Item>(source, options);
  const readAt = queryClient.getQueryState(keyOf(source))?.dataUpdatedAt ?? 0;
  const listed = newestRow(queryClient, path, id);
  return listed && listed.readAt > readAt ? { ...read, data: listed.row as Item } : read;
}
