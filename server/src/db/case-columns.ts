import type { CaseState } from '@vehicle-cases/domain';

/** Who may change each column of a stored case. The database's grants and the write path both follow it. */
const UPDATED_BY: Record<keyof CaseState, 'nobody' | 'staff' | 'members'> = {
  id: 'nobody',
  org_id: 'nobody',
  number: 'nobody',
  client_id: 'nobody',
  vehicle_id: 'staff',
  depot_id: 'staff',
  category_id: 'staff',
  reporter_id: 'nobody',
  description: 'nobody',
  drivable: 'nobody',
  odometer_km: 'staff',
  lat: 'nobody',
  lng: 'nobody',
  location_text: 'nobody',
  reported_at: 'nobody',
  created_at: 'nobody',
  status: 'staff',
  severity: 'staff',
  assignee_id: 'staff',
  resolution_note: 'staff',
  reject_reason: 'staff',
  due_at: 'staff',
  closed_at: 'staff',
  first_rated_at: 'staff',
  first_assigned_at: 'staff',
  closed_ms: 'staff',
  lasting_flags: 'staff',
  off_road_since: 'staff',
  hold_restorable: 'staff',
  duplicate_of: 'staff',
  main_case_outcome: 'staff',
  waiting_until: 'staff',
  handed_back: 'staff',
  promoted_by: 'staff',
  work_photo_count: 'staff',
  status_history: 'staff',
  queue_ms: 'staff',
  not_started_ms: 'staff',
  work_ms: 'staff',
  waiting_ms: 'staff',
  taken_by: 'staff',
  closed_by: 'staff',
  raised_flags: 'staff',
  last_flagged_at: 'staff',
  updated_at: 'members',
  last_seq: 'members',
  fingerprint: 'members',
  photo_count: 'members',
};

// Prepared statements name their columns, so that a migration run by a newer server does not break them.
export const STATE_COLUMNS = Object.keys(UPDATED_BY) as (keyof CaseState)[];
/** What a comment or a photo changes, and all that a reporter may change. */
export const MEMBER_COLUMNS = STATE_COLUMNS.filter((name) => UPDATED_BY[name] === 'members');
export const STAFF_COLUMNS = STATE_COLUMNS.filter((name) => UPDATED_BY[name] !== 'nobody');
