import type { Cursor, Page } from '@cratefold/api';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import type { RemoteList } from './remote';

export function usePages<Item>(
  queryKey: QueryKey,
  getPage: (after: Cursor | null) => Promise<Page<Item>>,
): RemoteList<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
  });
  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    refetch,
    loadMore: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : null,
  };
}
