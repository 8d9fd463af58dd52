import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Alert, AlertPage } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import type { Paged } from '@/lib/common/paged';
import { useInForeground } from '@/lib/device/app-state';
import { api } from '../api';
import { caseQuery, refreshCases } from '../cases/cache';
import { BY_CURSOR, usePaged } from '../query/paging';
import { queryClient } from '../query/query-client';
import { dismissArrivals, noteArrivals } from './arrivals';

// A hidden browser tab has no stream, and that is when the count in its title matters.
const POLL_MS = 30_000;

const alertKeys = { all: ['alerts'], newest: ['alerts', 'newest'], list: ['alerts', 'list'] };

const NEWEST: UseQueryOptions<AlertPage> = {
  queryKey: alertKeys.newest,
  async queryFn() {
    const page = await api.alerts.list();
    noteArrivals(page);
    return page;
  },
  meta: { keep: 'picker' },
};

export function refreshAlerts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: alertKeys.all });
}

/** Fetches what every bell and notice shows. It is mounted once. */
export function useNewestAlerts(): void {
  const inFront = useInForeground();
  useQuery({ ...NEWEST, refetchInterval: !inFront && POLL_MS, refetchIntervalInBackground: true });
}

export function useUnreadCount(): number {
  return useQuery({ ...NEWEST, enabled: false, select: ({ unread }) => unread }).data ?? 0;
}

export function useAlertList(): Paged<Alert> {
  return usePaged(
    useInfiniteQuery({
      ...BY_CURSOR,
      queryKey: alertKeys.list,
      queryFn: ({ pageParam }) => api.alerts.list(pageParam),
      enabled: useIsFocused(),
      meta: { keep: 'picker' },
    }),
  );
}

/** Reads one case's alerts, or all. */
export function useMarkRead(): UseMutationResult<null, Error, string | undefined> {
  return useMutation({
    mutationFn: (caseId) => api.alerts.markRead(caseId),
    onSuccess(_, caseId) {
      dismissArrivals((alert) => caseId === undefined || alert.case_id === caseId);
      return Promise.all([refreshAlerts(), refreshCases()]);
    },
  });
}

/** Reads a case's alerts while it is on screen, also those that arrive meanwhile. */
export function useReadWhileOpen(caseId: string): void {
  const { data, dataUpdatedAt } = useQuery({ ...caseQuery(caseId), enabled: false });
  const { mutate } = useMarkRead();
  const inFront = useInForeground();
  const isDue = useIsFocused() && inFront && data?.unread === true;
  // Each new answer is a new try, so a call that failed is made again.
  useEffect(() => {
    if (isDue) mutate(caseId);
  }, [isDue, dataUpdatedAt, caseId, mutate]);
}
