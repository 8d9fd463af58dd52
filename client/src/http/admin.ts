import type {
  AdminLogEntry,
  ApiKey,
  Category,
  CreatedApiKey,
  Depot,
  Invite,
  ListQuery,
  MemberChange,
  MemberQuery,
  MemberRow,
  NewApiKey,
  NewCategory,
  NewDepot,
  NewInvite,
  NewVehicle,
  Organisation,
  OrganisationChange,
  Page,
  Sla,
  SlaChange,
  SlaExample,
  SlaExampleRequest,
  VehicleQuery,
  VehicleRow,
  WithClientId,
} from '@vehicle-cases/domain';
import { MAX_PAGE_SIZE } from '@vehicle-cases/domain';
import { path, type Transport } from './transport';

export type Listing<Row> = (query?: ListQuery) => Promise<Page<Row>>;

export interface FleetCalls<Row, New, Query = ListQuery> {
  list: (query?: Query) => Promise<Page<Row>>;
  get(id: string): Promise<Row>;
  create(values: WithClientId<New>): Promise<Row>;
  change(id: string, values: Partial<New>): Promise<Row>;
}

export interface AdminCalls {
  depots: FleetCalls<Depot, NewDepot>;
  vehicles: FleetCalls<VehicleRow, NewVehicle, VehicleQuery>;
  categories: FleetCalls<Category, NewCategory>;
  members: {
    list(query?: MemberQuery): Promise<Page<MemberRow>>;
    get(id: string): Promise<MemberRow>;
    change(id: string, values: MemberChange): Promise<MemberRow>;
    signOut(id: string): Promise<null>;
    anonymise(id: string): Promise<MemberRow>;
  };
  invites: {
    list: Listing<Invite>;
    create(values: WithClientId<NewInvite>): Promise<Invite>;
    revoke(code: string): Promise<null>;
  };
  apiKeys: {
    list: Listing<ApiKey>;
    create(values: WithClientId<NewApiKey>): Promise<CreatedApiKey>;
    revoke(id: string): Promise<null>;
  };
  sla: {
    get(): Promise<Sla>;
    set(values: SlaChange): Promise<Sla>;
    example(values: SlaExampleRequest): Promise<SlaExample>;
  };
  organisation: { get(): Promise<Organisation>; change(values: OrganisationChange): Promise<Organisation> };
  adminLog: { list: Listing<AdminLogEntry> };
}

export function adminCalls(transport: Transport): AdminCalls {
  function calls<Row, New>(base: string): FleetCalls<Row, New> {
    return {
      list: (query) => transport.json('GET', base, { query }),
      get: (id) => transport.json('GET', base + path`/${id}`),
      create: (json) => transport.json('POST', base, { json }),
      change: (id, json) => transport.json('PATCH', base + path`/${id}`, { json }),
    };
  }
  return {
    depots: calls('/depots'),
    vehicles: calls('/vehicles'),
    categories: calls('/categories'),
    members: {
      ...calls<MemberRow, MemberChange>('/members'),
      anonymise: (id) => transport.json('POST', path`/members/${id}/anonymise`),
      signOut: (id) => transport.json('POST', path`/members/${id}/sign-out`),
    },
    invites: {
      ...calls<Invite, NewInvite>('/invites'),
      revoke: (code) => transport.json('DELETE', path`/invites/${code}`),
    },
    apiKeys: {
      ...calls<CreatedApiKey, NewApiKey>('/api-keys'),
      revoke: (id) => transport.json('DELETE', path`/api-keys/${id}`),
    },
    sla: {
      get: () => transport.json('GET', '/sla'),
      set: (json) => transport.json('PUT', '/sla', { json }),
      example: (json) => transport.json('POST', '/sla/example', { json }),
    },
    organisation: {
      get: () => transport.json('GET', '/organisation'),
      change: (json) => transport.json('PATCH', '/organisation', { json }),
    },
    adminLog: calls<AdminLogEntry, never>('/admin-log'),
  };
}

/** Every row of a list, for filling a picker. */
export async function listAll<Row>(list: Listing<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ limit: MAX_PAGE_SIZE, cursor });
    rows.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return rows;
}
