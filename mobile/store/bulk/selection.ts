import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isClosed, type CaseFilters } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { MOST_SELECTED, selectedCase, type ReviewedCase, type SelectedCase } from '@/lib/bulk/plan';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { api } from '../api';
import { listUpTo } from '../cases/list-up-to';
import { onCacheWipe } from '../session';
import { withinRateLimit } from './rate-limit';

const STORAGE_KEY = 'bulk-selection';
const READ_TOGETHER = 5;

export interface Selection {
  cases: SelectedCase[];
  /** Whether more were asked for than go at a time. */
  more: boolean;
}

export const NOTHING_SELECTED: Selection = { cases: [], more: false };

/** What a list has handed to the review. It survives a reload. */
export const useSelectionToReview = create(
  () => readJson<Selection>(cacheStorage, STORAGE_KEY) ?? NOTHING_SELECTED,
);

onCacheWipe(() => useSelectionToReview.setState(NOTHING_SELECTED));

export function setSelectionToReview(selection: Selection): void {
  writeJson(cacheStorage, STORAGE_KEY, selection);
  useSelectionToReview.setState(selection);
}

/** The open cases that match, in the list's order, up to the limit. */
export async function selectMatching(filters: CaseFilters): Promise<Selection> {
  const status = (filters.status ?? ['open']).filter(
    (name) => name === 'open' || (name !== 'closed' && !isClosed(name)),
  );
  if (status.length === 0) return NOTHING_SELECTED;
  const { rows, more } = await listUpTo({ ...filters, status }, MOST_SELECTED);
  return { cases: rows.map(selectedCase), more };
}

/** Only the case in full says what an action would record. It is read once, and holds still under review. */
export function useReviewedCases(selected: SelectedCase[]): UseQueryResult<ReviewedCase[]> {
  return useQuery({
    queryKey: ['bulk-review', selected],
    queryFn: ({ signal }) => readInFull(selected, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}

async function readInFull(selected: SelectedCase[], signal: AbortSignal): Promise<ReviewedCase[]> {
  const reviewed: ReviewedCase[] = [];
  while (reviewed.length < selected.length && !signal.aborted) {
    const batch = selected.slice(reviewed.length, reviewed.length + READ_TOGETHER);
    reviewed.push(...(await Promise.all(batch.map(readOne))));
  }
  return reviewed;
}

async function readOne({ id, shown }: SelectedCase): Promise<ReviewedCase> {
  const item = await withinRateLimit(() => api.cases.get(id));
  return { item, changed: shown !== null && shown !== selectedCase(item).shown };
}
