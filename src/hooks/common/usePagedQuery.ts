import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryState } from '@/components/common/QueryView';
import type { Page } from '@/service/api/HttpClient';

export interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export interface PagedQuery<Item, PageType = Page<Item>> extends QueryState<Item[]>, Pagination {
  firstPage: PageType | undefined;
}

/** `data` holds the items of every loaded page. */
export function usePagedQuery<PageType extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<PageType>,
  refetchIntervalMs?: number,
): PagedQuery<PageType['items'][number], PageType> {
  const { data, error, isPaused, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      refetchInterval: refetchIntervalMs,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    firstPage: data?.pages[0],
    error,
    isPaused,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
