import type { Page } from '@athlete/core/api/envelope';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';

export type CachedPages<Item> = InfiniteData<Page<Item>, string | undefined>;

/** A list that the server gives a page at a time. */
export interface Pages<Item> {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  error: Error | null;
  loadingMore: boolean;
  loadMore: () => void;
  /** Repeats the request that failed. */
  retry: () => void;
  /** Starts again from the first page. */
  refresh: () => Promise<unknown>;
  /** For when the top of the list comes into view. */
  reachTop: () => void;
}

// Something added here ahead of the server's reply can come again in a later page.
function uniqueItems<Item extends { id: string }>({ pages }: CachedPages<Item>): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}

interface PagingOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Goes on showing the last key's items while a new key loads, as a search does. */
  keepPrevious?: boolean;
  /**
   * For a list without end. Past its first page it is not read again on a return to the app, which would take
   * a request a page and move the posts under the reader's thumb. It starts afresh when its top is reached.
   */
  endless?: boolean;
}

export function usePages<Item extends { id: string }>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepPrevious, endless = false, ...options }: PagingOptions = {},
): Pages<Item> {
  const isLeftAlone = (): boolean =>
    endless && (queryClient.getQueryData<CachedPages<Item>>(queryKey)?.pages.length ?? 0) > 1;
  const refetchesUnasked = (): boolean => !isLeftAlone();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: uniqueItems<Item>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchOnMount: refetchesUnasked,
    refetchOnWindowFocus: refetchesUnasked,
    refetchOnReconnect: refetchesUnasked,
    ...options,
  });
  const fetchNext = (): Promise<unknown> => query.fetchNextPage({ cancelRefetch: false });
  const fetchMore = (): void => {
    const { fetchStatus, fetchMeta } = queryClient.getQueryState(queryKey) ?? {};
    // During a refetch the first call only waits for it, and a list whose items come back unchanged asks no second time.
    const isRefetching = fetchStatus === 'fetching' && !fetchMeta?.fetchMore;
    void (isRefetching ? fetchNext().then(fetchNext) : fetchNext());
  };
  const refresh = (): Promise<unknown> => {
    queryClient.setQueryData<CachedPages<Item>>(queryKey, (cached) => cached && firstPages(cached, 1));
    return query.refetch();
  };

  return {
    items: query.data,
    error: query.isFetching ? null : query.error,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchNextPageError) fetchMore();
    },
    retry: query.isFetchNextPageError ? fetchMore : () => void query.refetch(),
    refresh,
    reachTop: () => {
      if (isLeftAlone() && onlineManager.isOnline()) void refresh();
    },
  };
}

export function firstPages<Item>({ pages, pageParams }: CachedPages<Item>, count: number): CachedPages<Item> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

/** Changes every cached list under a key, a page at a time. */
export function changePages<Item>(
  queryKey: QueryKey,
  change: (items: Item[], place: { isFirst: boolean; isLast: boolean }) => Item[],
): void {
  queryClient.setQueriesData<CachedPages<Item>>(
    { queryKey },
    (cached) =>
      cached && {
        ...cached,
        pages: cached.pages.map((page, index) => ({
          ...page,
          items: change(page.items, { isFirst: index === 0, isLast: index === cached.pages.length - 1 }),
        })),
      },
  );
}
