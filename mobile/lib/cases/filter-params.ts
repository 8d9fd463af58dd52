import { caseQuerySchema, type CaseFilters } from '@vehicle-cases/domain';

/** Filters as they stand in a screen's address, spelled as the API spells them. */
export type FilterParams = Partial<Record<keyof CaseFilters, string>>;

const FILTER_NAMES = Object.keys(caseQuerySchema.shape).filter(
  (name) => name !== 'cursor',
) as (keyof CaseFilters)[];

/** Every filter gets a key, so that setting these as a route's params also removes the cleared ones. */
export function toParams(filters: CaseFilters): FilterParams {
  return Object.fromEntries(FILTER_NAMES.map((name) => [name, String(filters[name] ?? '') || undefined]));
}

/** An address can be typed, so a value that the API would refuse is left out. */
export function fromParams(params: FilterParams = {}): CaseFilters {
  const entries = FILTER_NAMES.flatMap((name) => {
    const value = params[name];
    if (!value || !caseQuerySchema.shape[name].safeParse(value).success) return [];
    return [
      [name, name === 'status' || name === 'severity' ? value.split(',').map((part) => part.trim()) : value],
    ];
  });
  return Object.fromEntries(entries) as CaseFilters;
}
