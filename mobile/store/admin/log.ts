import { useInfiniteQuery } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, searchMatcher, type AdminLogEntry } from '@vehicle-cases/domain';
import type { Paged } from '@/lib/common/paged';
import { api } from '../api';
import { BY_CURSOR, usePaged } from '../query/paging';
import { useAdminList } from './queries';
import { adminKeys } from './sources';

const LOG = { name: 'log', list: api.adminLog.list };

interface AdminLog {
  list: Paged<AdminLogEntry>;
  /** There while older entries have not been searched. */
  partial?: { searchedBackTo: string; searchOlder(): void };
}

/**
 * An entry's sentences are the app's, in its language and time zone, so the app searches them itself. It
 * reads the latest 1,000 entries, and older ones only when asked.
 */
export function useAdminLog(search: string, textOf: (entry: AdminLogEntry) => string): AdminLog {
  const latest = useAdminList(LOG);
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: adminKeys.wholeLog,
    queryFn: ({ pageParam }) => LOG.list({ limit: MAX_PAGE_SIZE, cursor: pageParam }),
    enabled: search !== '',
    gcTime: 0,
  });
  const read = usePaged(query);
  if (search === '') return { list: latest };

  const matches = searchMatcher(search);
  const oldest = query.hasNextPage ? read.rows?.at(-1) : undefined;
  return {
    list: { ...read, rows: read.rows?.filter((entry) => matches(textOf(entry))), loadMore: () => undefined },
    partial: oldest && { searchedBackTo: oldest.created_at, searchOlder: read.loadMore },
  };
}
