import type { Language, Vehicle } from '@vehicle-cases/domain';
import { formatsFor } from '../i18n/format';
import type { Position } from './position';

export function formatOdometer(km: number, language: Language): string {
  return `${formatsFor(language).number(km)} km`;
}

/** With points and a comma in every language, since that is what maps accept when it is pasted. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function vehicleName(vehicle: Pick<Vehicle, 'registration' | 'make' | 'model'>): string {
  return `${vehicle.registration} · ${vehicle.make} ${vehicle.model}`;
}
