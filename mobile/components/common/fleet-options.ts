import type { Vehicle } from '@vehicle-cases/domain';
import type { Option } from './option';

export function namedOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

export function vehicleOption(vehicle: Pick<Vehicle, 'id' | 'registration' | 'make' | 'model'>): Option {
  return { value: vehicle.id, label: vehicle.registration, detail: `${vehicle.make} ${vehicle.model}` };
}
