import type { UseQueryOptions } from '@tanstack/react-query';
import type { FullCase } from '@vehicle-cases/domain';
import { api } from '../api';
import { queryClient } from '../query/query-client';
import { rememberHold } from '../vehicles/off-road';
import { caseKeys } from './keys';

export function caseQuery(id: string): Omit<UseQueryOptions<FullCase>, 'enabled'> {
  return { queryKey: caseKeys.detail(id), queryFn: () => api.cases.get(id), meta: { keep: 'case' } };
}

/** Takes in a case that the server gave as an answer, and refreshes the lists and counts that it may change. */
export function rememberCase(answer: FullCase): void {
  queryClient.setQueryData<FullCase>(caseKeys.detail(answer.id), (known) =>
    known && known.last_seq > answer.last_seq ? known : answer,
  );
  rememberHold(answer);
  void queryClient.invalidateQueries({
    queryKey: caseKeys.all,
    predicate: ({ queryKey }) => !caseKeys.isDetail(queryKey),
  });
}

export function refreshCases(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: caseKeys.all });
}
