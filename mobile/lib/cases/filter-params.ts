import { caseQuerySchema, type CaseFilters, type CaseQuery } from '@vehicle-cases/domain';

/** Filters as they stand in a screen's address, spelled as the API spells them. */
export type FilterParams = Partial<Record<keyof CaseFilters, string>>;

type FilterName = Exclude<keyof CaseQuery, 'cursor'> | keyof CaseFilters;

const asText = (text: string): string => text;
const asBoolean = (text: string): boolean => text === 'true';
const asList = (text: string): string[] => text.split(',').map((part) => part.trim());

// The API's schema has checked the text by then, so only its shape is left to convert.
type Shape<Value> = Value extends string ? string : Value extends string[] ? string[] : Value;

/** How each filter is read from an address. A filter of the API that has no entry does not compile. */
const PARSERS: { [Name in FilterName]: (text: string) => Shape<NonNullable<CaseFilters[Name]>> } = {
  status: asList,
  severity: asList,
  category: asText,
  vehicle: asText,
  depot: asText,
  assignee: asText,
  flag: asText,
  off_road: asBoolean,
  duplicate: asBoolean,
  deadline: asText,
  from: asText,
  to: asText,
  date: asText,
  q: asText,
  sort: asText,
};

const FILTER_NAMES = Object.keys(PARSERS) as FilterName[];

/** Every filter gets a key, so that setting these as a route's params also removes the cleared ones. */
export function toParams(filters: CaseFilters): FilterParams {
  return Object.fromEntries(FILTER_NAMES.map((name) => [name, String(filters[name] ?? '') || undefined]));
}

/** An address can be typed, so a value that the API would refuse is left out. */
export function fromParams(params: FilterParams = {}): CaseFilters {
  const entries = FILTER_NAMES.flatMap((name) => {
    const value = params[name];
    if (!value || !caseQuerySchema.shape[name].safeParse(value).success) return [];
    return [[name, PARSERS[name](value)]];
  });
  return Object.fromEntries(entries) as CaseFilters;
}
