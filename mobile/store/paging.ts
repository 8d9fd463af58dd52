import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@vehicle-cases/domain';
import type { Paged } from '@/lib/paged';
import { useOffline } from './connection';
import { errorText } from './errors';

/** The options that `useInfiniteQuery` needs for any of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next_cursor: string | null }): string | undefined =>
    page.next_cursor ?? undefined,
};

export function usePaged<Row>(query: UseInfiniteQueryResult<InfiniteData<Page<Row>>>): Paged<Row> {
  const { data, error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  // The Offline banner already explains why saved rows are not being renewed.
  const explained = useOffline() && data !== undefined;
  return {
    rows: data?.pages.flatMap((page) => page.items),
    error: error && !explained ? errorText(error) : null,
    loadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) void query.fetchNextPage();
    },
    reload: () => (isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
