import { exactCaseNumber, isClosed, type CaseFilters, type CaseRow } from '@vehicle-cases/domain';
import { api } from '../api';
import { useLiveQuery } from '../query/live-query';
import { caseKeys } from './keys';

/** The case whose number a search names, open or closed and whatever the filters. */
export function useExactCase(q: string | undefined): CaseRow | undefined {
  const number = q ? exactCaseNumber(q) : null;
  // "#1" also finds descriptions that mention #1 or #12, and those were written after case 1.
  const rows = useFirstRows(number === null ? null : { q: `#${number}`, sort: 'age' });
  return rows?.find((row) => row.number === number);
}

/** For a search that finds nothing among open or among closed cases: the same on the other side, if it finds any. */
export function useOtherSideMatches(filters: CaseFilters, findsNothing: boolean): CaseFilters | null {
  const { q, status, depot, vehicle, category, assignee, severity } = filters;
  const sides = new Set(
    status?.map((one) => (one === 'open' || one === 'closed' ? one : isClosed(one) ? 'closed' : 'open')),
  );
  const other: CaseFilters | null =
    q && findsNothing && sides.size === 1
      ? {
          q,
          depot,
          vehicle,
          category,
          assignee,
          severity,
          status: [sides.has('open') ? 'closed' : 'open'],
          sort: 'newest',
        }
      : null;
  return useFirstRows(other)?.length ? other : null;
}

function useFirstRows(filters: CaseFilters | null): CaseRow[] | undefined {
  const { data } = useLiveQuery({
    queryKey: caseKeys.search(filters ?? {}),
    queryFn: () => api.cases.list(filters ?? {}),
    enabled: filters !== null,
  });
  return data?.items;
}
