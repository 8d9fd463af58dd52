import type { UseQueryResult } from '@tanstack/react-query';
import type { CaseFilters, CaseRow, Page, Vehicle } from '@vehicle-cases/domain';
import { api } from '../api';
import { caseKeys } from '../cases/keys';
import { useVehicles } from '../common/pickers';
import { useLiveQuery } from '../query/live-query';
import { useOffRoadList, type StoppedVehicle } from './off-road';

export type CaseGroup = 'holding' | 'open' | 'history';

/** Every case of a vehicle is in one of these. */
export function caseGroupFilters(vehicle: string): Record<CaseGroup, CaseFilters> {
  return {
    holding: { vehicle, off_road: true, sort: 'age' },
    open: { vehicle, off_road: false, status: ['open'] },
    history: { vehicle, off_road: false, status: ['closed'], date: 'closed', sort: 'newest' },
  };
}

export function useVehicle(id: string): UseQueryResult<Vehicle> {
  const fleet = useVehicles().data;
  return useLiveQuery({
    queryKey: ['vehicles', 'detail', id],
    queryFn: (): Promise<Vehicle> => api.vehicles.get(id),
    initialData: () => fleet?.find((vehicle) => vehicle.id === id),
  });
}

export function useVehicleCases(id: string): UseQueryResult<Record<CaseGroup, Page<CaseRow>>> {
  return useLiveQuery({
    queryKey: caseKeys.groupsOnVehicle(id),
    queryFn: async () => {
      const filters = caseGroupFilters(id);
      const [holding, open, history] = await Promise.all([
        api.cases.list(filters.holding),
        api.cases.list(filters.open),
        api.cases.list(filters.history),
      ]);
      return { holding, open, history };
    },
  });
}

/** Longest first, by the depot that each belongs to. Undefined while that is not known. */
export function useOffRoadAt(depotId: string | null): StoppedVehicle[] | undefined {
  return useOffRoadList().data?.vehicles.filter(({ depot_id }) => depotId === null || depot_id === depotId);
}

export function closedHoldFilters(depotId: string | null): CaseFilters {
  return { off_road: true, status: ['closed'], depot: depotId ?? undefined, sort: 'age' };
}

/** The first page of the closed cases that still hold a vehicle. Undefined when there is none. */
export function useClosedHolds(depotId: string | null): Page<CaseRow> | undefined {
  const enabled = Boolean(useOffRoadAt(null)?.length);
  const { data } = useLiveQuery({
    queryKey: caseKeys.closedHolds(depotId),
    queryFn: () => api.cases.list(closedHoldFilters(depotId)),
    enabled,
  });
  return enabled && data?.items.length ? data : undefined;
}
