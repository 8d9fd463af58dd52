import type { CaseEvent, FiledReport } from './event';
import { LASTING_FLAGS, type LastingFlag } from './flags';
import { isLowerSeverity, type Severity } from './severity';
import { isClosed, type Status } from './status';

/** A case's stored row. All of it follows from the case's events, and only events change it. */
export interface CaseState extends FiledReport {
  id: string;
  org_id: string;
  reporter_id: string;
  status: Status;
  severity: Severity | null;
  assignee_id: string | null;
  resolution_note: string | null;
  reject_reason: string | null;
  created_at: string;
  updated_at: string;
  due_at: string | null;
  closed_at: string | null;
  first_rated_at: string | null;
  first_assigned_at: string | null;
  /** Time spent closed before being reopened, which resolve time leaves out. */
  closed_ms: number;
  lasting_flags: LastingFlag[];
  photo_count: number;
  last_seq: number;
  fingerprint: string;
}

/** The row that a case's events lead to, or null when they do not begin with a report. */
export function replay([first, ...rest]: CaseEvent[]): CaseState | null {
  if (!first?.details.report) return null;
  return rest.reduce(applyEvent, initialState(first, first.details.report));
}

export function initialState(created: CaseEvent, report: FiledReport): CaseState {
  return {
    ...report,
    id: created.case_id,
    org_id: created.org_id,
    reporter_id: created.actor_id,
    status: 'new',
    severity: null,
    assignee_id: null,
    resolution_note: null,
    reject_reason: null,
    created_at: created.created_at,
    updated_at: created.created_at,
    due_at: null,
    closed_at: null,
    first_rated_at: null,
    first_assigned_at: null,
    closed_ms: 0,
    lasting_flags: [],
    photo_count: 0,
    last_seq: created.seq,
    fingerprint: created.hash,
  };
}

export function applyEvent(state: CaseState, event: CaseEvent): CaseState {
  const raised = flagsRaisedBy(state, event);
  // Conflict checks compare `updated_at`, so it moves even when the clock stands still or steps back.
  const updatedMs = Math.max(Date.parse(event.created_at), Date.parse(state.updated_at) + 1);
  return {
    ...state,
    ...fieldsChangedBy(state, event),
    lasting_flags: LASTING_FLAGS.filter((flag) => raised[flag] || state.lasting_flags.includes(flag)),
    updated_at: new Date(updatedMs).toISOString(),
    last_seq: event.seq,
    fingerprint: event.hash,
  };
}

function fieldsChangedBy(state: CaseState, event: CaseEvent): Partial<CaseState> {
  const at = event.created_at;
  switch (event.type) {
    case 'assigned':
      return { assignee_id: event.to_value, first_assigned_at: state.first_assigned_at ?? at };
    case 'severity_set':
      return {
        severity: event.to_value as Severity,
        due_at: event.details.to_due_at ?? null,
        first_rated_at: state.first_rated_at ?? at,
      };
    case 'status_changed': {
      const status = event.to_value as Status;
      return {
        status,
        closed_at: isClosed(status) ? at : null,
        resolution_note: status === 'resolved' ? event.text : null,
        reject_reason: status === 'rejected' ? event.text : null,
      };
    }
    case 'reopened':
      return {
        status: event.to_value as Status,
        closed_at: null,
        resolution_note: null,
        reject_reason: null,
        closed_ms: state.closed_ms + Date.parse(at) - Date.parse(state.closed_at ?? at),
      };
    case 'photo_added':
      return { photo_count: state.photo_count + 1 };
    case 'created':
    case 'comment':
      return {};
  }
}

function flagsRaisedBy(state: CaseState, event: CaseEvent): Record<LastingFlag, boolean> {
  const movedTo = event.type === 'status_changed' ? (event.to_value as Status) : null;
  return {
    out_of_turn: (event.details.passed_over ?? 0) > 0,
    downgraded: event.type === 'severity_set' && isLowerSeverity(event.to_value as Severity, state.severity),
    rejected_overdue: movedTo === 'rejected' && state.due_at !== null && event.created_at > state.due_at,
    resolved_unrated: movedTo === 'resolved' && state.severity === null,
    reopened: event.type === 'reopened',
    self_handled: movedTo !== null && isClosed(movedTo) && event.actor_id === state.reporter_id,
  };
}
