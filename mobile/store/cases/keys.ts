import type { QueryKey } from '@tanstack/react-query';
import type { CaseFilters } from '@vehicle-cases/domain';

/** Every query under `all` is refreshed when a case changes. Saved queries are stored under their keys. */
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
};
