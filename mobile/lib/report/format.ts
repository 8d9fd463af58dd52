import type { Language } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { formatsFor } from '../i18n/format';
import { vehicleLabel } from '../vehicles/name';
import type { ReportForm } from './form';
import type { Position } from './position';

export function formatOdometer(km: number, language: Language): string {
  return `${formatsFor(language).number(km)} km`;
}

/** With points and a comma in every language, since that is what maps accept when it is pasted. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** What a half-filled report is about, as far as that has been chosen. */
export function formTitle({ vehicle, kind, category }: ReportForm, t: TFunction): string {
  const about = category?.name ?? t(`common.kind.${kind ?? 'other'}`);
  return vehicle ? `${vehicleLabel(vehicle)} · ${about}` : about;
}
