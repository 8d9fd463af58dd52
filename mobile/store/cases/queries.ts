import type { UseQueryResult } from '@tanstack/react-query';
import type { CaseRow, Overview, Page } from '@vehicle-cases/domain';
import { api } from '../api';
import { useLiveQuery } from '../query/live-query';
import { useCan } from '../session';
import { caseKeys } from './keys';

/** For staff, the other open cases on this case's vehicle. Oldest first, since that is most often the main case. */
export function useOtherOpenCases({
  id,
  vehicle_id,
}: CaseRow): Pick<UseQueryResult<CaseRow[]>, 'data' | 'error'> & { refetch(): unknown } {
  const { data, error, refetch } = useLiveQuery({
    queryKey: caseKeys.openOnVehicle(vehicle_id),
    queryFn: (): Promise<Page<CaseRow>> =>
      api.cases.list({ vehicle: vehicle_id, status: ['open'], sort: 'age' }),
    enabled: useCan('see_all_cases'),
  });
  return { data: data?.items.filter((other) => other.id !== id), error, refetch };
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
