import type { Language } from '@vehicle-cases/domain';
import type { Position } from './position';

export function formatOdometer(km: number, language: Language): string {
  return `${new Intl.NumberFormat(language).format(km)} km`;
}

/** With points and a comma in every language, since that is what maps accept when it is pasted. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
