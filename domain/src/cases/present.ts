import { can, type Actor, type Role } from '../access/permissions';
import { FIGURE_FIELDS } from '../statistics/case-figures';
import { caseFlags, isSelfPromotion } from './flags';
import { suggestedSeverity, type Severity } from './severity';
import { isOverdue } from './sla';
import type { SlaHours } from './sla-settings';
import type { CaseState } from './state';
import type { CaseRow, FullCase } from './views';

/** What a row shows from other tables. */
export type CaseNames = Pick<
  CaseRow,
  | 'registration'
  | 'fleet_number'
  | 'depot_name'
  | 'category_name'
  | 'category_kind'
  | 'reporter_name'
  | 'assignee_name'
  | 'unread'
> & { assignee_is_active_staff: boolean };

/** Stored with a case, but in no row of a list. */
export const INTERNAL_FIELDS = [
  ...FIGURE_FIELDS,
  'first_rated_at',
  'first_assigned_at',
  'due_soon_at',
  'closed_ms',
  'hold_restorable',
  'promoted_by',
  'work_photo_count',
  'last_seq',
  'fingerprint',
] as const;

export type NamedCase = Omit<CaseState, (typeof INTERNAL_FIELDS)[number]> &
  CaseNames &
  Partial<Pick<CaseRow, 'queue_position'>>;

export interface Viewpoint {
  role: Role;
  now: Date;
  /** The date in the organisation's zone. */
  today: string;
  /** The date of a time in the organisation's zone. */
  dateOf: (time: string) => string;
  sla: SlaHours;
}

/** A stored case as one role sees it. Fields are named one by one, so that no internal column leaks. */
export function presentCase(source: NamedCase, { role, now, today, dateOf, sla }: Viewpoint): CaseRow {
  const assigneeIsActiveStaff = source.assignee_is_active_staff;
  return {
    id: source.id,
    org_id: source.org_id,
    number: source.number,
    client_id: source.client_id,
    vehicle_id: source.vehicle_id,
    registration: source.registration,
    fleet_number: source.fleet_number,
    depot_id: source.depot_id,
    depot_name: source.depot_name,
    category_id: source.category_id,
    category_name: source.category_name,
    category_kind: source.category_kind,
    description: source.description,
    drivable: source.drivable,
    odometer_km: source.odometer_km,
    lat: source.lat,
    lng: source.lng,
    location_text: source.location_text,
    status: source.status,
    severity: source.severity,
    reporter_id: source.reporter_id,
    reporter_name: source.reporter_name,
    assignee_id: source.assignee_id,
    assignee_name: source.assignee_name,
    resolution_note: source.resolution_note,
    reject_reason: source.reject_reason,
    reported_at: source.reported_at,
    created_at: source.created_at,
    updated_at: source.updated_at,
    due_at: source.due_at,
    closed_at: source.closed_at,
    closed_on: source.closed_at && dateOf(source.closed_at),
    off_road: source.off_road_since !== null,
    off_road_since: source.off_road_since,
    duplicate_of: source.duplicate_of,
    main_case_outcome: source.main_case_outcome,
    waiting_until: source.waiting_until,
    queue_position: source.queue_position ?? null,
    photo_count: source.photo_count,
    unread: source.unread,
    overdue: isOverdue(source, now),
    flags: can(role, 'see_all_cases') ? caseFlags(source, { now, today, sla, assigneeIsActiveStaff }) : [],
  };
}

/** What the case in full shows besides its row, as it is stored. Notes and linked cases are read only for staff. */
export interface CaseExtras
  extends
    Pick<CaseState, 'hold_restorable' | 'promoted_by' | 'last_seq' | 'fingerprint'>,
    Pick<FullCase, 'registration_then' | 'depot_name_then' | 'category_name_then'>,
    Pick<FullCase, 'make' | 'model' | 'vehicle_active' | 'events' | 'photos'> {
  category_severity: Severity | null;
  /** Of a case that has never had an assignee, with the hold that reopening would restore. */
  passed_over: number | null;
  /** The same if that hold is declined. Null when there is none to decline. */
  passed_over_without_hold: number | null;
  staff?: Pick<FullCase, 'notes' | 'duplicates' | 'main_case' | 'held_by_other_case' | 'deadlines'>;
}

export function presentFullCase(
  source: NamedCase & CaseExtras,
  actor: Actor,
  viewpoint: Viewpoint,
): FullCase {
  const { staff } = source;
  // Adding this many fields after a spread takes twenty times as long.
  return Object.assign(presentCase(source, viewpoint), {
    make: source.make,
    model: source.model,
    registration_then: source.registration_then,
    depot_name_then: source.depot_name_then,
    category_name_then: source.category_name_then,
    vehicle_active: source.vehicle_active,
    events: source.events,
    photos: source.photos,
    suggested_severity: suggestedSeverity(source),
    last_seq: source.last_seq,
    fingerprint: source.fingerprint,
    hold_restorable: source.hold_restorable,
    notes: staff?.notes ?? [],
    duplicates: staff?.duplicates ?? [],
    main_case: staff?.main_case ?? null,
    held_by_other_case: staff?.held_by_other_case ?? null,
    assignee_is_active_staff: staff ? source.assignee_is_active_staff : null,
    would_pass_over: staff ? source.passed_over : null,
    would_pass_over_without_hold: staff ? source.passed_over_without_hold : null,
    would_self_promote: staff ? source.assignee_id === null && isSelfPromotion(source, actor.id) : null,
    deadlines: staff?.deadlines ?? null,
  });
}
