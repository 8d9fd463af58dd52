import { useInfiniteQuery } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, PAGE_SIZE, searchMatcher, type AdminLogEntry } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import type { Paged } from '@/lib/common/paged';
import { api } from '../api';
import { BY_CURSOR, usePaged } from '../query/paging';
import { useAdminList } from './queries';
import { adminKeys } from './sources';

const LOG = { name: 'log', list: api.adminLog.list };

/**
 * An entry's sentences are the app's, in its language and time zone, so the app searches them itself. It
 * reads further back until a page of matches is found or the log ends.
 */
export function useAdminLog(search: string, textOf: (entry: AdminLogEntry) => string): Paged<AdminLogEntry> {
  const latest = useAdminList(LOG);
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: adminKeys.wholeLog,
    queryFn: ({ pageParam }) => LOG.list({ limit: MAX_PAGE_SIZE, cursor: pageParam }),
    enabled: search !== '',
    gcTime: 0,
  });
  const read = usePaged(query);
  const matches = searchMatcher(search);
  const found = search === '' ? undefined : read.rows?.filter((entry) => matches(textOf(entry)));
  const searching = found !== undefined && found.length < PAGE_SIZE && query.hasNextPage;
  const { fetchNextPage, isFetching, isError } = query;
  const pagesRead = query.data?.pages.length;
  useEffect(() => {
    if (searching && !isFetching && !isError) void fetchNextPage();
  }, [searching, isFetching, isError, pagesRead, fetchNextPage]);

  if (search === '') return latest;
  return { ...read, rows: searching && found.length === 0 ? undefined : found };
}
