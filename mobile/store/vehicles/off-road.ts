import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { listAll } from '@vehicle-cases/client';
import type { FullCase, Vehicle, VehicleRow } from '@vehicle-cases/domain';
import { api } from '../api';
import { serverNow } from '../api/clock';
import { queryClient } from '../query/query-client';

export type StoppedVehicle = Vehicle & { off_road_since: string };

/**
 * Every vehicle that is off the road, longest first. It is kept apart from the list of the fleet, which is too
 * long to read again at each change.
 */
export interface OffRoadList {
  /** By the server's clock. */
  read_at: string;
  vehicles: StoppedVehicle[];
}

const FRESH_MS = 30_000;
const queryKey: QueryKey = ['vehicles', 'off-road'];

export function useOffRoadList(): UseQueryResult<OffRoadList> {
  return useQuery({ queryKey, queryFn: readList, staleTime: FRESH_MS, meta: { keep: 'picker' } });
}

export async function refreshOffRoadList(): Promise<void> {
  // A read that is under way may have begun before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Takes in a vehicle from the stream. False if the list must be read instead: one on its way would undo this. */
export function rememberVehicle(vehicle: VehicleRow): boolean {
  const state = queryClient.getQueryState<OffRoadList>(queryKey);
  if (!state?.data || state.fetchStatus !== 'idle' || state.error || state.dataUpdatedAt === 0) return false;
  const vehicles = [...state.data.vehicles.filter(({ id }) => id !== vehicle.id), vehicle]
    .filter(isStopped)
    .sort((a, b) => Date.parse(a.off_road_since) - Date.parse(b.off_road_since));
  queryClient.setQueryData(queryKey, { ...state.data, vehicles });
  return true;
}

/** After the member's own report or action, which must not wait for the stream or for another answer. */
export function rememberHold(item: FullCase): void {
  const { vehicle_id, org_id, depot_id, registration, make, model, vehicle_active, off_road_since } = item;
  const list = queryClient.getQueryData<OffRoadList>(queryKey);
  const isListed = list?.vehicles.some(({ id }) => id === vehicle_id) ?? false;
  if (isListed === (off_road_since !== null)) return;
  if (list && off_road_since) {
    const vehicle = {
      id: vehicle_id,
      org_id,
      depot_id,
      registration,
      fleet_number: item.fleet_number,
      make,
      model,
      year: null,
      active: vehicle_active,
    };
    queryClient.setQueryData(queryKey, {
      ...list,
      vehicles: [...list.vehicles, { ...vehicle, off_road_since }],
    });
  }
  void refreshOffRoadList();
}

async function readList(): Promise<OffRoadList> {
  const rows = await listAll((page) => api.vehicles.list({ ...page, off_road: true }));
  return {
    read_at: serverNow().toISOString(),
    vehicles: rows.filter(isStopped),
  };
}

function isStopped(row: Vehicle & Partial<VehicleRow>): row is StoppedVehicle {
  return Boolean(row.off_road_since);
}
