import type { CaseFilters } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { onCacheWipe, useMembership } from '../session';

export const STARTING_FILTERS: Record<'cases' | 'history', CaseFilters> = {
  cases: { status: ['open'], sort: 'priority' },
  history: { date: 'closed', sort: 'newest' },
};

const useAllFilters = create(() => STARTING_FILTERS);

onCacheWipe(() => useAllFilters.setState(STARTING_FILTERS));

export function useTabFilters(
  tab: keyof typeof STARTING_FILTERS,
): [CaseFilters, (filters: CaseFilters) => void] {
  return [useAllFilters((all) => all[tab]), (filters) => useAllFilters.setState({ [tab]: filters })];
}

interface DepotFilter {
  /** Null is every depot. */
  depotId: string | null;
  setDepotId(depotId: string | null): void;
}

const useChoice = create<{ chosen?: string | null }>(() => ({}));

onCacheWipe(() => useChoice.setState({ chosen: undefined }));

/** The depot that Home, Take next, Overview and Statistics look at: the member's own, until they choose. */
export function useDepotFilter(): DepotFilter {
  const { depot_id } = useMembership();
  const { chosen } = useChoice();
  return { depotId: chosen === undefined ? depot_id : chosen, setDepotId };
}

function setDepotId(chosen: string | null): void {
  useChoice.setState({ chosen });
}
