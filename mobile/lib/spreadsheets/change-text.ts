import { IMPORT_FIELDS, type ImportChange, type ImportField } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';

export function fieldName(field: ImportField, t: TFunction): string {
  if (field === 'active') return t('spreadsheets.active');
  return t(`admin.field.${field === 'depot' ? 'depot_id' : field}`);
}

/** A new vehicle's values, or each value that changes. */
export function changeText({ before, after }: ImportChange, t: TFunction): string {
  if (!before) {
    const { fleet_number, make, model, year, depot, active } = after;
    return [fleet_number, make, model, year, depot, !active && t('admin.deactivated')]
      .filter(Boolean)
      .join(' · ');
  }
  const shown = (value: ImportChange['after'][ImportField]): string =>
    typeof value === 'boolean' ? t(value ? 'spreadsheets.yes' : 'spreadsheets.no') : String(value || '–');
  return IMPORT_FIELDS.filter((field) => field in after)
    .map((field) => `${fieldName(field, t)}: ${shown(before[field])} → ${shown(after[field])}`)
    .join('\n');
}
