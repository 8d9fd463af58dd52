import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@vehicle-cases/domain';
import type { Paged } from '@/lib/common/paged';
import { useOffline } from '../api/connection';
import { errorText } from '../api/errors';

/** The options that `useInfiniteQuery` needs for any of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next_cursor: string | null }): string | undefined =>
    page.next_cursor ?? undefined,
};

export function usePaged<Row>(query: UseInfiniteQueryResult<InfiniteData<Page<Row>>>): Paged<Row> {
  const { data, error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const failure = useListError(error, data !== undefined);
  return {
    rows: data?.pages.flatMap((page) => page.items),
    error: failure,
    loadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) void query.fetchNextPage();
    },
    reload: () => (isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

/** Null also where the Offline banner already explains why saved rows are not being renewed. */
export function useListError(error: Error | null, hasRows: boolean): string | null {
  const explained = useOffline() && hasRows;
  return error && !explained ? errorText(error) : null;
}
