import { can, type Role } from '../access/permissions';
import { caseFlags } from './flags';
import { isOverdue, type SlaHours } from './sla';
import type { CaseState } from './state';
import type { CaseRow } from './views';

/** What a row shows from other tables. */
export type CaseNames = Pick<
  CaseRow,
  'registration' | 'depot_name' | 'category_name' | 'category_kind' | 'reporter_name' | 'assignee_name'
> & { assignee_is_active_staff: boolean };

/** Stored with a case, but in no row of a list. */
export const INTERNAL_FIELDS = [
  'first_rated_at',
  'first_assigned_at',
  'closed_ms',
  'last_seq',
  'fingerprint',
] as const;

export type NamedCase = Omit<CaseState, (typeof INTERNAL_FIELDS)[number]> & CaseNames;

export interface Viewpoint {
  role: Role;
  now: Date;
  sla: SlaHours;
}

/** A stored case as one role sees it. Fields are named one by one, so that no internal column leaks. */
export function presentCase(source: NamedCase, { role, now, sla }: Viewpoint): CaseRow {
  const assigneeIsActiveStaff = source.assignee_is_active_staff;
  return {
    id: source.id,
    org_id: source.org_id,
    number: source.number,
    client_id: source.client_id,
    vehicle_id: source.vehicle_id,
    registration: source.registration,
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
    photo_count: source.photo_count,
    overdue: isOverdue(source, now),
    flags: can(role, 'see_all_cases') ? caseFlags(source, { now, sla, assigneeIsActiveStaff }) : [],
  };
}
