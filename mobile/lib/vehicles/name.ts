import type { Vehicle } from '@vehicle-cases/domain';

/** What people call a vehicle. A case's row has the same fields. */
export function vehicleLabel({ registration }: Pick<Vehicle, 'registration'>): string {
  return registration;
}

export function makeAndModel({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}
