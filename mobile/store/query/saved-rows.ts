import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { withPresentNames } from '@vehicle-cases/domain';
import type {
  AdminLogEntry,
  CaseRow,
  Category,
  Depot,
  FullCase,
  Invite,
  Me,
  MemberRow,
  Membership,
  Overview,
  Page,
  Photo,
  Sla,
  TimelineEvent,
  Vehicle,
} from '@vehicle-cases/domain';

/**
 * A row as any release may have saved it: the named fields are those of 0.1.0. A field that is added to a row
 * does not compile until its function below gives it a value, as in `{ added: null, ...row }`.
 */
type Saved<Row, Always extends keyof Row> = Row extends unknown ? Pick<Row, Always> & Partial<Row> : never;

type FleetField = 'id' | 'org_id' | 'active';
type MemberField = FleetField | 'user_id' | 'display_name' | 'email' | 'role' | 'depot_id';
// prettier-ignore
type CaseRowField =
  | 'id' | 'org_id' | 'number' | 'client_id' | 'vehicle_id' | 'depot_id' | 'category_id' | 'description'
  | 'drivable' | 'odometer_km' | 'lat' | 'lng' | 'location_text' | 'reported_at' | 'status' | 'severity'
  | 'reporter_id' | 'assignee_id' | 'resolution_note' | 'reject_reason' | 'created_at' | 'updated_at'
  | 'due_at' | 'closed_at' | 'registration' | 'depot_name' | 'category_name' | 'category_kind'
  | 'reporter_name' | 'assignee_name' | 'photo_count' | 'overdue' | 'flags';
// prettier-ignore
type FullCaseField =
  | CaseRowField | 'make' | 'model' | 'events' | 'photos' | 'suggested_severity' | 'queue_position'
  | 'would_pass_over' | 'last_seq' | 'fingerprint';
// prettier-ignore
type EventField =
  | 'id' | 'org_id' | 'case_id' | 'seq' | 'type' | 'actor_id' | 'actor_role' | 'from_value' | 'to_value'
  | 'text' | 'details' | 'created_at' | 'hash' | 'actor_name' | 'from_name' | 'to_name';
// prettier-ignore
type LogField =
  | 'id' | 'actor_id' | 'actor_name' | 'subject' | 'subject_name' | 'action' | 'before' | 'after' | 'created_at';
type OverviewField = 'counts' | 'closed_from' | 'overdue' | 'needs_triage' | 'needs_owner' | 'oldest_open';

function caseRow(row: Saved<CaseRow, CaseRowField>): CaseRow {
  // As the server's upgrade does: an open case that was reported as not drivable holds its vehicle.
  const off_road = !row.drivable && row.closed_at === null;
  return {
    fleet_number: null,
    unread: false,
    off_road,
    off_road_since: off_road ? row.created_at : null,
    duplicate_of: null,
    closed_on: null,
    main_case_outcome: null,
    waiting_until: null,
    queue_position: null,
    ...row,
  };
}

function fullCase(row: Saved<FullCase, FullCaseField>): FullCase {
  return {
    registration_then: row.registration,
    depot_name_then: row.depot_name,
    category_name_then: row.category_name,
    vehicle_active: true,
    hold_restorable: !row.drivable && row.closed_at !== null,
    notes: [],
    duplicates: [],
    main_case: null,
    held_by_other_case: null,
    assignee_is_active_staff: null,
    would_pass_over_without_hold: null,
    would_self_promote: null,
    deadlines: null,
    ...row,
    ...caseRow(row),
    events: row.events.map(event),
    photos: row.photos.map(photo),
  };
}

function event(row: Saved<TimelineEvent, EventField>): TimelineEvent {
  return withPresentNames({ names: null, ...row });
}

function photo(
  row: Saved<Photo, 'id' | 'case_id' | 'storage_path' | 'width' | 'height' | 'created_at'>,
): Photo {
  return { kind: 'report', ...row };
}

function overview(row: Saved<Overview, OverviewField>): Overview {
  return { stalled: 0, duplicates: 0, off_road: 0, ...row, oldest_open: row.oldest_open.map(caseRow) };
}

function depot(row: Saved<Depot, FleetField | 'name'>): Depot {
  return { opening_hours: null, closed_dates: [], ...row };
}

function vehicle(
  row: Saved<Vehicle, FleetField | 'depot_id' | 'registration' | 'make' | 'model' | 'year'>,
): Vehicle {
  return { fleet_number: null, ...row };
}

function category(row: Saved<Category, FleetField | 'kind' | 'name'>): Category {
  return { suggested_severity: null, ...row };
}

function member(row: Saved<MemberRow, MemberField>): MemberRow {
  return { ...row };
}

function membership(row: Saved<Membership, MemberField | 'org_name' | 'time_zone'>): Membership {
  return { ...row };
}

function invite(
  row: Saved<Invite, 'code' | 'org_id' | 'role' | 'depot_id' | 'expires_at' | 'uses_left'>,
): Invite {
  return { email: null, mail: null, ...row };
}

function logEntry(row: Saved<AdminLogEntry, LogField>): AdminLogEntry {
  return { actor_name_then: row.actor_name, subject_name_now: null, depot_names_then: {}, ...row };
}

function sla(row: Saved<Sla, 'critical' | 'high' | 'medium' | 'low'>): Sla {
  return { opening_hours_for: [], ...row };
}

export function upgradeSavedMe(me: Saved<Me, 'membership' | 'memberships'>): Me {
  return {
    email: me.membership?.email ?? '',
    deactivated_in: [],
    language: null,
    email_alerts: true,
    sends_mail: false,
    erasures: 0,
    ...me,
    membership: me.membership && membership(me.membership),
    memberships: me.memberships.map(membership),
  };
}

/** By the first two parts of the query's key. */
const UPGRADES: Record<string, (saved: never) => unknown> = {
  'cases/detail': fullCase,
  'cases/list': inPages(caseRow),
  'cases/overview': overview,
  'pickers/depots': inList(depot),
  'pickers/vehicles': inList(vehicle),
  'pickers/categories': inList(category),
  'pickers/staff': inList(member),
  'pickers/sla': sla,
  'vehicles/off-road': (saved: { vehicles: Vehicle[] }) => ({
    ...saved,
    vehicles: saved.vehicles.map(vehicle),
  }),
  'admin-list/depots': inPages(depot),
  'admin-list/vehicles': inPages(vehicle),
  'admin-list/categories': inPages(category),
  'admin-list/members': inPages(member),
  'admin-list/invites': inPages(invite),
  'admin-list/log': inPages(logEntry),
};

/** Gives the rows of a saved query the fields that were added after it was saved. It throws on damaged data. */
export function upgradeSavedQuery(key: QueryKey, saved: unknown): unknown {
  const upgrade = UPGRADES[key.slice(0, 2).join('/')];
  return upgrade ? upgrade(saved as never) : saved;
}

function inList<Row>(upgrade: (row: Row) => unknown): (rows: Row[]) => unknown[] {
  return (rows) => rows.map((row) => upgrade(row));
}

function inPages<Row>(upgrade: (row: Row) => unknown): (saved: InfiniteData<Page<Row>>) => unknown {
  return (saved) => ({
    ...saved,
    pages: saved.pages.map((page) => ({ ...page, items: inList(upgrade)(page.items) })),
  });
}
