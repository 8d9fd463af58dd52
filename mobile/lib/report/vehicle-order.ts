import type { Vehicle } from '@vehicle-cases/domain';

/** The vehicles that can be reported: the last used first, then the member's own depot's, then the rest. */
export function vehiclesToOffer(fleet: Vehicle[], recentIds: string[], ownDepotId: string | null): Vehicle[] {
  const active = fleet.filter((vehicle) => vehicle.active);
  const recent = recentIds.flatMap((id) => active.find((vehicle) => vehicle.id === id) ?? []);
  return [...new Set([...recent, ...active.filter(({ depot_id }) => depot_id === ownDepotId), ...active])];
}

/**
 * The vehicle that a new report starts with: the last reported, or the only one. If another has been checked since,
 * it stands first, and the driver could mean either, so they must choose.
 */
export function likelyVehicle([first, ...others]: Vehicle[], reportedIds: string[]): Vehicle | null {
  return first && (first.id === reportedIds[0] || others.length === 0) ? first : null;
}
