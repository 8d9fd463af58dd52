import { useRoute } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import type { CaseFilters, CaseRow } from '@vehicle-cases/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  nextCursor,
  pageOfRow,
  refreshPages,
  rowsOf,
  withNextPage,
  type LoadedPages,
  type RowSpan,
} from '@/lib/cases/loaded-pages';
import type { Paged } from '@/lib/common/paged';
import { api } from '../api';
import { useLiveQuery } from '../query/live-query';
import { useListError } from '../query/paging';
import { caseKeys } from './keys';

const TOP: RowSpan = { first: 0, last: 0 };

export interface CaseList extends Paged<CaseRow> {
  /** Called with the rows on screen, since only their pages are refreshed. */
  onRowsShown(span: RowSpan): void;
}

// An infinite query would fetch every loaded page again on each change: twenty calls at row 600.
export function useCaseList(filters: CaseFilters): CaseList {
  // Two screens may show the same cases, each scrolled to a place of its own.
  const queryKey = caseKeys.list(useRoute().name, filters);
  const identity = hashKey(queryKey);
  // Not state, since the screen would be drawn again as it scrolls.
  const [onScreen] = useState(() => createStore(() => TOP));
  const wantsMore = useRef(false);
  const [extending, setExtending] = useState(false);

  useEffect(() => {
    onScreen.setState(TOP);
  }, [onScreen, identity]);

  const { data, error, isFetching, refetch } = useLiveQuery({
    queryKey,
    meta: { keep: 'list' },
    queryFn: ({ client }): Promise<LoadedPages> => {
      const loaded = client.getQueryData<LoadedPages>(queryKey);
      const fetchPage = (cursor: string | null): ReturnType<typeof api.cases.list> =>
        api.cases.list(filters, cursor);
      const more = wantsMore.current && loaded !== undefined && nextCursor(loaded.pages) !== null;
      wantsMore.current = false;
      return more ? withNextPage(loaded, fetchPage) : refreshPages(loaded, onScreen.getState, fetchPage);
    },
  });

  const isAboveFresh = useStore(onScreen, ({ first }) => pageOfRow(first) < (data?.freshFrom ?? 0));
  const showsOldPage = isAboveFresh && !isFetching && !error;
  useEffect(() => {
    if (showsOldPage) void refetch();
  }, [showsOldPage, refetch]);

  const hasMore = data !== undefined && nextCursor(data.pages) !== null;
  const failure = useListError(error, data !== undefined);
  return {
    rows: useMemo(() => data && rowsOf(data.pages), [data]),
    error: failure,
    loadingMore: extending && hasMore,
    loadMore() {
      if (!hasMore || error || extending) return;
      setExtending(true);
      // A refresh under way is waited for, since it decides where the next page begins.
      const settled = isFetching ? refetch({ cancelRefetch: false }) : Promise.resolve();
      void settled
        .then(() => {
          wantsMore.current = true;
          return refetch();
        })
        .finally(() => setExtending(false));
    },
    reload: refetch,
    onRowsShown: onScreen.setState,
  };
}
