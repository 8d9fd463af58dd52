import type { Vehicle } from '@vehicle-cases/domain';
import type { IconName } from '@/lib/theme/marks';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second, muted line. */
  detail?: string;
  icon?: IconName;
}

export function namedOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

export function vehicleOption(vehicle: Pick<Vehicle, 'id' | 'registration' | 'make' | 'model'>): Option {
  return { value: vehicle.id, label: vehicle.registration, detail: `${vehicle.make} ${vehicle.model}` };
}
