import type { QueryKey } from '@tanstack/react-query';
import { listAll, type FleetCalls, type Listing } from '@vehicle-cases/client';
import type {
  ApiKey,
  CreatedApiKey,
  Invite,
  MemberChange,
  MemberRow,
  NewApiKey,
  NewInvite,
  NewVehicle,
  OrganisationChange,
  Sla,
  Vehicle,
} from '@vehicle-cases/domain';
import { api, refreshMembership } from '../api';
import {
  confirmedByReading,
  confirmedRemoval,
  hasValues,
  nullIfMissing,
  type CreateAttempt,
} from '../api/lost-answer';
import { refreshPicker } from '../common/pickers';
import { queryClient } from '../query/query-client';

// A form counts an invite's expiry from the moment of sending, and offers lifetimes that are days apart.
const SAME_EXPIRY_MS = 12 * 3_600_000;

/** One of the admin's lists. */
export interface Source<Row> {
  name: string;
  list: Listing<Row>;
  /** Null when there is no such row. */
  find: (key: string) => Promise<Row | null>;
  keyOf: (row: Row) => string;
}

export interface FleetSource<Row, New> extends Source<Row> {
  name: 'depots' | 'vehicles' | 'categories';
  create(values: New, attempt: CreateAttempt): Promise<Row>;
  change(id: string, values: Partial<New>): Promise<Row>;
}

export const DEPOTS = fleetSource('depots', api.depots);
export const VEHICLES = fleetSource<Vehicle, NewVehicle>('vehicles', api.vehicles);
export const CATEGORIES = fleetSource('categories', api.categories);
export const MEMBERS: Source<MemberRow> = {
  name: 'members',
  list: api.members.list,
  find: (id) => api.members.get(id).catch(nullIfMissing),
  keyOf: ({ id }) => id,
};
export const INVITES: Source<Invite> = {
  name: 'invites',
  list: api.invites.list,
  find: async (code) => (await listAll(api.invites.list)).find((invite) => invite.code === code) ?? null,
  keyOf: ({ code }) => code,
};
export const API_KEYS: Source<ApiKey> = {
  name: 'api-keys',
  list: api.apiKeys.list,
  find: async (id) => (await listAll(api.apiKeys.list)).find((key) => key.id === id) ?? null,
  keyOf: ({ id }) => id,
};

export const adminKeys = {
  lists: (name: string): QueryKey => ['admin-list', name],
  list: (name: string, search: string): QueryKey => ['admin-list', name, search],
  slaExample: (request: string): QueryKey => ['admin-sla-example', request],
  wholeLog: ['admin-log'],
  rows: ['admin-row'],
  row: (name: string, key: string): QueryKey => ['admin-row', name, key],
};

/** For the forms that are open, when another admin may have changed their rows. */
export function refreshOpenedRows(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: adminKeys.rows });
}

export async function changeMember(id: string, values: MemberChange): Promise<void> {
  const { change, get } = api.members;
  await showRow(
    MEMBERS.name,
    id,
    await confirmedByReading(change(id, values), () => get(id), hasValues(values)),
  );
  refreshMembership();
  await Promise.all([refreshList(MEMBERS.name), refreshInvites(), refreshPicker('staff')]);
}

export async function createInvite(values: NewInvite, attempt: CreateAttempt): Promise<Invite> {
  const send = (): Promise<Invite> =>
    thenRefresh(
      attempt.send((client_id) => api.invites.create({ ...values, client_id })),
      refreshInvites,
    );
  const isFromBeforeReload = attempt.keepAcrossReload();
  let invite = await send();
  // An invite cannot be changed, so one that was made before the form was mended is replaced.
  if (!hasTerms(invite, values)) {
    // One from before a reload may have been handed out since.
    if (!isFromBeforeReload) await revokeInvite(invite.code);
    attempt.restart();
    invite = await send();
  }
  queryClient.setQueryData(adminKeys.row(INVITES.name, invite.code), invite);
  return invite;
}

export async function revokeInvite(code: string): Promise<void> {
  await thenRefresh(
    confirmedRemoval(api.invites.revoke(code), () => INVITES.find(code)),
    refreshInvites,
  );
}

export async function createApiKey(
  values: NewApiKey,
  attempt: CreateAttempt,
): Promise<Required<CreatedApiKey>> {
  const sending = attempt.send((client_id) => api.apiKeys.create({ ...values, client_id }));
  const { token, ...key } = await thenRefresh(sending, () => refreshList(API_KEYS.name));
  if (token) return { ...key, token };
  // Its token was in an answer that was lost, so nobody can use it.
  await revokeApiKey(key.id);
  attempt.restart();
  return createApiKey(values, attempt);
}

export async function revokeApiKey(id: string): Promise<void> {
  await thenRefresh(
    confirmedRemoval(api.apiKeys.revoke(id), () => API_KEYS.find(id)),
    () => refreshList(API_KEYS.name),
  );
}

/** An admin who signs themselves out learns so from the next answer. */
export async function signOutMember(id: string): Promise<void> {
  await api.members.signOut(id);
  refreshMembership();
}

export async function changeSlaHours(hours: Partial<Sla>): Promise<void> {
  const { get, set } = api.sla;
  await confirmedByReading(set({ ...(await get()), ...hours }), get, hasValues(hours));
  await refreshPicker('sla');
}

export async function changeOrganisation(values: OrganisationChange): Promise<void> {
  const { change, get } = api.organisation;
  await showRow('organisation', '', await confirmedByReading(change(values), get, hasValues(values)));
  refreshMembership();
}

function fleetSource<Row extends { id: string }, New extends object>(
  name: FleetSource<Row, New>['name'],
  calls: FleetCalls<Row, New>,
): FleetSource<Row, New> {
  const refresh = (): Promise<unknown> => Promise.all([refreshList(name), refreshPicker(name)]);

  async function change(id: string, values: Partial<New>): Promise<Row> {
    const row = await confirmedByReading(calls.change(id, values), () => calls.get(id), hasValues(values));
    await showRow(name, id, row);
    return row;
  }

  async function create(values: New, attempt: CreateAttempt): Promise<Row> {
    const row = await attempt.send((client_id) => calls.create({ ...values, client_id }));
    return hasValues(values)(row) ? row : change(row.id, values);
  }

  return {
    name,
    list: calls.list,
    find: (id) => calls.get(id).catch(nullIfMissing),
    keyOf: ({ id }) => id,
    create: (values, attempt) => thenRefresh(create(values, attempt), refresh),
    change: (id, values) => thenRefresh(change(id, values), refresh),
  };
}

/** A save ends only when the lists behind the form show it. After a failure they catch up too, unawaited. */
async function thenRefresh<Saved>(saving: Promise<Saved>, refresh: () => Promise<unknown>): Promise<Saved> {
  const saved = await saving.catch((error: unknown) => {
    void refresh();
    throw error;
  });
  await refresh();
  return saved;
}

async function showRow<Row>(name: string, key: string, row: Row): Promise<void> {
  const queryKey = adminKeys.row(name, key);
  // A read that began before the change must not end after it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Row>(queryKey, (opened) => opened && row);
}

function hasTerms(invite: Invite, { expires_at, ...terms }: NewInvite): boolean {
  const expiryApart = Math.abs(Date.parse(invite.expires_at) - Date.parse(expires_at ?? invite.expires_at));
  return hasValues(terms)(invite) && expiryApart < SAME_EXPIRY_MS;
}

function refreshList(name: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: adminKeys.lists(name) });
}

function refreshInvites(): Promise<void> {
  return refreshList(INVITES.name);
}
