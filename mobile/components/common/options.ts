import type { Depot, Vehicle } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/lib/theme/marks';
import { makeAndModel, vehicleLabel, type NamedVehicle } from '@/lib/vehicles/name';
import { StopLine } from '../vehicles/StopLine';
import { StopsAge } from '../vehicles/StopsAge';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second, muted line. */
  detail?: string;
  icon?: IconName;
  /** Drawn beneath the option in a `Chooser`, and beneath the field once it is chosen. */
  Warning?: ComponentType<{ id: string }>;
  /** Says how far the warnings can be trusted. Drawn once above the list, and beneath the field once it is chosen. */
  Caveat?: ComponentType;
}

export function namedOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

export function depotOption({ id, name, active }: Depot, t: TFunction): Option {
  return { value: id, label: active ? name : t('admin.deactivatedDepot', { name }) };
}

export function vehicleOption(vehicle: NamedVehicle & Pick<Vehicle, 'id' | 'make' | 'model'>): Option {
  return {
    value: vehicle.id,
    label: vehicleLabel(vehicle),
    detail: makeAndModel(vehicle) || undefined,
    Warning: StopLine,
    Caveat: StopsAge,
  };
}
