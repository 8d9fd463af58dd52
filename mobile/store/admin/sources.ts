import type { QueryKey } from '@tanstack/react-query';
import type { FleetCalls, Listing } from '@vehicle-cases/client';
import type {
  AdminLogEntry,
  Invite,
  MemberChange,
  MemberRow,
  NewInvite,
  OrganisationChange,
  SlaHours,
} from '@vehicle-cases/domain';
import { api, refreshMembership } from '../api';
import { refreshPicker } from '../common/pickers';
import { queryClient } from '../query/query-client';

/** One of the admin's lists. */
export interface Source<Row> {
  name: string;
  list: Listing<Row>;
  keyOf: (row: Row) => string;
  /** Its rows change without an admin's doing, so they are read again whenever they come into view. */
  volatile?: boolean;
}

export type FleetSource<Row, New> = Source<Row> & FleetCalls<Row, New> & { name: FleetName };
type FleetName = 'depots' | 'vehicles' | 'categories';

export const DEPOTS = fleetSource('depots', api.depots);
export const VEHICLES = fleetSource('vehicles', api.vehicles);
export const CATEGORIES = fleetSource('categories', api.categories);
export const MEMBERS: Source<MemberRow> = {
  name: 'members',
  list: api.members.list,
  keyOf: idOf,
  volatile: true,
};
export const INVITES: Source<Invite> = {
  name: 'invites',
  list: api.invites.list,
  keyOf: ({ code }) => code,
  volatile: true,
};
export const ADMIN_LOG: Source<AdminLogEntry> = { name: 'log', list: api.adminLog.list, keyOf: idOf };

export const adminKeys = {
  lists: (name: string): QueryKey => ['admin-list', name],
  list: (name: string, search: string): QueryKey => ['admin-list', name, search],
  row: (name: string, key: string): QueryKey => ['admin-row', name, key],
};

export async function changeMember(id: string, values: MemberChange): Promise<void> {
  const member = await api.members.change(id, values);
  queryClient.setQueryData(adminKeys.row(MEMBERS.name, id), member);
  refreshMembership();
  await Promise.all([refreshList(MEMBERS.name), refreshList(INVITES.name), refreshPicker('staff')]);
}

export async function createInvite(values: NewInvite): Promise<Invite> {
  const invite = await api.invites.create(values);
  queryClient.setQueryData(adminKeys.row(INVITES.name, invite.code), invite);
  await refreshList(INVITES.name);
  return invite;
}

export async function revokeInvite(code: string): Promise<void> {
  await api.invites.revoke(code).finally(() => refreshList(INVITES.name));
}

export async function changeSlaHours(hours: Partial<SlaHours>): Promise<void> {
  await api.sla.set({ ...(await api.sla.get()), ...hours });
  await refreshPicker('sla');
}

export async function changeOrganisation(values: OrganisationChange): Promise<void> {
  await api.organisation.change(values);
  refreshMembership();
}

// A save ends only when the lists behind the form show it.
function fleetSource<Row extends { id: string }, New>(
  name: FleetName,
  calls: FleetCalls<Row, New>,
): FleetSource<Row, New> {
  async function shown(row: Row): Promise<Row> {
    queryClient.setQueryData<Row>(adminKeys.row(name, row.id), (opened) => opened && row);
    await Promise.all([refreshList(name), refreshPicker(name)]);
    return row;
  }
  return {
    name,
    keyOf: idOf,
    list: calls.list,
    create: (values) => calls.create(values).then(shown),
    change: (id, values) => calls.change(id, values).then(shown),
  };
}

function refreshList(name: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: adminKeys.lists(name) });
}

function idOf({ id }: { id: string }): string {
  return id;
}
