import { useIsFocused } from '@react-navigation/native';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { CaseRow, Overview, Page } from '@vehicle-cases/domain';
import { api } from '../api';
import { useLiveQuery } from '../query/live-query';
import { useCan } from '../session';
import { caseKeys } from './keys';

// A row does not carry its place in the queue, so each place costs a call.
const MOST_PLACES = 5;

/** The place in the queue of the first few New cases among these rows, by id. */
export function useQueuePlaces(rows: CaseRow[] = []): Record<string, number | undefined> {
  const enabled = useIsFocused();
  const waiting = rows.filter(({ status }) => status === 'new').slice(0, MOST_PLACES);
  const places = useQueries({
    queries: waiting.map(({ id }) => ({
      queryKey: caseKeys.queuePlace(id),
      queryFn: async () => (await api.cases.get(id)).queue_position,
      enabled,
    })),
  });
  return Object.fromEntries(waiting.map(({ id }, index) => [id, places[index]?.data ?? undefined]));
}

/** The other open cases on this case's vehicle. Only staff are shown any. */
export function useOtherOpenCases({ id, vehicle_id }: CaseRow): CaseRow[] {
  const { data } = useLiveQuery({
    queryKey: caseKeys.openOnVehicle(vehicle_id),
    queryFn: (): Promise<Page<CaseRow>> => api.cases.list({ vehicle: vehicle_id, status: ['open'] }),
    enabled: useCan('see_all_cases'),
  });
  return data?.items.filter((other) => other.id !== id) ?? [];
}

export function useOverview(
  depotId: string | null,
  options?: { refetchInterval?: number; enabled?: boolean },
): UseQueryResult<Overview> {
  return useLiveQuery({
    queryKey: caseKeys.overview(depotId),
    queryFn: () => api.cases.overview(depotId),
    ...options,
    meta: { keep: 'list' },
  });
}
