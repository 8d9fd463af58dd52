import type { Depot, Vehicle } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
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

export function depotOption({ id, name, active }: Depot, t: TFunction): Option {
  return { value: id, label: active ? name : t('admin.deactivatedDepot', { name }) };
}

export function vehicleOption(vehicle: Pick<Vehicle, 'id' | 'registration' | 'make' | 'model'>): Option {
  return { value: vehicle.id, label: vehicle.registration, detail: `${vehicle.make} ${vehicle.model}` };
}
