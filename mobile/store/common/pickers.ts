import {
  notifyManager,
  useQueries,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listAll } from '@vehicle-cases/client';
import {
  isActiveStaff,
  type Category,
  type Depot,
  type MemberRow,
  type Sla,
  type Vehicle,
} from '@vehicle-cases/domain';
import { useSyncExternalStore } from 'react';
import { api } from '../api';
import { queryClient } from '../query/query-client';
import { useCan } from '../session';

const FRESH_MS = 30_000;
const EMPTY_FLEET_RECHECK_MS = 4000;

type PickerName = 'depots' | 'vehicles' | 'categories' | 'staff' | 'sla';

const pickerKeys = { list: (name: PickerName): QueryKey => ['pickers', name] };

const depots = picker('depots', () => listAll(api.depots.list));
const vehicles = picker('vehicles', () => listAll(api.vehicles.list));
const categories = picker('categories', () => listAll(api.categories.list));
const staff = picker('staff', () => listAll((page) => api.members.list({ ...page, assignees: true })));
const sla = picker('sla', () => api.sla.get());

/** Deactivated depots, vehicles and categories are included, since past cases still name them. */
export function useDepots(): UseQueryResult<Depot[]> {
  return useQuery(depots);
}

export function useDepotName(): (id: string | null) => string | undefined {
  const { data } = useDepots();
  return (id) => data?.find((depot) => depot.id === id)?.name;
}

/** A deactivated depot counts as none. */
export function useActiveDepot(): (id: string | null) => Depot | undefined {
  const { data } = useDepots();
  return (id) => data?.find((depot) => depot.id === id && depot.active);
}

/** While it is true, the fleet is read again until an admin has added to it. */
export function useHasNoVehicles(): boolean {
  const { data } = useQuery({
    ...vehicles,
    refetchInterval: ({ state }) => state.data?.length === 0 && EMPTY_FLEET_RECHECK_MS,
  });
  return data?.length === 0;
}

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useQuery(vehicles);
}

/** The fleet, once a screen or `usePickersKeptReady` has asked for it. A query would parse the saved copy at once. */
export function useKnownVehicles(): Vehicle[] | undefined {
  return useSyncExternalStore(onQueryChange, () => queryClient.getQueryData(vehicles.queryKey));
}

function onQueryChange(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

export function useCategories(): UseQueryResult<Category[]> {
  return useQuery(categories);
}

/** The members that a case can be assigned to, read afresh for their open cases. A reporter gets no data. */
export function useStaff(): UseQueryResult<MemberRow[]> {
  return useQuery({
    ...staff,
    select: activeStaff,
    refetchOnMount: 'always',
    enabled: useCan('handle_cases'),
  });
}

/** The staff, and former staff whom cases still name as their assignee. A reporter gets no data. */
export function useAssignees(): UseQueryResult<MemberRow[]> {
  return useQuery({ ...staff, enabled: useCan('handle_cases') });
}

export function useSlaHours({ afresh = false } = {}): UseQueryResult<Sla> {
  return useQuery({ ...sla, refetchOnMount: afresh ? 'always' : true });
}

/** Loads the lists at sign-in and after every spell offline, so that a report can be made without a signal. */
export function usePickersKeptReady(): void {
  const enabled = useCan('handle_cases');
  useQueries({ queries: [depots, vehicles, categories, sla, { ...staff, enabled }], combine: () => null });
}

export function refreshPicker(name: PickerName): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: pickerKeys.list(name) });
}

function activeStaff(members: MemberRow[]): MemberRow[] {
  return members.filter(isActiveStaff);
}

function picker<Data>(name: PickerName, queryFn: () => Promise<Data>): UseQueryOptions<Data> {
  return { queryKey: pickerKeys.list(name), queryFn, staleTime: FRESH_MS, meta: { keep: 'picker' } };
}
