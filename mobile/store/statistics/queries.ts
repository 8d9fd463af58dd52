import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { Fairness, StaffFigures, Stats, StatsQuery } from '@vehicle-cases/domain';
import { api } from '../api';
import { useLiveQuery } from '../query/live-query';

// These are the costliest queries, so they are renewed at intervals and not on every change.
const REFRESH_MS = 30_000;

const statisticsKeys = {
  figures: (query: StatsQuery | null): QueryKey => ['statistics', 'figures', query],
  fairness: (query: StatsQuery): QueryKey => ['statistics', 'fairness', query],
  staff: (query: StatsQuery): QueryKey => ['statistics', 'staff', query],
};

/** A null query is one that the user has not finished choosing. */
export function useStats(query: StatsQuery | null): UseQueryResult<Stats> {
  return useLiveQuery({
    queryKey: statisticsKeys.figures(query),
    queryFn: () => api.statistics.figures(query ?? {}),
    refetchInterval: REFRESH_MS,
    enabled: query !== null,
  });
}

export function useFairness(query: StatsQuery): UseQueryResult<Fairness> {
  return useLiveQuery({
    queryKey: statisticsKeys.fairness(query),
    queryFn: () => fetchFairness(query),
    refetchInterval: REFRESH_MS,
  });
}

export function useStaffFigures(query: StatsQuery): UseQueryResult<StaffFigures> {
  return useLiveQuery({
    queryKey: statisticsKeys.staff(query),
    queryFn: () => api.statistics.staff(query),
    refetchInterval: REFRESH_MS,
  });
}

/** One depot can be judged only beside the others, so its flags come with every depot's groups. */
export async function fetchFairness(query: StatsQuery): Promise<Fairness> {
  if (query.level !== 'depot') return api.statistics.fairness(query);
  const [own, { groups }] = await Promise.all([
    api.statistics.fairness(query),
    api.statistics.fairness({ ...query, level: 'organisation', id: undefined }),
  ]);
  return { ...own, groups };
}
