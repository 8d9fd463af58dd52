import type { UseQueryResult } from '@tanstack/react-query';
import type { Overview } from '@vehicle-cases/domain';
import { api } from '../api';
import { useLiveQuery } from '../live-query';

export function useOverview(depotId: string | null): UseQueryResult<Overview> {
  return useLiveQuery({
    queryKey: ['cases', 'overview', depotId],
    queryFn: () => api.cases.overview(depotId),
    meta: { keep: 'list' },
  });
}
