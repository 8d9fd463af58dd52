import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listAll } from '@vehicle-cases/client';
import type { Page } from '@vehicle-cases/domain';
import type { Paged } from '@/lib/common/paged';
import { useDepots, useVehicles } from '../common/pickers';
import { BY_CURSOR, usePaged } from '../query/paging';
import { queryClient } from '../query/query-client';
import { adminKeys, INVITES, MEMBERS, type Source } from './sources';

export const SETUP_STEPS = ['depot', 'vehicle', 'invite'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function useAdminList<Row>(source: Source<Row>, q = ''): Paged<Row> {
  return usePaged(
    useInfiniteQuery({
      ...BY_CURSOR,
      queryKey: adminKeys.list(source.name, q),
      queryFn: ({ pageParam }) => source.list({ q, cursor: pageParam }),
      placeholderData: keepPreviousData,
      meta: q === '' ? { keep: 'list' } : {},
    }),
  );
}

/** The row that was tapped in a list. The API has no call for one row, so after a reload the list is searched. */
export function useAdminRow<Row>(source: Source<Row>, key: string): UseQueryResult<Row | null> {
  const isWanted = (row: Row): boolean => source.keyOf(row) === key;
  return useQuery({
    queryKey: adminKeys.row(source.name, key),
    queryFn: async () => (await listAll(source.list)).find(isWanted) ?? null,
    initialData: () => shownRows(source).find(isWanted),
    staleTime: source.volatile ? 0 : Infinity,
    gcTime: 0,
  });
}

/** What a new organisation lacks first. Null once it lacks nothing, and while that is not known. */
export function useSetupStep(): SetupStep | null {
  const depots = useDepots().data;
  const vehicles = useVehicles().data;
  const members = useAdminList(MEMBERS).rows;
  const invites = useAdminList(INVITES).rows;
  if (depots?.length === 0) return 'depot';
  if (depots && vehicles?.length === 0) return 'vehicle';
  const isAlone = members?.length === 1 && invites?.every(({ role }) => role === 'admin');
  return depots && vehicles && isAlone ? 'invite' : null;
}

function shownRows<Row>({ name }: Source<Row>): Row[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Row>>>({ queryKey: adminKeys.lists(name), type: 'active' })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
}
