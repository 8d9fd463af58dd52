import type { CaseEvent, EventOf, FiledReport } from './event';
import { flagsRaisedBy, LASTING_FLAGS, type LastingFlag } from './flags';
import type { Severity } from './severity';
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
  return first?.type === 'created' ? rest.reduce(applyEvent, initialState(first)) : null;
}

export function initialState(created: EventOf<'created'>): CaseState {
  return {
    ...created.details.report,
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
    lasting_flags: LASTING_FLAGS.filter(
      (flag) => raised.includes(flag) || state.lasting_flags.includes(flag),
    ),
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
        severity: event.to_value,
        due_at: event.details.to_due_at,
        first_rated_at: state.first_rated_at ?? at,
      };
    case 'status_changed': {
      const status = event.to_value;
      return {
        status,
        closed_at: isClosed(status) ? at : null,
        resolution_note: status === 'resolved' ? event.text : null,
        reject_reason: status === 'rejected' ? event.text : null,
      };
    }
    case 'reopened':
      return {
        status: event.to_value,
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
