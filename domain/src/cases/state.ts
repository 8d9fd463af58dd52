import { ERASED_REPORT, ERASED_TEXT } from '../erasure/erased';
import { FIGURES_OF_NEW_CASE, figuresChangedBy, type CaseFigures } from '../statistics/case-figures';
import type { CaseEvent, ErasedPart, EventOf, FiledReport } from './event';
import { flagsRaisedBy, LASTING_FLAGS, type LastingFlag } from './flags';
import { holdAfter, NO_HOLD } from './hold';
import { isLowerSeverity, type Severity } from './severity';
import { isClosed, type ClosedStatus, type Status } from './status';

/** A case's stored row. All of it follows from the case's events, and only events change it. */
export interface CaseState extends FiledReport, CaseFigures {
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
  /** Null unless the deadline counts opening hours. Read them through `halfTimeAt` and `dueSoonAt`. */
  half_time_at: string | null;
  due_soon_at: string | null;
  closed_at: string | null;
  first_rated_at: string | null;
  first_assigned_at: string | null;
  /** Time spent closed before being reopened, which resolve time leaves out. */
  closed_ms: number;
  lasting_flags: LastingFlag[];
  /** When its hold on the vehicle began. Null when it has none. */
  off_road_since: string | null;
  /** Whether closing lifted a hold or passed it on, so that reopening restores it. */
  hold_restorable: boolean;
  duplicate_of: string | null;
  /** On a duplicate: how its main case was closed. Null while that is open. */
  main_case_outcome: ClosedStatus | null;
  /** The date on which the parts are expected. */
  waiting_until: string | null;
  /** Whether the assignee has asked for a new one. */
  handed_back: boolean;
  /** The member whose rating moved it past other cases, until it is lowered or someone else rates it. */
  promoted_by: string | null;
  /** Work photos included. */
  photo_count: number;
  work_photo_count: number;
  last_seq: number;
  fingerprint: string;
}

/** The row that a case's events lead to, or null when they do not begin with a report. */
export function replay([first, ...rest]: CaseEvent[]): CaseState | null {
  return first?.type === 'created' ? rest.reduce(applyEvent, initialState(first)) : null;
}

export function initialState(created: EventOf<'created'>): CaseState {
  // Fields that follow a spread are added one by one, which would take most of a replay's time.
  return {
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
    half_time_at: null,
    due_soon_at: null,
    closed_at: null,
    first_rated_at: null,
    first_assigned_at: null,
    closed_ms: 0,
    lasting_flags: [],
    duplicate_of: null,
    main_case_outcome: null,
    waiting_until: null,
    handed_back: false,
    promoted_by: null,
    photo_count: 0,
    work_photo_count: 0,
    last_seq: created.seq,
    fingerprint: created.hash,
    ...created.details.report,
    ...FIGURES_OF_NEW_CASE,
    ...holdAfter(NO_HOLD, created),
  };
}

export function applyEvent(state: CaseState, event: CaseEvent): CaseState {
  const raised = flagsRaisedBy(state, event);
  // Conflict checks compare `updated_at`, so it moves even when the clock stands still or steps back.
  const updatedMs = Math.max(Date.parse(event.created_at), Date.parse(state.updated_at) + 1);
  const chain: Partial<CaseState> = {
    updated_at: new Date(updatedMs).toISOString(),
    last_seq: event.seq,
    fingerprint: event.hash,
  };
  if (raised.length > 0) {
    chain.lasting_flags = LASTING_FLAGS.filter(
      (flag) => raised.includes(flag) || state.lasting_flags.includes(flag),
    );
  }
  const changes = [
    fieldsChangedBy(state, event),
    holdAfter(state, event),
    figuresChangedBy(state, event, raised),
    chain,
  ];
  // A copy that is then changed is several times as fast as an object of several spreads.
  return Object.assign({ ...state }, ...changes);
}

function fieldsChangedBy(state: CaseState, event: CaseEvent): Partial<CaseState> {
  const at = event.created_at;
  switch (event.type) {
    case 'assigned':
      return {
        assignee_id: event.to_value,
        first_assigned_at: state.first_assigned_at ?? at,
        handed_back: false,
      };
    case 'severity_set':
      return {
        severity: event.to_value,
        due_at: event.details.to_due_at,
        half_time_at: event.details.half_time_at ?? null,
        due_soon_at: event.details.due_soon_at ?? null,
        first_rated_at: state.first_rated_at ?? at,
        promoted_by: promoterAfter(state, event),
      };
    case 'status_changed': {
      const status = event.to_value;
      return {
        status,
        closed_at: isClosed(status) ? at : null,
        resolution_note: status === 'resolved' ? event.text : null,
        reject_reason: status === 'rejected' ? event.text : null,
        duplicate_of: event.details.duplicate_of ?? null,
        waiting_until: event.details.until ?? null,
        handed_back: state.handed_back && !isClosed(status),
      };
    }
    case 'reopened':
      return {
        status: event.to_value,
        closed_at: null,
        resolution_note: null,
        reject_reason: null,
        duplicate_of: null,
        main_case_outcome: null,
        closed_ms: state.closed_ms + Date.parse(at) - Date.parse(state.closed_at ?? at),
      };
    case 'photo_added':
      return {
        photo_count: state.photo_count + 1,
        work_photo_count: state.work_photo_count + (event.details.kind === 'work' ? 1 : 0),
      };
    case 'corrected':
      return event.details.after;
    case 'handed_back':
      return { handed_back: true };
    case 'duplicate_moved':
      return { duplicate_of: event.to_value };
    case 'main_case_changed':
      return { main_case_outcome: event.to_value === 'reopened' ? null : event.to_value };
    case 'erased':
      return withoutErased(state, event.details.part);
    case 'off_road_set':
    case 'duplicate_added':
    case 'created':
    case 'comment':
      return {};
  }
}

function withoutErased(state: CaseState, part: ErasedPart): Partial<CaseState> {
  const { resolution_note, reject_reason, photo_count, work_photo_count } = state;
  switch (part) {
    case 'report':
      return ERASED_REPORT;
    case 'closing_note':
      return { resolution_note: resolution_note && ERASED_TEXT, reject_reason: reject_reason && ERASED_TEXT };
    case 'photo':
      return { photo_count: photo_count - 1 };
    case 'work_photo':
      return { photo_count: photo_count - 1, work_photo_count: work_photo_count - 1 };
    case 'text':
      return {};
  }
}

/** Raising it once more, past nobody, does not undo one's own promotion of a case. */
function promoterAfter(state: CaseState, event: EventOf<'severity_set'>): string | null {
  const raisedAgain =
    state.promoted_by === event.actor_id && !isLowerSeverity(event.to_value, state.severity);
  return event.details.promoted_past || raisedAgain ? event.actor_id : null;
}
