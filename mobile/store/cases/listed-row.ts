import type { CaseRow } from '@vehicle-cases/domain';
import { rowsOf, type LoadedPages } from '@/lib/cases/loaded-pages';
import { queryClient } from '../query/query-client';
import { caseKeys } from './keys';

/** A case as the most recently fetched list has it. It has no `last_seq`, so no action can be sent against it. */
export function listedRow(id: string): CaseRow | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [...caseKeys.all, 'list'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => rowsOf((state.data as LoadedPages | undefined)?.pages ?? []))
    .find((row) => row.id === id);
}
