import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Organisation, Page } from '@vehicle-cases/domain';
import type { Paged } from '@/lib/common/paged';
import { api } from '../api';
import { useDepots, useVehicles } from '../common/pickers';
import { BY_CURSOR, usePaged } from '../query/paging';
import { queryClient } from '../query/query-client';
import { adminKeys, INVITES, MEMBERS, type Source } from './sources';

export const SETUP_STEPS = ['depot', 'vehicle', 'invite'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function useAdminList<Row>(source: Pick<Source<Row>, 'name' | 'list'>, q = ''): Paged<Row> {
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

/** Shows the row that was tapped in a list at once, and reads it afresh, since the list may be old. */
export function useAdminRow<Row>(source: Source<Row>, key: string): UseQueryResult<Row | null> {
  return useQuery({
    queryKey: adminKeys.row(source.name, key),
    queryFn: () => source.find(key),
    initialData: () => shownRows(source).find((row) => source.keyOf(row) === key),
    gcTime: 0,
  });
}

export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery({ queryKey: adminKeys.row('organisation', ''), queryFn: api.organisation.get, gcTime: 0 });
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
