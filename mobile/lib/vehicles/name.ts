import type { Vehicle } from '@vehicle-cases/domain';

/** Drafts and bulk runs that were stored earlier have no fleet number. */
export type NamedVehicle = Pick<Vehicle, 'registration'> & Partial<Pick<Vehicle, 'fleet_number'>>;

/** A search passes over the dots, so a line that is joined here can be pasted into one. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What people call a vehicle. A case's row has the same fields. */
export function vehicleLabel({ registration, fleet_number }: NamedVehicle): string {
  return dotted(registration, fleet_number);
}

export function caseTitle(item: NamedVehicle & { number: number }): string {
  return dotted(`#${item.number}`, vehicleLabel(item));
}

export function makeAndModel({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`.trim();
}

export function vehicleName(vehicle: NamedVehicle & Pick<Vehicle, 'make' | 'model'>): string {
  return dotted(vehicleLabel(vehicle), makeAndModel(vehicle));
}
