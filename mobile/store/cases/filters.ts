import type { CaseFilters } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { onCacheWipe } from '../session';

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
