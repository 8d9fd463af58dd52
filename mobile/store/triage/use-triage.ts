import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PAGE_SIZE, type CaseFilters, type FullCase } from '@vehicle-cases/domain';
import { useEffect, useState } from 'react';
import {
  advance,
  goBack,
  TRIAGE_START,
  upcoming,
  withSkippedAgain,
  type Outcome,
  type TriageProgress,
} from '@/lib/triage/progress';
import { useNow } from '../api/clock';
import { caseQuery } from '../cases/cache';
import { caseKeys } from '../cases/keys';
import { listUpTo, type FirstRows } from '../cases/list-up-to';
import { useLiveQuery } from '../query/live-query';
import { queryClient } from '../query/query-client';

const PAGES_AHEAD = 2;

export interface Triage {
  query: UseQueryResult<FirstRows>;
  current: TriageProgress['current'];
  /** Of the cases loaded, the skipped ones included. */
  unrated: number;
  skipped: number;
  next(outcome: Outcome): void;
  /** Missing on the first case. */
  back?: () => void;
  showSkipped(): void;
}

/** The unrated open cases of a depot, or of all, one at a time in queue order. */
export function useTriage(depotId: string | null): Triage {
  const [progress, setProgress] = useState(TRIAGE_START);
  const now = useNow().getTime();
  const outcomes = new Map(progress.passed.map(({ id, outcome }) => [id, outcome]));
  const skips = progress.passed.filter(({ outcome }) => outcome === 'skipped').length;
  const limit = (PAGES_AHEAD + Math.floor(skips / PAGE_SIZE)) * PAGE_SIZE;
  const filters: CaseFilters = { status: ['open'], severity: ['none'], depot: depotId ?? undefined };
  const query = useLiveQuery({
    queryKey: caseKeys.list(`triage ${limit}`, filters),
    queryFn: () => listUpTo(filters, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const queue = query.data?.rows.map(({ id }) => id) ?? [];
  const [following] = upcoming(progress, queue, now);
  if (!progress.current && following)
    setProgress({ ...progress, current: { id: following, revisited: false } });

  useEffect(() => {
    if (following) void queryClient.prefetchQuery(caseQuery(following));
  }, [following]);

  const skipped = queue.filter((id) => outcomes.get(id) === 'skipped').length;
  return {
    query,
    current: progress.current,
    unrated: queue.filter((id) => !outcomes.has(id)).length + skipped,
    skipped,
    next: (outcome) =>
      setProgress((latest) =>
        // An answer can arrive after its sender has moved on.
        latest.current?.id === progress.current?.id ? advance(latest, outcome, queue, now) : latest,
      ),
    back: progress.passed.length > 0 ? () => setProgress(goBack) : undefined,
    showSkipped: () => setProgress(withSkippedAgain),
  };
}

/** The newest version that this device knows, which may be ahead of the one being read. */
export function useLatestVersion(shown: FullCase): FullCase {
  return useQuery({ ...caseQuery(shown.id), enabled: false }).data ?? shown;
}
