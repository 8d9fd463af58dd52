import type { CaseFilters } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { useDepots } from '../common/pickers';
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

const CHOSEN_DEPOT = 'chosen-depot';

type Choice = { chosen?: string | null };

const useChoice = create<Choice>(() => readJson<Choice>(cacheStorage, CHOSEN_DEPOT) ?? {});

onCacheWipe(() => useChoice.setState({ chosen: undefined }));

/**
 * The depot that Home, Take next, Overview and Statistics look at: the member's own, unless it is deactivated,
 * until they choose. The choice lasts as long as the session.
 */
export function useDepotFilter(): DepotFilter {
  const { depot_id } = useMembership();
  const isRetired = useDepots().data?.some(({ id, active }) => id === depot_id && !active);
  const { chosen = isRetired ? null : depot_id } = useChoice();
  return { depotId: chosen, setDepotId };
}

function setDepotId(chosen: string | null): void {
  useChoice.setState({ chosen });
  writeJson(cacheStorage, CHOSEN_DEPOT, { chosen });
}
