import type { QueryKey } from '@tanstack/react-query';
import type { CaseFilters } from '@vehicle-cases/domain';

/** A query under `all` is refreshed when a case that it may hold changes. Saved queries are stored under their keys. */
export const caseKeys = {
  all: ['cases'],
  detail: (id: string): QueryKey => ['cases', 'detail', id],
  list: (screen: string, filters: CaseFilters): QueryKey => ['cases', 'list', screen, filters],
  search: (filters: CaseFilters): QueryKey => ['cases', 'search', filters],
  overview: (depotId: string | null): QueryKey => ['cases', 'overview', depotId],
  openOnVehicle: (vehicleId: string): QueryKey => ['cases', 'vehicle', vehicleId],
  groupsOnVehicle: (vehicleId: string): QueryKey => ['cases', 'vehicle-groups', vehicleId],
  closedHolds: (depotId: string | null): QueryKey => ['cases', 'closed-holds', depotId],
  isDetail: (key: QueryKey): boolean => key[1] === 'detail',
  isOverview: (key: QueryKey): boolean => key[1] === 'overview',
  filtersOf,
};

/** Filters that every case which a query lists or counts will match. */
function filtersOf([, kind, subject, filters]: QueryKey): CaseFilters {
  const id = typeof subject === 'string' ? subject : undefined;
  switch (kind) {
    case 'list':
      return filters as CaseFilters;
    case 'search':
      return subject as CaseFilters;
    // Its `off_road` goes by the vehicles' own depots, but screens count those from the list of stops.
    case 'overview':
      return { depot: id };
    case 'vehicle':
    case 'vehicle-groups':
      return { vehicle: id };
    case 'closed-holds':
      return { depot: id, off_road: true, status: ['closed'] };
    default:
      return {};
  }
}
