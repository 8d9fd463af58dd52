import type { CaseRow } from '@vehicle-cases/domain';
import { createContext, use } from 'react';

/** What this device knows of which vehicles are stopped. */
export interface Stops {
  /** Since when each is off the road, by id. Null until the list has reached the device. */
  offRoad: ReadonlyMap<string, string> | null;
  /** When the list was read, if it is not being kept up to date. */
  savedAt: string | null;
  /** Those that the member has reported as not drivable, in a report that the server has not confirmed. */
  unsent: ReadonlySet<string>;
  retired: ReadonlySet<string>;
}

/** No state says that a vehicle is safe: `no_stop` is only that nobody has reported one. */
export type VehicleState = { savedAt: string | null } & (
  { kind: 'stopped'; since: string } | { kind: 'unsent' | 'retired' | 'no_stop' | 'unknown' }
);

/** A vehicle is shown in nearly every list and picker, so its state is not passed down through each. */
export const StopsContext = createContext<Stops>({
  offRoad: null,
  savedAt: null,
  unsent: new Set(),
  retired: new Set(),
});

/** `heldSince` is the hold of a case on screen. Where it and the list disagree, the stop wins. */
export function vehicleState(stops: Stops, id: string, heldSince: string | null = null): VehicleState {
  const { offRoad, savedAt, unsent, retired } = stops;
  const since = offRoad?.get(id) ?? heldSince;
  if (since) return { kind: 'stopped', since, savedAt };
  if (unsent.has(id)) return { kind: 'unsent', savedAt: null };
  if (retired.has(id)) return { kind: 'retired', savedAt };
  return { kind: offRoad ? 'no_stop' : 'unknown', savedAt };
}

export function useVehicleState(id: string, heldSince?: CaseRow['off_road_since']): VehicleState {
  return vehicleState(use(StopsContext), id, heldSince);
}

/** Whether a vehicle that was once stopped can be said to be back in service. A saved list cannot tell. */
export function hasNoStopNow({ kind, savedAt }: VehicleState): boolean {
  return kind === 'no_stop' && savedAt === null;
}
